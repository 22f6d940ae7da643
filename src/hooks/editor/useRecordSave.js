import { useState } from 'react';

import {
  useLazyGetRecordQuery,
  useLazyListRecordsQuery,
  useSaveRecordMutation,
} from '../../services/editor/recordsApi';
import { describeError, describeSaveError, namesOtherRecords } from '../../utils/editor/errorMessages';
import { showRequestError } from '../../utils/editor/formErrors';
import { mergeChanges } from '../../utils/editor/recordChanges';
import { useLocale } from '../useLocale';
import { useToast } from '../useToast';

/**
 * Saves a record's `form`, whose default values are always the record as it was last read.
 * After a version conflict, `conflict` offers `keepMine`, `takeTheirs` and `dismiss`; otherwise it is null.
 */
export function useRecordSave(form, contentType, onSaved) {
  const locale = useLocale();
  const { t } = locale;
  const showToast = useToast();
  const [saveRecord] = useSaveRecordMutation();
  const [fetchRecord] = useLazyGetRecordQuery();
  const [fetchRecords] = useLazyListRecordsQuery();
  const [latestRecord, setLatestRecord] = useState(null);
  const savedRecord = form.formState.defaultValues;

  const showFormError = (message) => form.setError('root', { message });
  // A field's own error can be scrolled out of view.
  const reportFieldErrors = () => showToast({ message: t('editor.form.checkFields') });

  async function explainError(error, values) {
    const { data: records = [] } = namesOtherRecords(error) ? await fetchRecords(contentType) : {};
    return describeSaveError(error, values, records, locale);
  }

  async function handleWriteError(error, values) {
    if (error.code === 'version_conflict') {
      const result = await fetchRecord({ contentType, id: values.id });
      return result.error ? showFormError(describeError(result.error, t)) : setLatestRecord(result.data);
    }
    if (error.code === 'not_found' && values.id) {
      form.setValue('id', null, { shouldDirty: true });
      return showFormError(t('editor.form.deletedElsewhere'));
    }
    if (showRequestError(form, error, await explainError(error, values))) {
      reportFieldErrors();
    }
  }

  async function saveValues(values) {
    const { data, error } = await saveRecord({ contentType, savedRecord, values });
    if (error) {
      return handleWriteError(error, values);
    }
    if (!data.publishError) {
      return onSaved(data.record);
    }
    const cause = await explainError(data.publishError, values);
    form.reset(data.record);
    showFormError(
      t(data.record.published ? 'editor.form.stillPublished' : 'editor.form.stillDraft', { cause }),
    );
  }

  function save() {
    // Validation keeps a server error whose field has no input, which would block every later save.
    form.clearErrors();
    return form.handleSubmit(saveValues, reportFieldErrors)();
  }

  function resolveConflict(values) {
    setLatestRecord(null);
    form.reset(latestRecord);
    form.reset(values, { keepDefaultValues: true });
  }

  const conflict = latestRecord && {
    dismiss: () => setLatestRecord(null),
    takeTheirs: () => resolveConflict(latestRecord),
    keepMine() {
      resolveConflict(mergeChanges(savedRecord, form.getValues(), latestRecord));
      return save();
    },
  };
  return { save, conflict };
}
