import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLocale } from '../../hooks/useLocale';
import { selectIsOnline } from '../../store/deviceSlice';
import { layout } from '../../styles/layout';
import AppText from '../AppText';
import Badge from '../Badge';

/** Says whether an issue that is not downloading can be read now. */
export default function IssueStatus({ entry: { download, isPublished } }) {
  const { t } = useLocale();
  const isOnline = useSelector(selectIsOnline);
  if (!download) {
    return isOnline ? (
      <View style={layout.wrappingRow}>
        <Badge tone="primary" icon="arrow-down-circle-outline" label={t('publications.download')} />
      </View>
    ) : (
      <AppText variant="caption">{t('publications.connectToDownload')}</AppText>
    );
  }
  return (
    <View style={layout.wrappingRow}>
      <Badge tone="success" icon="checkmark-circle" label={t('publications.downloaded')} />
      {!isPublished && <Badge label={t('publications.withdrawn')} />}
      {download.lastPage > 1 && (
        <AppText variant="caption">{t('publications.lastPage', { page: download.lastPage })}</AppText>
      )}
    </View>
  );
}
