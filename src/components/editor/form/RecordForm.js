import { useEffect, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { PendingInputContext } from '../../../hooks/editor/usePendingInput';
import { useRecordSave } from '../../../hooks/editor/useRecordSave';
import { useUnsavedChangesGuard } from '../../../hooks/editor/useUnsavedChangesGuard';
import { useLocale } from '../../../hooks/useLocale';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { spacing } from '../../../styles/metrics';
import ScrollBody from '../../ScrollBody';
import EditorScreen from '../EditorScreen';
import { FIELDS_BY_TYPE } from '../fields/fieldsByType';
import FormError from '../FormError';
import HistoryButton from '../HistoryButton';
import SwitchField from '../inputs/SwitchField';
import ConflictSheet from './ConflictSheet';
import DeleteRecordButton from './DeleteRecordButton';
import SaveRecordButton from './SaveRecordButton';

/** Edits, publishes and deletes `record`. A record without an id is new. */
export default function RecordForm({ contentType, record }) {
  const { t } = useLocale();
  const { haptics } = useServices();
  const showToast = useToast();
  const form = useForm({ defaultValues: record });
  const { isDirty, defaultValues: savedRecord } = form.formState;
  const [pendingInputCount, setPendingInputCount] = useState(0);
  const hasChanges = isDirty || pendingInputCount > 0;
  const closeScreen = useUnsavedChangesGuard(hasChanges);
  const Fields = FIELDS_BY_TYPE[contentType];

  function closeWithMessage(messageKey) {
    haptics.signalSuccess();
    showToast({ message: t(messageKey) });
    closeScreen();
  }

  const { save, conflict } = useRecordSave(form, contentType, ({ published }) =>
    closeWithMessage(published ? 'editor.form.savedPublished' : 'editor.form.savedDraft'),
  );

  // A restore from the history changes the record under the open form. Unsaved edits meet it as a conflict.
  useEffect(() => {
    if (!hasChanges && record.version > savedRecord.version) {
      form.reset(record);
    }
  }, [form, hasChanges, record, savedRecord.version]);

  return (
    <FormProvider {...form}>
      <EditorScreen
        title={t(`editor.types.${contentType}.${savedRecord.id ? 'edit' : 'new'}`)}
        actions={savedRecord.id && <HistoryButton contentType={contentType} recordId={savedRecord.id} />}
        footer={
          <>
            {savedRecord.id && (
              <DeleteRecordButton
                contentType={contentType}
                record={savedRecord}
                onDeleted={() => closeWithMessage('editor.deletion.done')}
              />
            )}
            <SaveRecordButton onPress={save} />
          </>
        }
      >
        <ScrollBody keyboardDismissMode="interactive">
          <PendingInputContext value={setPendingInputCount}>
            <Fields />
          </PendingInputContext>
          <SwitchField
            name="published"
            hint={t('editor.hints.published')}
            offHint={t('editor.hints.draft')}
          />
        </ScrollBody>
        <ScrollView persistentScrollbar style={styles.errorArea}>
          <FormError style={styles.error} />
        </ScrollView>
        {conflict && <ConflictSheet conflict={conflict} />}
      </EditorScreen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  // At a large text size a long message scrolls, and leaves room for the fields and the footer.
  errorArea: { flexGrow: 0, maxHeight: '50%' },
  error: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gap },
});
