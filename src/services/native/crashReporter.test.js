import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), addBreadcrumb: jest.fn() }));

function getInitOptions(dsn) {
  createCrashReporter(dsn);
  return Sentry.init.mock.lastCall[0];
}

const DSN = 'https://key@sentry.test/1';

test('reporting is off without a DSN', () => {
  expect(getInitOptions(undefined).enabled).toBe(false);
});

test('native reporting is off, because it bypasses the filters', () => {
  expect(getInitOptions(DSN).enableNative).toBe(false);
});

test('an event loses its user, its request and all automatic breadcrumbs', () => {
  const event = {
    message: 'crash',
    user: { id: 'installation-id' },
    request: { url: 'ascent://navigate' },
    breadcrumbs: [
      { category: 'console', message: 'Langham Place' },
      { category: 'xhr', data: { url: 'https://maps.test/?from=22.3182,114.1687' } },
    ],
  };

  expect(getInitOptions(DSN).beforeSend(event)).toEqual({ message: 'crash', breadcrumbs: [] });
});

test('a failed request passes the breadcrumb filter', () => {
  const request = { method: 'post', path: '/navigate', status: 503, code: 'unavailable' };
  createCrashReporter(DSN).recordFailedRequest(request);
  const [breadcrumb] = Sentry.addBreadcrumb.mock.lastCall;

  expect(getInitOptions(DSN).beforeBreadcrumb(breadcrumb).data).toEqual(request);
});
