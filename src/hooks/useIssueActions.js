import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectContentItems } from '../store/contentSlice';
import { selectIsMetered, selectIsOnline } from '../store/deviceSlice';
import { deleteDownload, downloadIssue } from '../store/downloadThunks';
import { formatFileSize } from '../utils/formatters';
import { useConfirm } from './useConfirm';
import { useLocale } from './useLocale';
import { useToast } from './useToast';

const METERED_WARNING_BYTES = 50_000_000;

/** The actions read the store when they run, because a toast can call them after the screen has closed. */
export function useIssueActions() {
  const { t, localize } = useLocale();
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();

  function openReader(issueId) {
    navigation.navigate('Reader', { issueId });
  }

  async function confirmDataUse({ sizeBytes }) {
    if (sizeBytes <= METERED_WARNING_BYTES || !selectIsMetered(getState())) {
      return true;
    }
    return confirm({
      title: t('publications.metered.title'),
      message: t('publications.metered.message', { size: formatFileSize(sizeBytes) }),
      confirmLabel: t('publications.metered.confirm'),
      cancelLabel: t('publications.metered.cancel'),
    });
  }

  function reportCompletion(issue) {
    if (navigation.isFocused()) {
      openReader(issue.id);
      return;
    }
    showToast({
      message: t('publications.ready', { title: localize(issue.title) }),
      action: { label: t('publications.read'), onPress: () => openReader(issue.id) },
    });
  }

  function offerRetry(issueId, message) {
    showToast({ message, action: { label: t('common.retry'), onPress: () => startDownload(issueId) } });
  }

  async function startDownload(issueId) {
    const issue = selectContentItems(getState(), 'issues').find(({ id }) => id === issueId);
    if (!issue) {
      showToast({ message: t('common.unavailable') });
    } else if (!selectIsOnline(getState())) {
      offerRetry(issueId, t('publications.needsConnection'));
    } else if (await confirmDataUse(issue)) {
      const outcome = await dispatch(downloadIssue(issue));
      if (outcome === 'completed') {
        reportCompletion(issue);
      } else if (outcome === 'failed') {
        offerRetry(issueId, t('publications.failed', { title: localize(issue.title) }));
      }
    }
  }

  async function confirmDeletion({ issue, isPublished }) {
    const isConfirmed = await confirm({
      title: t('publications.deletion.title'),
      message: t(isPublished ? 'publications.deletion.message' : 'publications.deletion.lastCopy', {
        title: localize(issue.title),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteDownload(issue.id)).then(
        () => showToast({ message: t('publications.deletion.done') }),
        () => showToast({ message: t('publications.deletion.failed') }),
      );
    }
  }

  return { openReader, startDownload, confirmDeletion };
}
