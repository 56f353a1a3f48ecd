import { getRetryDelayMs } from './timers';

test('doubles the retry delay up to one minute', () => {
  const delays = [1, 2, 3, 7, 5000].map(count => getRetryDelayMs(count, 1));

  expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

test('jitter shortens the retry delay by half at most', () => {
  expect(getRetryDelayMs(3, 0)).toBe(2000);
});
