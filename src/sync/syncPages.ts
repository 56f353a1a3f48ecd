import type { Mutation, SyncRequest, SyncResponse } from '../api/schema';
import { MIGRATIONS } from '../database/migrations/migrateDatabase';
import { markRefused, removeMutations } from '../database/outbox';
import type { WriteTransaction } from '../database/schema';
import { toLocalDate } from '../domain/dates';
import { applyPulledRecords } from './applyPulledRecords';
import { applyTombstones } from './applyTombstones';
import { sendBatch } from './batches';
import { notePushedInvoices } from './reconcileDrafts';
import { loadCheckpoint, saveCheckpoint, toSyncState } from './syncCursor';
import type { SyncContext } from './SyncStep';

/** One round trip of POST /sync. */
export interface SyncPage {
  sentMutations: Mutation[];
  response: SyncResponse;
  /** The phone's time when the response arrived. */
  receivedAt: Date;
}

export async function requestPage(
  { api, services }: SyncContext,
  request: SyncRequest,
): Promise<SyncPage> {
  const today = toLocalDate(services.clock.getNow());
  const { sentItems, response } = await sendBatch(
    request.mutations,
    mutations =>
      api.post<SyncResponse>('/sync', { ...request, mutations, today }),
  );
  // A captive portal answers 200 with its own page, which must not count as an acknowledgement.
  if (typeof response.data?.cursor !== 'string') {
    throw new Error('the response to POST /sync has no cursor');
  }
  return {
    sentMutations: sentItems,
    response: response.data,
    receivedAt: services.clock.getNow(),
  };
}

async function settleMutations(
  transaction: WriteTransaction,
  { sentMutations, response: { refusals } }: SyncPage,
): Promise<void> {
  const appliedIds = new Set(sentMutations.map(mutation => mutation.id));
  for (const { mutationId, error } of refusals) {
    appliedIds.delete(mutationId);
    await markRefused(transaction, mutationId, error);
  }
  await removeMutations(transaction, [...appliedIds]);
  await notePushedInvoices(transaction, sentMutations);
}

async function advanceCheckpoint(
  context: SyncContext,
  { response, receivedAt }: SyncPage,
): Promise<void> {
  const { cursor, isWorkingSetComplete, remainingCount } = response;
  const earlierTotal = (await loadCheckpoint(context))?.totalCount ?? 0;
  const checkpoint = {
    cursor,
    schemaVersion: MIGRATIONS.length,
    isWorkingSetComplete,
    remainingCount,
    totalCount:
      remainingCount === 0 ? 0 : Math.max(earlierTotal, remainingCount),
    syncedAt: receivedAt.toISOString(),
  };
  await saveCheckpoint(context, checkpoint);
  context.sync.store.setState({
    ...toSyncState(checkpoint),
    clockOffsetMs: receivedAt.getTime() - Date.parse(response.serverTime),
  });
}

export async function applyPage(
  context: SyncContext,
  page: SyncPage,
): Promise<void> {
  const { records, tombstones, serverTime } = page.response;
  await context.database.runTransaction(async transaction => {
    await settleMutations(transaction, page);
    await applyPulledRecords(transaction, records);
    await applyTombstones(transaction, tombstones, serverTime);
  });
  await advanceCheckpoint(context, page);
}
