import { sql } from 'kysely';
import type { RawBuilder, SqlBool } from 'kysely';
import type { EntityName } from '../../api/schema';
import { entities } from '../entities';
import { ENTITY_NAMES } from '../entityNames';
import { decodeRows } from '../rowCodec';
import type { Reader, RowOf } from '../schema';
import type { PhotoReference } from './photos';

/** The tables that hold the nurse's own data, parents before children. */
export const ARCHIVED_TABLES = [
  ...ENTITY_NAMES,
  'supportTicket',
  'supportMessage',
  'discussionQuestion',
] as const;

export type ArchivedTable = (typeof ARCHIVED_TABLES)[number];

function isEntity(table: ArchivedTable): table is EntityName {
  return table in entities;
}

// discussionQuestion also caches other nurses' questions.
function matchOwnRows(table: ArchivedTable): RawBuilder<SqlBool> {
  return table === 'discussionQuestion' ? sql`isOwn = 1` : sql`true`;
}

export async function countArchivedRecords(reader: Reader): Promise<number> {
  let recordCount = 0;
  for (const table of ARCHIVED_TABLES) {
    const { rowCount } = await reader
      .selectFrom(table)
      .select(builder => builder.fn.countAll<number>().as('rowCount'))
      .where(matchOwnRows(table))
      .executeTakeFirstOrThrow();
    recordCount += rowCount;
  }
  return recordCount;
}

/** Returns the records whose id follows afterId, in the order of their ids. */
export async function listArchivedRecords(
  reader: Reader,
  table: ArchivedTable,
  afterId: string,
  limit: number,
): Promise<{ id: string }[]> {
  const rows = await reader
    .selectFrom(table)
    .selectAll()
    .where('id', '>', afterId)
    .where(matchOwnRows(table))
    .orderBy('id')
    .limit(limit)
    .execute();
  return isEntity(table)
    ? decodeRows(table, rows as RowOf<EntityName>[])
    : rows;
}

export async function listPhotoReferences(
  reader: Reader,
): Promise<PhotoReference[]> {
  const { rows } = await sql<PhotoReference>`
    select prescription.id as prescriptionId, photo.value as photoId
    from prescription, json_each(prescription.photoIds) as photo
  `.execute(reader);
  return rows;
}
