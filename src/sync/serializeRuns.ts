export interface SerialRunner {
  /** Settles with a run that starts after this call. Calls made during a run share the next one. */
  run(): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

export function serializeRuns(task: () => Promise<void>): SerialRunner {
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;
  return {
    run() {
      if (queuedRun === null) {
        queuedRun = lastRun.then(() => {
          queuedRun = null;
          return task();
        });
        // The callers of run receive the failure.
        lastRun = queuedRun.catch(() => {});
      }
      return queuedRun;
    },
    waitUntilIdle: () => lastRun,
  };
}
