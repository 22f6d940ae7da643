import { inspect } from 'node:util';

import { createFakeServer, NO_REPLY } from '../../test/support/fakeServer';
import { createHttpClient } from './httpClient';

function sendSignIn(reply) {
  const server = createFakeServer({});
  server.forceReply(reply);
  const crashReporter = { recordFailedRequest: jest.fn() };
  const http = createHttpClient({
    apiUrl: 'https://ascent.test',
    httpAdapter: server.adapter,
    crashReporter,
  });
  const failure = http
    .post(
      '/editor/login',
      { password: 'secret-password' },
      { headers: { Authorization: 'Bearer secret-token' } },
    )
    .catch((error) => error);
  return { failure, crashReporter };
}

const LOCKED_REPLY = {
  status: 423,
  data: { code: 'locked', message: 'locked' },
  headers: { 'retry-after': '900' },
};

test('an error response gives its code, status and Retry-After', async () => {
  expect(await sendSignIn(LOCKED_REPLY).failure).toMatchObject({
    code: 'locked',
    status: 423,
    retryAfterSeconds: 900,
  });
});

test('neither the error nor the breadcrumb holds the password or the token', async () => {
  const { failure, crashReporter } = sendSignIn(LOCKED_REPLY);
  const error = await failure;

  expect(crashReporter.recordFailedRequest).toHaveBeenCalledTimes(1);
  expect(inspect([error, crashReporter.recordFailedRequest.mock.calls], { depth: null })).not.toContain(
    'secret-',
  );
});

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers();
  const { failure } = sendSignIn(NO_REPLY);

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await failure).code).toBe('timeout');
});
