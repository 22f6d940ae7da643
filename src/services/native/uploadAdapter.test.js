import { createHttpClient } from '../httpClient';
import { createUploadAdapter } from './uploadAdapter';

jest.mock('expo-file-system', () => ({ UploadType: { MULTIPART: 1 } }));

/** Sends a file whose native `upload` is the given function through the app's HTTP client. */
function sendFile(upload, config) {
  const http = createHttpClient({
    apiUrl: 'https://ascent.test',
    crashReporter: { recordFailedRequest: jest.fn() },
  });
  const headers = { Authorization: 'Bearer token' };
  return http.request({
    method: 'POST',
    url: '/editor/files',
    headers,
    adapter: createUploadAdapter({ upload }),
    ...config,
  });
}

const createResult = (status, body) => ({ status, headers: {}, body: JSON.stringify(body) });

test('the file is sent as a multipart part with the token, and the response is parsed', async () => {
  const upload = jest.fn(async () => createResult(201, { url: '/files/a.pdf' }));

  const response = await sendFile(upload);

  expect(upload).toHaveBeenCalledWith(
    'https://ascent.test/editor/files',
    expect.objectContaining({ uploadType: 1, fieldName: 'file', headers: { Authorization: 'Bearer token' } }),
  );
  expect(response.data).toEqual({ url: '/files/a.pdf' });
});

test('native progress is reported as axios progress', async () => {
  const onUploadProgress = jest.fn();
  async function upload(_url, { onProgress }) {
    onProgress({ bytesSent: 5, totalBytes: 20 });
    return createResult(201, {});
  }

  await sendFile(upload, { onUploadProgress });

  expect(onUploadProgress).toHaveBeenCalledWith({ loaded: 5, total: 20 });
});

test('an error status, which the library resolves with, rejects with the server’s code', async () => {
  const request = sendFile(async () => createResult(413, { code: 'image_too_large' }));

  await expect(request).rejects.toMatchObject({ status: 413, code: 'image_too_large' });
});

test('a native failure is a lost connection', async () => {
  const request = sendFile(() => Promise.reject(new Error('the network connection was lost')));

  await expect(request).rejects.toMatchObject({ code: 'offline' });
});

test('an abort reaches the native task and is a cancellation', async () => {
  const controller = new AbortController();
  function upload(_url, { signal }) {
    controller.abort();
    return signal.aborted ? Promise.reject(new Error('aborted')) : Promise.resolve(createResult(201, {}));
  }

  await expect(sendFile(upload, { signal: controller.signal })).rejects.toMatchObject({ code: 'cancelled' });
});
