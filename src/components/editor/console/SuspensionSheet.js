import { useRef } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { useRequestForm } from '../../../hooks/editor/useRequestForm';
import { useLocale } from '../../../hooks/useLocale';
import { useToast } from '../../../hooks/useToast';
import { translators } from '../../../locales/translators';
import { useSaveRecordMutation } from '../../../services/editor/recordsApi';
import Banner from '../../Banner';
import Button from '../../Button';
import SectionLabel from '../../SectionLabel';
import SegmentedControl from '../../SegmentedControl';
import EditorSheet from '../EditorSheet';
import FormError from '../FormError';
import ShuttleLinesField from '../inputs/ShuttleLinesField';

const REASON_ICONS = {
  typhoon: 'thunderstorm-outline',
  rainstorm: 'rainy-outline',
  other: 'construct-outline',
};

function createNoticeText(reason, field) {
  const key = `editor.suspension.reasons.${reason}.${field}`;
  return { en: translators.en(key), zh: translators.zh(key) };
}

/** Publishes a ready-worded critical notice, in both languages, that suspends `lineIds` unless unticked. */
export default function SuspensionSheet({ lineIds, onClose }) {
  const { t } = useLocale();
  const showToast = useToast();
  const [saveRecord] = useSaveRecordMutation();
  // A notice that was created but could not be published is reused by the next attempt.
  const draftRef = useRef(undefined);

  async function publishNotice({ reason, suspendedLineIds }) {
    const savedRecord = draftRef.current;
    const text = { title: createNoticeText(reason, 'title'), body: createNoticeText(reason, 'body') };
    const values = { ...savedRecord, ...text, severity: 'critical', suspendedLineIds, published: true };
    const { record, publishError } = await saveRecord({
      contentType: 'notices',
      savedRecord,
      values,
    }).unwrap();
    draftRef.current = record;
    if (publishError) {
      throw publishError;
    }
    showToast({ message: t('editor.suspension.announced') });
    onClose();
  }

  const { form, submit, isSubmitting } = useRequestForm(
    { reason: 'typhoon', suspendedLineIds: lineIds },
    publishNotice,
  );
  const reason = useWatch({ control: form.control, name: 'reason' });
  const footer = (
    <>
      <FormError />
      <Button
        icon="megaphone-outline"
        label={t('editor.suspension.announce')}
        isBusy={isSubmitting}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <EditorSheet title={t('editor.suspension.title')} onClose={onClose} footer={footer}>
        <SegmentedControl
          isStacked
          label={t('editor.suspension.reason')}
          options={Object.entries(REASON_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`editor.suspension.reasons.${value}.label`),
          }))}
          value={reason}
          onChange={(value) => form.setValue('reason', value)}
        />
        <SectionLabel>{t('editor.suspension.preview')}</SectionLabel>
        <Banner
          icon="warning"
          tone="error"
          title={t(`editor.suspension.reasons.${reason}.title`)}
          message={t(`editor.suspension.reasons.${reason}.body`)}
        />
        <SectionLabel>{t('editor.fields.suspendedLineIds')}</SectionLabel>
        <ShuttleLinesField name="suspendedLineIds" rules={{ required: t('editor.suspension.chooseLine') }} />
      </EditorSheet>
    </FormProvider>
  );
}
