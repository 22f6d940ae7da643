import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useIssueActions } from '../../hooks/useIssueActions';
import { useLocale } from '../../hooks/useLocale';
import { selectTransfer } from '../../store/downloadsSlice';
import { cancelDownload } from '../../store/downloadThunks';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/metrics';
import { formatCalendarDate, formatFileSize, joinDetails } from '../../utils/formatters';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import Touchable from '../Touchable';
import CoverRow from './CoverRow';
import IssueCover from './IssueCover';
import IssueStatus from './IssueStatus';

const MAX_COVER_WIDTH = 78;
const COVER_SHARE_OF_WINDOW = 0.2;

function TransferProgress({ issue, receivedBytes }) {
  const { t, localize } = useLocale();
  const sizes = { received: formatFileSize(receivedBytes), total: formatFileSize(issue.sizeBytes) };
  return (
    <>
      <AppText variant="caption" isTabular style={styles.details}>
        {t('publications.progress', sizes)}
      </AppText>
      <ProgressBar
        fraction={receivedBytes / issue.sizeBytes}
        label={t('publications.downloading', { title: localize(issue.title) })}
      />
    </>
  );
}

function IssueSummary({ entry, transfer }) {
  const { t, localize } = useLocale();
  const coverWidth = Math.min(MAX_COVER_WIDTH, useWindowDimensions().width * COVER_SHARE_OF_WINDOW);
  const { issue } = entry;
  return (
    <CoverRow cover={<IssueCover coverUrl={issue.coverUrl} style={{ width: coverWidth }} />}>
      <AppText variant="subtitle">{localize(issue.title)}</AppText>
      {transfer ? (
        <TransferProgress issue={issue} receivedBytes={transfer.receivedBytes} />
      ) : (
        <>
          <AppText variant="caption" style={styles.details}>
            {joinDetails(
              formatCalendarDate(issue.issueDate, 'monthYear', t),
              formatFileSize(issue.sizeBytes),
            )}
          </AppText>
          <IssueStatus entry={entry} />
        </>
      )}
    </CoverRow>
  );
}

/** A press opens the downloaded copy, or downloads the issue first. */
export default function IssueCard({ entry }) {
  const { t, localize } = useLocale();
  const dispatch = useDispatch();
  const { openReader, startDownload, confirmDeletion } = useIssueActions();
  const { issue, download, isOutdated } = entry;
  const transfer = useSelector((state) => selectTransfer(state, issue.id));
  const title = localize(issue.title);

  return (
    <Card style={layout.column}>
      <View style={styles.row}>
        {transfer ? (
          <View style={layout.fill}>
            <IssueSummary entry={entry} transfer={transfer} />
          </View>
        ) : (
          <Touchable onPress={() => (download ? openReader : startDownload)(issue.id)} style={layout.fill}>
            <IssueSummary entry={entry} />
          </Touchable>
        )}
        {transfer && (
          <IconButton
            icon="close"
            label={t('publications.cancelDownload', { title })}
            onPress={() => dispatch(cancelDownload(issue.id))}
          />
        )}
        {download && !transfer && (
          <IconButton
            icon="trash-outline"
            color="onSurfaceVariant"
            label={t('publications.deleteDownload', { title })}
            onPress={() => confirmDeletion(entry)}
          />
        )}
      </View>
      {isOutdated && !transfer && (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('publications.downloadUpdate')}
          onPress={() => startDownload(issue.id)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.small },
  details: { marginBottom: spacing.small },
});
