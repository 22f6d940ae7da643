import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { pageViewed } from '../../store/downloadsSlice';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';

/** The pages of a downloaded issue, opened where the reader left off, above the page controls. */
export default function IssueReader({ download, onError }) {
  const { t } = useLocale();
  const { fileStore, PdfView } = useServices();
  const styles = useStyles();
  const dispatch = useDispatch();
  const pdfViewRef = useRef(null);
  const [initialPage] = useState(download.lastPage);
  const [pageCount, setPageCount] = useState(0);
  const page = download.lastPage;
  const isLoaded = pageCount > 0;
  const pageLabel = isLoaded ? t('publications.reader.page', { page, pageCount }) : t('common.loading');
  useAnnouncement(pageLabel);

  function handlePageChange(position) {
    setPageCount(position.pageCount);
    dispatch(pageViewed({ issueId: download.issue.id, page: position.page }));
  }

  return (
    <>
      <PdfView
        ref={pdfViewRef}
        uri={fileStore.getUri(download.fileName)}
        initialPage={initialPage}
        onPageChange={handlePageChange}
        onError={onError}
        style={styles.pages}
      />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('publications.reader.previous')}
          disabled={!isLoaded || page <= 1}
          onPress={() => pdfViewRef.current.setPage(page - 1)}
        />
        <View style={styles.position}>
          <AppText variant="strong" isTabular maxFontSizeMultiplier={1.5} style={styles.pageLabel}>
            {pageLabel}
          </AppText>
          <ProgressBar fraction={isLoaded ? page / pageCount : 0} label={t('publications.reader.progress')} />
        </View>
        <IconButton
          icon="chevron-forward"
          label={t('publications.reader.next')}
          disabled={page >= pageCount}
          onPress={() => pdfViewRef.current.setPage(page + 1)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pages: { flex: 1, backgroundColor: colors.surfaceVariant },
  controls: {
    ...layout.row,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
  },
  position: { flex: 1, gap: 6 },
  pageLabel: { textAlign: 'center' },
}));
