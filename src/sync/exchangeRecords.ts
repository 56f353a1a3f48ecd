import { requeuePhotoUploads } from '../actions/photos/requeuePhotoUploads';
import { getErrorCode } from '../api/apiErrors';
import type { Mutation, SyncRequest } from '../api/schema';
import { MIGRATIONS } from '../database/migrations/migrateDatabase';
import { decodeMutation, listPendingRows } from '../database/outbox';
import type { WriteTransaction } from '../database/schema';
import { MAX_BATCH_COUNT, takeBatch } from './batches';
import { offerRecords } from './offerRecords';
import { requeueCorrectedMutations } from './requeueCorrectedMutations';
import { clearSyncCursor, getDatabaseId, loadCheckpoint } from './syncCursor';
import { applyPage, requestPage } from './syncPages';
import type { SyncContext } from './SyncStep';

async function readNextBatch(
  transaction: WriteTransaction,
): Promise<Mutation[]> {
  let rows = await listPendingRows(transaction, MAX_BATCH_COUNT);
  // Waiting for the last batch reads the refused mutations once, not once per batch.
  if (rows.length < MAX_BATCH_COUNT) {
    await requeueCorrectedMutations(transaction);
    rows = await listPendingRows(transaction, MAX_BATCH_COUNT);
  }
  return takeBatch(
    rows,
    row => row.fields.length + (row.previous?.length ?? 0),
  ).map(decodeMutation);
}

async function buildRequest(
  context: SyncContext,
  mutations: Mutation[],
): Promise<SyncRequest> {
  const checkpoint = await loadCheckpoint(context);
  return {
    cursor: checkpoint?.cursor ?? null,
    mutations,
    databaseId: await getDatabaseId(context.database.reader),
    // An earlier version of the app dropped the fields that it had no column for.
    isFullPull: checkpoint?.schemaVersion !== MIGRATIONS.length,
  };
}

/** Returns true when the server has more to send than the history of a first sync. */
async function exchangePage(
  context: SyncContext,
  mutations: Mutation[],
): Promise<boolean> {
  const request = await buildRequest(context, mutations);
  try {
    const page = await requestPage(context, request);
    await applyPage(context, page);
    const { hasMore, isWorkingSetComplete, remainingCount } = page.response;
    return hasMore && !(isWorkingSetComplete && remainingCount > 0);
  } catch (error) {
    if (getErrorCode(error) !== 'epoch_changed' || request.cursor === null) {
      throw error;
    }
    await offerRecords(context, request.cursor);
    await context.database.runTransaction(transaction =>
      requeuePhotoUploads(transaction),
    );
    await clearSyncCursor(context);
    return true;
  }
}

/** Pushes the outbox and pulls what changed. It leaves the history of a first sync to pullHistory. */
export async function exchangeRecords(context: SyncContext): Promise<void> {
  let hasMore = true;
  let mutations = await context.database.runTransaction(readNextBatch);
  while (hasMore || mutations.length > 0) {
    hasMore = await exchangePage(context, mutations);
    mutations = await context.database.runTransaction(readNextBatch);
  }
}

/** Makes no request when the outbox has nothing to send. */
export async function pushPendingRecords(context: SyncContext): Promise<void> {
  if ((await listPendingRows(context.database.reader, 1)).length > 0) {
    await exchangeRecords(context);
  }
}
