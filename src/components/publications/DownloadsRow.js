import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../hooks/useConfirm';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { selectDownloads } from '../../store/downloadsSlice';
import { clearDownloads } from '../../store/downloadThunks';
import { formatFileSize, joinDetails } from '../../utils/formatters';
import ListRow from '../ListRow';

/** The Settings row that shows the size of the downloaded issues and clears them. */
export default function DownloadsRow() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const downloads = Object.values(useSelector(selectDownloads));

  if (downloads.length === 0) {
    return (
      <ListRow
        icon="download-outline"
        title={t('publications.storage.title')}
        subtitle={t('publications.storage.empty')}
      />
    );
  }
  const size = formatFileSize(downloads.reduce((total, { issue }) => total + issue.sizeBytes, 0));

  async function confirmClearing() {
    const isConfirmed = await confirm({
      title: t('publications.storage.question'),
      message: t('publications.storage.message', { size }),
      confirmLabel: t('publications.storage.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(clearDownloads()).then(
        () => showToast({ message: t('publications.storage.done') }),
        () => showToast({ message: t('publications.deletion.failed') }),
      );
    }
  }

  return (
    <ListRow
      icon="trash-outline"
      title={t('publications.storage.clear')}
      subtitle={joinDetails(t('publications.issueCount', { count: downloads.length }), size)}
      onPress={confirmClearing}
    />
  );
}
