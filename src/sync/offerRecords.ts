import type { EntityName, Offer, OfferResponse } from '../api/schema';
import { ENTITY_NAMES } from '../database/entityNames';
import { appendMutations } from '../database/outbox';
import { decodeRows } from '../database/rowCodec';
import type { Reader, RowOf } from '../database/schema';
import { MAX_BATCH_COUNT, sendBatch, takeBatch } from './batches';
import type { SyncContext } from './SyncStep';

/** The server keeps the invoice, prescription and patient of a validated visit, so visits go first. */
const DELETION_ORDER: EntityName[] = [
  'visit',
  ...ENTITY_NAMES.filter(entity => entity !== 'visit'),
];

type ListOffers = (
  reader: Reader,
  entity: EntityName,
  afterId: string,
) => Promise<Offer[]>;

const listRecordOffers: ListOffers = async (reader, entity, afterId) => {
  const unsentIds = reader
    .selectFrom('outbox')
    .select('recordId')
    .where('operation', '=', 'create');
  const rows = await reader
    .selectFrom(entity)
    .selectAll()
    .where('id', '>', afterId)
    .where('id', 'not in', unsentIds)
    .orderBy('id')
    .limit(MAX_BATCH_COUNT)
    .execute();
  return decodeRows(entity, rows as RowOf<EntityName>[]).map(
    ({ id, ...fields }) => ({ entity, recordId: id, fields }),
  );
};

const listDeletionOffers: ListOffers = async (reader, entity, afterId) => {
  const rows = await reader
    .selectFrom('tombstone')
    .select('recordId')
    .where('entity', '=', entity)
    .where('recordId', '>', afterId)
    .where('recordId', 'not in', reader.selectFrom(entity).select('id'))
    .orderBy('recordId')
    .limit(MAX_BATCH_COUNT)
    .execute();
  return rows.map(({ recordId }) => ({ entity, recordId, fields: null }));
};

/** Returns the id of the last offer sent. A refused record needs attention, like a refused creation. */
async function sendOffers(
  { api, database }: SyncContext,
  cursor: string,
  candidates: Offer[],
): Promise<string> {
  const { sentItems, response } = await sendBatch(
    takeBatch(candidates, offer => JSON.stringify(offer).length),
    offers => api.post<OfferResponse>('/sync/offers', { cursor, offers }),
  );
  const refusals = new Map(
    response.data.refusals.map(({ offerIndex, error }) => [offerIndex, error]),
  );
  const refusedCreations = sentItems.flatMap(({ fields, ...key }, index) => {
    const refusal = refusals.get(index);
    return refusal && fields
      ? { ...key, operation: 'create' as const, fields, refusal }
      : [];
  });
  await database.runTransaction(transaction =>
    appendMutations(transaction, refusedCreations),
  );
  return sentItems.at(-1)?.recordId ?? '';
}

async function offerEntities(
  context: SyncContext,
  cursor: string,
  entityNames: EntityName[],
  listOffers: ListOffers,
): Promise<void> {
  const { reader } = context.database;
  for (const entity of entityNames) {
    let offers = await listOffers(reader, entity, '');
    while (offers.length > 0) {
      const lastSentId = await sendOffers(context, cursor, offers);
      offers = await listOffers(reader, entity, lastSentId);
    }
  }
}

/**
 * Offers every record and deletion to a server that was restored from a backup. Nothing is pulled
 * meanwhile, so an older row never replaces a newer one. An interrupted offer starts again.
 */
export async function offerRecords(
  context: SyncContext,
  cursor: string,
): Promise<void> {
  await offerEntities(context, cursor, ENTITY_NAMES, listRecordOffers);
  await offerEntities(context, cursor, DELETION_ORDER, listDeletionOffers);
}
