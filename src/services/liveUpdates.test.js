import { computeRetryDelay } from './liveUpdates';

test('the retry delay doubles with each failure', () => {
  expect([0, 1, 2].map((failureCount) => computeRetryDelay(failureCount, 1))).toEqual([1000, 2000, 4000]);
});

test('the retry delay stops growing at one minute', () => {
  expect(computeRetryDelay(2000, 1)).toBe(60_000);
});

test('jitter shortens the retry delay by up to half', () => {
  expect(computeRetryDelay(2, 0)).toBe(2000);
});
