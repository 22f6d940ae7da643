import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFileUpload } from '../../../hooks/editor/useFileUpload';
import { usePendingInput } from '../../../hooks/editor/usePendingInput';
import { useLocale } from '../../../hooks/useLocale';
import AppText from '../../AppText';
import Button from '../../Button';
import EditorSheet from '../EditorSheet';
import ImportErrors from '../ImportErrors';
import OutlinedInput from '../inputs/OutlinedInput';
import WrappingColumns from '../inputs/WrappingColumns';
import UploadProgress from '../UploadProgress';
import TimetablePreview from './TimetablePreview';

/** Previews pasted cells or a file, as the server reads them, and hands the departures to `onImport`. */
export default function TimetableImport({ onImport }) {
  const { t } = useLocale();
  const upload = useFileUpload('timetable');
  const [source, setSource] = useState(null);
  const [pastedText, setPastedText] = useState('');
  const [preview, setPreview] = useState(null);
  const departures = preview?.errors.length === 0 ? preview.departures : null;
  usePendingInput(pastedText.trim() !== '');
  const previewFile = async () => setPreview(await upload.uploadPickedFile());

  async function previewText() {
    Keyboard.dismiss();
    setPreview(await upload.uploadText(pastedText));
  }

  function closeSheet() {
    upload.resetUpload();
    setSource(null);
    setPreview(null);
  }

  function importDepartures() {
    closeSheet();
    setPastedText('');
    onImport(departures);
  }

  function renderAction() {
    if (departures) {
      return <Button label={t('editor.imports.timetable.apply')} onPress={importDepartures} />;
    }
    const [labelKey, onPress] = source === 'paste' ? ['preview', previewText] : ['chooseFile', previewFile];
    return <Button label={t(`editor.imports.${labelKey}`)} isBusy={upload.isUploading} onPress={onPress} />;
  }

  return (
    <>
      <WrappingColumns minWidth={150}>
        <Button
          variant="secondary"
          icon="clipboard-outline"
          label={t('editor.imports.timetable.paste')}
          onPress={() => setSource('paste')}
        />
        <Button
          variant="secondary"
          icon="document-outline"
          label={t('editor.imports.timetable.file')}
          onPress={() => setSource('file')}
        />
      </WrappingColumns>
      {source && (
        <EditorSheet
          title={t(departures ? 'editor.imports.preview' : `editor.imports.timetable.${source}`)}
          onClose={closeSheet}
          footer={renderAction()}
        >
          {preview && !departures && <ImportErrors errors={preview.errors} />}
          <UploadProgress upload={upload} />
          {departures ? (
            <TimetablePreview departures={departures} />
          ) : (
            <AppText color="onSurfaceVariant">{t(`editor.imports.timetable.${source}Hint`)}</AppText>
          )}
          {source === 'paste' && !departures && (
            <OutlinedInput
              label={t('editor.imports.timetable.cells')}
              value={pastedText}
              onChangeText={setPastedText}
              autoCorrect={false}
              hasMaxHeight
              multiline
            />
          )}
        </EditorSheet>
      )}
    </>
  );
}
