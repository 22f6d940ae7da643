import { useLocale } from '../../../hooks/useLocale';
import { useToast } from '../../../hooks/useToast';
import {
  useGetPreviousSnapshotQuery,
  useRestoreHistoryEntryMutation,
} from '../../../services/editor/historyApi';
import { describeError } from '../../../utils/editor/errorMessages';
import AppText from '../../AppText';
import Button from '../../Button';
import FieldError from '../../FieldError';
import EditorSheet from '../EditorSheet';
import SnapshotFields from './SnapshotFields';

/** Shows the record as a history `entry` holds it, and restores that version. */
export default function HistoryEntrySheet({ entry, summary, onClose }) {
  const { t, localize } = useLocale();
  const showToast = useToast();
  const { data: previousSnapshot } = useGetPreviousSnapshotQuery({
    recordId: entry.recordId,
    before: entry.id,
  });
  const [restoreEntry, { error, isLoading }] = useRestoreHistoryEntryMutation();

  async function restoreVersion() {
    const { data: record } = await restoreEntry(entry.id);
    if (record) {
      showToast({
        message: t(record.published ? 'editor.history.restored' : 'editor.history.restoredDraft'),
      });
      onClose();
    }
  }

  const footer = (
    <>
      <FieldError message={error && t('editor.history.restoreFailed', { cause: describeError(error, t) })} />
      <Button
        icon="arrow-undo-outline"
        label={t(entry.action === 'delete' ? 'editor.history.restoreDeleted' : 'editor.history.restore')}
        isBusy={isLoading}
        onPress={restoreVersion}
      />
    </>
  );
  return (
    <EditorSheet title={localize(entry.label)} onClose={onClose} footer={footer}>
      <AppText color="onSurfaceVariant">{summary}</AppText>
      <SnapshotFields
        contentType={entry.type}
        snapshot={entry.snapshot}
        previousSnapshot={previousSnapshot}
      />
    </EditorSheet>
  );
}
