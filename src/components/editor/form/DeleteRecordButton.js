import { useFormContext } from 'react-hook-form';

import { useConfirm } from '../../../hooks/useConfirm';
import { useLocale } from '../../../hooks/useLocale';
import { useDeleteRecordMutation, useLazyListReferrersQuery } from '../../../services/editor/recordsApi';
import { describeError } from '../../../utils/editor/errorMessages';
import { getRecordLabel, joinLabels } from '../../../utils/editor/recordLabels';
import { joinDetails } from '../../../utils/formatters';
import BusyIconButton from './BusyIconButton';

function describeDeletion(referrers, { t, localize }) {
  // A record that refers through two fields is listed once.
  const linesById = new Map(
    referrers.map(({ recordId, type, label }) => [
      recordId,
      `• ${joinDetails(localize(label), t(`editor.types.${type}.title`))}`,
    ]),
  );
  const list = [...linesById.values()].join('\n');
  return list ? t('editor.deletion.referredMessage', { list }) : t('editor.deletion.message');
}

/** Asks first, naming the records that refer to `record`, then deletes it. */
export default function DeleteRecordButton({ contentType, record, onDeleted }) {
  const locale = useLocale();
  const { t, localize } = locale;
  const { setError } = useFormContext();
  const confirm = useConfirm();
  const [fetchReferrers, { isFetching }] = useLazyListReferrersQuery();
  const [deleteRecord, { isLoading }] = useDeleteRecordMutation();
  const target = { contentType, id: record.id };

  async function deleteAfterConfirmation() {
    const referrers = await fetchReferrers(target).unwrap();
    if (referrers.length > 0 && contentType === 'periodicals') {
      const names = joinLabels(
        referrers.map(({ label }) => label),
        locale,
      );
      setError('root', { message: t('editor.deletion.hasIssues', { names }) });
      return;
    }
    const isConfirmed = await confirm({
      title: t('editor.deletion.title', { name: localize(getRecordLabel(record)) }),
      message: describeDeletion(referrers, locale),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(target).unwrap();
      onDeleted();
    }
  }

  return (
    <BusyIconButton
      icon="trash-outline"
      color="error"
      label={t(`editor.types.${contentType}.delete`)}
      isBusy={isFetching || isLoading}
      onPress={() =>
        deleteAfterConfirmation().catch((error) => setError('root', { message: describeError(error, t) }))
      }
    />
  );
}
