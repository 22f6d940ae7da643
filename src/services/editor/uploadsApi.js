import { array, number, string, type } from 'superstruct';

import { MAX_FILE_BYTES } from '../../config/editorLimits';
import { RequestError } from '../RequestError';
import { contentWriteOptions, editorApi, sendEditorRequest } from './editorApi';

const STALL_TIMEOUT_MS = 15_000;

const storedFileSchema = type({ url: string(), sizeBytes: number() });
const importErrors = array(type({ row: number(), code: string() }));

const UPLOAD_TARGETS = {
  image: { url: '/files', maxBytes: MAX_FILE_BYTES.image, schema: storedFileSchema },
  pdf: { url: '/files', maxBytes: MAX_FILE_BYTES.pdf, schema: storedFileSchema },
  timetable: {
    url: '/imports/timetable',
    maxBytes: MAX_FILE_BYTES.import,
    schema: type({ departures: array(type({ dayType: string(), time: string() })), errors: importErrors }),
  },
  holidays: {
    url: '/imports/holidays',
    maxBytes: MAX_FILE_BYTES.import,
    schema: type({ holidays: array(type({ date: string() })), errors: importErrors }),
  },
};

/**
 * A thunk that uploads a `file` from `services.filePicker`. `kind` is a key of UPLOAD_TARGETS.
 * An upload has no overall timeout: it aborts `controller` after 15 seconds without progress.
 */
export function uploadFile(kind, file, { controller, onProgress }) {
  return async (dispatch) => {
    const { maxBytes, ...target } = UPLOAD_TARGETS[kind];
    if (file.sizeBytes > maxBytes) {
      throw new RequestError({ code: 'file_too_large' });
    }
    let stallTimer;
    let hasStalled = false;

    function reportProgress({ loaded, total }) {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(() => {
        hasStalled = true;
        controller.abort();
      }, STALL_TIMEOUT_MS);
      onProgress(total ? loaded / total : 0);
    }

    reportProgress({ loaded: 0 });
    const options = {
      method: 'POST',
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: reportProgress,
    };
    try {
      return await dispatch(sendEditorRequest({ ...target, ...options, ...file.requestConfig }));
    } catch (error) {
      throw hasStalled ? new RequestError({ code: 'upload_stalled' }) : error;
    } finally {
      clearTimeout(stallTimer);
    }
  };
}

export const { useSaveHolidayImportMutation } = editorApi.injectEndpoints({
  endpoints: (build) => ({
    saveHolidayImport: build.mutation({
      ...contentWriteOptions,
      query: (holidays) => ({
        method: 'POST',
        url: '/imports/holidays/save',
        data: { holidays },
        schema: type({ createdCount: number(), updatedCount: number(), unchangedCount: number() }),
      }),
    }),
  }),
});
