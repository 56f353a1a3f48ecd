const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The random half keeps phones from returning together after an outage. */
export function getRetryDelayMs(
  failureCount: number,
  random: number = Math.random(),
): number {
  const ceilingMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (ceilingMs * (1 + random)) / 2;
}

export interface Timer {
  /** Replaces the pending call, if any. */
  start(delayMs: number): void;
  cancel(): void;
}

export function createTimer(callback: () => void): Timer {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  function cancel(): void {
    if (timeout !== undefined) {
      clearTimeout(timeout);
    }
  }
  return {
    start(delayMs) {
      cancel();
      timeout = setTimeout(callback, delayMs);
    },
    cancel,
  };
}
