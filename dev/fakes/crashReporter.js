export const silentCrashReporter = {
  reportError: () => {},
  recordFailedRequest: () => {},
};
