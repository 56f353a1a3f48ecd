import { sql } from 'kysely';
import type { Invoice } from '../../api/schema';
import { joinDateAndTime } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns the drafts of patientIds, or every draft when it is omitted. */
export async function listDraftInvoices(
  reader: Reader,
  patientIds?: string[],
): Promise<Invoice[]> {
  const query = reader
    .selectFrom('invoice')
    .selectAll()
    // A literal, which SQLite can match with the partial index.
    .where('status', '=', sql.lit('draft'));
  const rows = await (
    patientIds ? query.where('patientId', 'in', patientIds) : query
  ).execute();
  return decodeRows('invoice', rows);
}

/** Returns the drafts that hold a visit performed on one of dates. */
export async function listDraftsOnDates(
  reader: Reader,
  dates: LocalDate[],
): Promise<Invoice[]> {
  const draftIds: string[] = [];
  for (const date of new Set(dates)) {
    const rows = await reader
      .selectFrom('visit')
      // A cross join makes SQLite start from the day's visits, whatever the number of drafts.
      .crossJoin('invoice')
      .select('invoice.id')
      .whereRef('invoice.id', '=', 'visit.invoiceId')
      .where('visit.performedAt', '>=', joinDateAndTime(date, '00:00'))
      .where('visit.performedAt', '<=', joinDateAndTime(date, '23:59'))
      .where('invoice.status', '=', 'draft')
      .execute();
    draftIds.push(...rows.map(row => row.id));
  }
  return listRecordsByIds(reader, 'invoice', draftIds);
}
