import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const FAKE_PAGE_COUNT = 12;

/**
 * A file store in memory whose downloads the test drives through `getTransfer()`.
 * Like Android's, it keeps the partial file of a failed download. Share one instance to test a restart.
 */
export function createFakeFileStore() {
  const sizesByName = new Map();
  const transfers = [];

  function startTransfer(url, name, { signal, onProgress }) {
    return new Promise((resolve, reject) => {
      function receiveBytes(totalBytes) {
        sizesByName.set(name, totalBytes);
        onProgress(totalBytes);
      }
      signal.addEventListener('abort', () => reject(new Error('the download was aborted')));
      transfers.push({
        url,
        receiveBytes,
        finish(totalBytes) {
          receiveBytes(totalBytes);
          resolve(totalBytes);
        },
        fail: reject,
      });
    });
  }

  return {
    directoryUri: 'file:///documents/',
    sizesByName,
    transfers,
    getTransfer: () => transfers.at(-1),
    download: startTransfer,
    async rename(name, newName) {
      sizesByName.set(newName, sizesByName.get(name));
      sizesByName.delete(name);
    },
    remove: jest.fn(async (name) => void sizesByName.delete(name)),
    listNames: async () => [...sizesByName.keys()],
    getUri(name) {
      return this.directoryUri + name;
    },
  };
}

/** Loads at once. A test fires `pageChange` and `error` on it, and reads its `uri`. */
function FakePdfView({ ref, ...props }) {
  const showPage = (page) => props.onPageChange({ page, pageCount: FAKE_PAGE_COUNT });
  const reportLoad = useEffectEvent(() => showPage(props.initialPage));
  useImperativeHandle(ref, () => ({ setPage: showPage }));
  useEffect(() => void reportLoad(), []);
  return <View testID="pdf-view" {...props} />;
}

export function createReadingFakes() {
  return { fileStore: createFakeFileStore(), PdfView: FakePdfView };
}
