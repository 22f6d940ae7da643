import { useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useLocale } from '../useLocale';
import { useFileUpload } from './useFileUpload';
import { usePendingInput } from './usePendingInput';

/** Binds the URL of an uploaded file of `kind` to the form field `name`, which is invalid during an upload. */
export function useFileField(name, kind, isRequired) {
  const { t } = useLocale();
  const { trigger } = useFormContext();
  const upload = useFileUpload(kind);
  usePendingInput(upload.isUploading);

  function validateFile(url) {
    if (upload.isUploading) {
      return t('editor.files.waitForUpload');
    }
    return Boolean(url) || !isRequired || t('editor.files.required');
  }

  const { field, fieldState } = useController({ name, rules: { validate: validateFile } });

  // A step that is reordered during its upload changes `name`, and with it `field.onChange`.
  const onChangeRef = useRef(null);
  useEffect(() => {
    onChangeRef.current = field.onChange;
  });

  const revalidateField = useEffectEvent(() => fieldState.invalid && trigger(name));
  useEffect(() => {
    if (!upload.isUploading) {
      revalidateField();
    }
  }, [upload.isUploading]);

  async function replaceFile() {
    const file = await upload.uploadPickedFile();
    if (file) {
      onChangeRef.current(file.url);
    }
  }

  return {
    url: field.value,
    isInvalid: fieldState.invalid,
    upload,
    replaceFile,
    removeFile: () => field.onChange(null),
  };
}
