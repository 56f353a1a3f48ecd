import type { Unsubscribe } from '../services/Unsubscribe';
import type { LocalDatabase } from './LocalDatabase';
import type { Reader } from './schema';
import { trackReadTables } from './tableTracking';

export interface QueryObserver<Data> {
  onData(data: Data): void;
  onError(error: unknown): void;
}

/**
 * Runs query now and after each commit that writes a table it has read.
 * Commits that arrive during a run cause one further run.
 */
export function watchQuery<Data>(
  database: LocalDatabase,
  query: (reader: Reader) => Promise<Data>,
  observer: QueryObserver<Data>,
): Unsubscribe {
  const readTables = new Set<string>();
  const reader = database.reader.withPlugin(trackReadTables(readTables));
  let isWatching = true;
  let isRunning = false;
  let isStale = false;

  async function runQuery(): Promise<void> {
    try {
      const data = await query(reader);
      if (isWatching) {
        observer.onData(data);
      }
    } catch (error) {
      if (isWatching) {
        observer.onError(error);
      }
    }
  }

  async function refreshData(): Promise<void> {
    isStale = true;
    if (isRunning) {
      return;
    }
    isRunning = true;
    while (isStale && isWatching) {
      isStale = false;
      await runQuery();
    }
    isRunning = false;
  }

  const unsubscribe = database.subscribeToCommits(writtenTables => {
    if ([...writtenTables].some(table => readTables.has(table))) {
      refreshData();
    }
  });
  refreshData();

  return () => {
    isWatching = false;
    unsubscribe();
  };
}
