import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { uploadFile } from '../../services/editor/uploadsApi';
import { describeUploadError } from '../../utils/editor/errorMessages';
import { useKeepAwake } from '../useKeepAwake';
import { useLocale } from '../useLocale';
import { useServices } from '../useServices';

/**
 * Uploads one file of `kind` at a time, and cancels it on unmount. `progress` is null while idle.
 * `uploadPickedFile` and `uploadText` resolve to the response body, or to null after a failure or a cancel.
 */
export function useFileUpload(kind) {
  const { t } = useLocale();
  const { filePicker } = useServices();
  const dispatch = useDispatch();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const isUploading = progress !== null;
  // Auto-lock suspends the app, which ends the transfer.
  useKeepAwake(isUploading);

  const cancelUpload = () => controllerRef.current?.abort();
  useEffect(() => cancelUpload, []);

  async function runUpload(getFile) {
    const controller = new AbortController();
    controllerRef.current = controller;
    setError(null);
    // A picker closes before it has downloaded a file from the cloud, so the upload starts with the picker.
    setProgress(0);
    try {
      const file = await getFile();
      return file && (await dispatch(uploadFile(kind, file, { controller, onProgress: setProgress })));
    } catch (uploadError) {
      setError(uploadError.code === 'cancelled' ? null : uploadError);
      return null;
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    isUploading,
    errorMessage: error && describeUploadError(error, kind, t),
    resetUpload() {
      cancelUpload();
      setError(null);
    },
    uploadPickedFile: () => runUpload(() => filePicker.pickFile(kind)),
    uploadText: (text) => runUpload(() => filePicker.createTextFile(text)),
  };
}
