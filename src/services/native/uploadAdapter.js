import axios, { AxiosError } from 'axios';
import { UploadType } from 'expo-file-system';

/**
 * Returns an axios adapter that sends an expo-file-system `file` as the multipart part `file`.
 * It streams from disk, whereas React Native's XMLHttpRequest holds the whole body in memory on iOS.
 */
export function createUploadAdapter(file) {
  return async function uploadFromDisk(config) {
    const { status, headers, body } = await file
      .upload(axios.getUri(config), {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        headers: { Authorization: config.headers.get('Authorization') },
        // A background session waits for a connection instead of failing.
        sessionType: 'foreground',
        signal: config.signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          config.onUploadProgress({ loaded: bytesSent, total: totalBytes }),
      })
      .catch((error) => {
        throw AxiosError.from(error, AxiosError.ERR_NETWORK, config);
      });
    const response = { status, headers, data: body, config };
    if (!config.validateStatus(status)) {
      throw new AxiosError(
        `upload failed with status ${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}
