import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('ascent-preview', 'files');

/** Resolves to the Blob that `fileStore.getUri` addresses. */
export const readFile = (uri) => get(uri, store);

/** Keeps files in IndexedDB, so that they survive a reload. */
export const fileStore = {
  async download(url, name, { signal, onProgress }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) {
      throw new Error(`GET ${url} answered ${response.status}`);
    }
    let receivedBytes = 0;
    const progressStream = new TransformStream({
      transform(chunk, controller) {
        receivedBytes += chunk.length;
        onProgress(receivedBytes);
        controller.enqueue(chunk);
      },
    });
    const blob = await new Response(response.body.pipeThrough(progressStream)).blob();
    await set(name, blob, store);
    return blob.size;
  },
  async rename(name, newName) {
    await set(newName, await get(name, store), store);
    await del(name, store);
  },
  remove: (name) => del(name, store),
  listNames: () => keys(store),
  getUri: (name) => name,
};
