export type SyncStatus =
  | 'needsAttention'
  | 'offline'
  | 'failed'
  | 'downloading'
  | 'waiting'
  | 'connecting'
  | 'upToDate';

interface SyncFacts {
  isOnline: boolean;
  pendingCount: number;
  attentionCount: number;
  lastResult: 'succeeded' | 'failed' | null;
  firstSyncProgress: number | null;
}

/** upToDate requires an answer from the server since the app started. */
export function getSyncStatus(facts: SyncFacts): SyncStatus {
  if (facts.attentionCount > 0) {
    return 'needsAttention';
  }
  if (!facts.isOnline) {
    return 'offline';
  }
  if (facts.lastResult === 'failed') {
    return 'failed';
  }
  if (facts.firstSyncProgress !== null) {
    return 'downloading';
  }
  if (facts.pendingCount > 0) {
    return 'waiting';
  }
  return facts.lastResult === null ? 'connecting' : 'upToDate';
}

const MINUTE_MS = 60_000;

/** The date selects the tariff, and the time decides night surcharges. */
export function findClockError(offsetMs: number): 'date' | 'time' | null {
  const offsetMinutes = Math.abs(offsetMs) / MINUTE_MS;
  if (offsetMinutes >= 18 * 60) {
    return 'date';
  }
  return offsetMinutes >= 15 ? 'time' : null;
}
