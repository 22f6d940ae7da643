const STALL_TIMEOUT_MS = 15_000;

/**
 * Downloads `url` to `fileName`, which exists afterwards only if all `sizeBytes` arrived.
 * It rejects when `signal` aborts, and after 15 seconds without progress.
 */
export async function downloadFile(fileStore, { url, fileName, sizeBytes, signal, onProgress }) {
  const temporaryName = `${fileName}.part`;
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  signal.addEventListener('abort', abortTransfer);
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);

  function handleProgress(receivedBytes) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    onProgress(receivedBytes);
  }

  try {
    const actualSizeBytes = await fileStore.download(url, temporaryName, {
      signal: controller.signal,
      onProgress: handleProgress,
    });
    if (actualSizeBytes !== sizeBytes) {
      throw new Error(`downloaded ${actualSizeBytes} bytes, but expected ${sizeBytes}`);
    }
    await fileStore.rename(temporaryName, fileName);
  } catch (error) {
    await fileStore.remove(temporaryName);
    throw error;
  } finally {
    clearTimeout(stallTimer);
  }
}
