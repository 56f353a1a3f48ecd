import { findClockError, getSyncStatus } from './syncStatus';

const idleFacts = {
  isOnline: true,
  pendingCount: 0,
  attentionCount: 0,
  lastResult: 'succeeded',
  firstSyncProgress: null,
};

test.each([
  ['upToDate', {}],
  ['connecting', { lastResult: null }],
  ['waiting', { pendingCount: 2 }],
  ['downloading', { firstSyncProgress: 0 }],
  ['failed', { lastResult: 'failed', firstSyncProgress: 0.5 }],
  ['offline', { isOnline: false, lastResult: 'failed' }],
  ['needsAttention', { isOnline: false, attentionCount: 1 }],
])('reports %s for %j', (expected, facts) => {
  expect(getSyncStatus({ ...idleFacts, ...facts })).toBe(expected);
});

test.each([
  [5, null],
  [-60, 'time'],
  [24 * 60, 'date'],
])('rates a clock offset of %i minutes as %s', (minutes, expected) => {
  expect(findClockError(minutes * 60_000)).toBe(expected);
});
