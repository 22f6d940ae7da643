import { useConfirm } from '../../../hooks/useConfirm';
import { useLocale } from '../../../hooks/useLocale';
import { useToast } from '../../../hooks/useToast';
import { useSaveRecordMutation } from '../../../services/editor/recordsApi';
import { layout } from '../../../styles/layout';
import { describeError } from '../../../utils/editor/errorMessages';
import Button from '../../Button';
import Card from '../../Card';
import FieldError from '../../FieldError';
import NoticeBanner from '../../notices/NoticeBanner';

/** A published `notice` that suspends lines. Ending the suspension unpublishes it. */
export default function ActiveSuspension({ notice }) {
  const { t } = useLocale();
  const confirm = useConfirm();
  const showToast = useToast();
  const [saveRecord, { data, isLoading }] = useSaveRecordMutation();

  async function endSuspension() {
    const isConfirmed = await confirm({
      title: t('editor.suspension.endTitle'),
      message: t('editor.suspension.endMessage'),
      confirmLabel: t('editor.suspension.confirmEnd'),
    });
    if (!isConfirmed) {
      return;
    }
    const values = { ...notice, published: false };
    const { publishError } = await saveRecord({
      contentType: 'notices',
      savedRecord: notice,
      values,
    }).unwrap();
    if (!publishError) {
      showToast({ message: t('editor.suspension.ended') });
    }
  }

  return (
    <Card style={layout.column}>
      <NoticeBanner notice={notice} />
      <FieldError message={data?.publishError && describeError(data.publishError, t)} />
      <Button
        variant="secondary"
        icon="play-outline"
        label={t('editor.suspension.end')}
        isBusy={isLoading}
        onPress={endSuspension}
      />
    </Card>
  );
}
