import * as Sentry from '@sentry/react-native';

const FAILED_REQUEST_CATEGORY = 'failed-request';

function isFailedRequest(breadcrumb) {
  return breadcrumb.category === FAILED_REQUEST_CATEGORY;
}

/** Also filters breadcrumbs, because the native SDKs merge theirs into the event after beforeBreadcrumb. */
function removePersonalData({ user, request, ...event }) {
  return { ...event, breadcrumbs: event.breadcrumbs?.filter(isFailedRequest) };
}

/** Reporting is off when `dsn` is unset. */
export function createCrashReporter(dsn) {
  Sentry.init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Native events and sessions bypass the filters below and carry an installation id.
    enableNative: false,
    enableAutoSessionTracking: false,
    beforeBreadcrumb: (breadcrumb) => (isFailedRequest(breadcrumb) ? breadcrumb : null),
    beforeSend: removePersonalData,
  });
  return {
    reportError: (error) => Sentry.captureException(error),
    recordFailedRequest: ({ method, path, status, code }) =>
      Sentry.addBreadcrumb({
        category: FAILED_REQUEST_CATEGORY,
        level: 'warning',
        data: { method, path, status, code },
      }),
  };
}
