import type { Reader } from '../database/schema';
import type { SyncState } from '../store/syncStore';
import type { SyncContext } from './SyncStep';

type StorageContext = Pick<SyncContext, 'services' | 'database'>;

/** The cursor, with what the phone knew when it was written. */
export interface Checkpoint {
  cursor: string;
  /** The local schema version with which records were pulled. */
  schemaVersion: number;
  isWorkingSetComplete: boolean;
  /** Both are 0 outside a first sync. */
  remainingCount: number;
  totalCount: number;
  syncedAt: string;
}

export async function getDatabaseId(reader: Reader): Promise<string> {
  const { id } = await reader
    .selectFrom('databaseIdentity')
    .select('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** A cursor that outlived its database would skip every older record. */
async function getStorageKey({ database }: StorageContext): Promise<string> {
  return `syncCursor/${await getDatabaseId(database.reader)}`;
}

export async function loadCheckpoint(
  context: StorageContext,
): Promise<Checkpoint | null> {
  const key = await getStorageKey(context);
  const stored = await context.services.keyValueStorage.getItem(key);
  return stored === null ? null : (JSON.parse(stored) as Checkpoint);
}

/** Call it only after the checkpoint's page has committed. */
export async function saveCheckpoint(
  context: StorageContext,
  checkpoint: Checkpoint,
): Promise<void> {
  const key = await getStorageKey(context);
  await context.services.keyValueStorage.setItem(
    key,
    JSON.stringify(checkpoint),
  );
}

export async function loadSyncCursor(
  context: StorageContext,
): Promise<string | null> {
  return (await loadCheckpoint(context))?.cursor ?? null;
}

export async function hasHistoryToPull(
  context: StorageContext,
): Promise<boolean> {
  const checkpoint = await loadCheckpoint(context);
  return checkpoint !== null && checkpoint.remainingCount > 0;
}

export async function clearSyncCursor(context: StorageContext): Promise<void> {
  const key = await getStorageKey(context);
  await context.services.keyValueStorage.removeItem(key);
}

export function toSyncState({
  isWorkingSetComplete,
  remainingCount,
  totalCount,
  syncedAt,
}: Checkpoint): Partial<SyncState> {
  const firstSyncProgress =
    remainingCount > 0 ? 1 - remainingCount / totalCount : null;
  return { isWorkingSetComplete, firstSyncProgress, syncedAt };
}
