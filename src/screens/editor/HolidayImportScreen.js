import { useState } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EditorScreen from '../../components/editor/EditorScreen';
import ImportErrors from '../../components/editor/ImportErrors';
import UploadProgress from '../../components/editor/UploadProgress';
import EmptyState from '../../components/EmptyState';
import FieldError from '../../components/FieldError';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import ScrollBody from '../../components/ScrollBody';
import { useFileUpload } from '../../hooks/editor/useFileUpload';
import { useLocale } from '../../hooks/useLocale';
import { useToast } from '../../hooks/useToast';
import { useSaveHolidayImportMutation } from '../../services/editor/uploadsApi';
import { layout } from '../../styles/layout';
import { describeError } from '../../utils/editor/errorMessages';
import { formatCalendarDate, joinDetails } from '../../utils/formatters';

export default function HolidayImportScreen({ navigation }) {
  const { t } = useLocale();
  const showToast = useToast();
  const upload = useFileUpload('holidays');
  const [saveHolidays, saving] = useSaveHolidayImportMutation();
  const [preview, setPreview] = useState(null);
  const holidays = preview?.errors.length === 0 ? preview.holidays : null;

  async function previewFile() {
    saving.reset();
    setPreview(await upload.uploadPickedFile());
  }

  async function importHolidays() {
    const { data: counts } = await saveHolidays(holidays);
    if (counts) {
      showToast({ message: t('editor.imports.holidays.result', counts) });
      navigation.goBack();
    }
  }

  const footer = (
    <View style={[layout.fill, layout.column]}>
      <FieldError message={saving.error && describeError(saving.error, t)} />
      {holidays ? (
        <Button
          label={t('editor.imports.holidays.save', { count: holidays.length })}
          isBusy={saving.isLoading}
          onPress={importHolidays}
        />
      ) : (
        <Button label={t('editor.imports.chooseFile')} isBusy={upload.isUploading} onPress={previewFile} />
      )}
    </View>
  );

  return (
    <EditorScreen title={t('editor.imports.holidays.title')} footer={footer}>
      <ScrollBody>
        {preview && !holidays && <ImportErrors errors={preview.errors} />}
        <UploadProgress upload={upload} />
        {holidays ? (
          <HolidayPreview holidays={holidays} onChooseAnother={previewFile} />
        ) : (
          <EmptyState
            icon="calendar-outline"
            title={t('editor.imports.holidays.summary')}
            message={t('editor.imports.holidays.hint')}
          />
        )}
      </ScrollBody>
    </EditorScreen>
  );
}

function HolidayPreview({ holidays, onChooseAnother }) {
  const { t } = useLocale();
  return (
    <>
      <AppText color="onSurfaceVariant">{t('editor.imports.holidays.previewHint')}</AppText>
      <ListGroup>
        {holidays.map(({ date, name }) => (
          <ListRow
            key={date}
            title={joinDetails(name.en, name.zh)}
            subtitle={formatCalendarDate(date, 'date', t)}
          />
        ))}
      </ListGroup>
      <Button variant="secondary" label={t('editor.imports.chooseAnotherFile')} onPress={onChooseAnother} />
    </>
  );
}
