export const browserNetwork = {
  subscribe(listener) {
    const notify = () =>
      listener({ isOnline: navigator.onLine, isMetered: Boolean(globalThis.ASCENT_IS_METERED) });
    const controller = new AbortController();
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};
