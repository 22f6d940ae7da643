/** React Navigation reads the address bar itself in a browser, so no incoming link arrives here. */
export const browserLinks = {
  getInitialUrl: async () => null,
  subscribe: () => () => {},
  openUrl: async (url) => console.info(`A phone would open ${url}`),
  shareText: async (message) => console.info(`A phone would share: ${message}`),
};
