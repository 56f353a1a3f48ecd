import { sql } from 'kysely';
import type { InvoiceStatus } from '../../api/schema';
import type { Claim } from '../../domain/claims/balances';
import { splitSearchWords } from '../../domain/searchText';
import { decodeRows } from '../rowCodec';
import type { Reader, RowOf } from '../schema';
import { addManualPayments } from './manualPayments';

function loadClaims(
  reader: Reader,
  rows: RowOf<'invoice'>[],
): Promise<Claim[]> {
  return addManualPayments(reader, decodeRows('invoice', rows));
}

/** Most recent care first. */
export async function listClaimsByStatus(
  reader: Reader,
  status: InvoiceStatus,
  limit: number,
): Promise<Claim[]> {
  const rows = await reader
    .selectFrom('invoice')
    .selectAll()
    .where('status', '=', status)
    .orderBy('careDate', 'desc')
    .orderBy('number', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return loadClaims(reader, rows);
}

/** The claims with a share still due, oldest care first. */
export async function listUnpaidClaims(
  reader: Reader,
  _filter: null,
  limit: number,
): Promise<Claim[]> {
  const invoiceIds = reader
    .selectFrom('unpaidInvoice')
    .select('invoiceId')
    .orderBy('careDate')
    .orderBy('invoiceId')
    .limit(limit);
  const rows = await reader
    .selectFrom('invoice')
    .selectAll()
    .where('id', 'in', invoiceIds)
    .orderBy('careDate')
    .orderBy('id')
    .execute();
  return loadClaims(reader, rows);
}

/** The degraded claims whose signed paper sheet is still owed, oldest care first. */
export async function listPaperSheetClaims(
  reader: Reader,
  _filter: null,
  limit: number,
): Promise<Claim[]> {
  const rows = await reader
    .selectFrom('invoice')
    .selectAll()
    // A literal, which SQLite can match with the partial index.
    .where('mode', '=', sql.lit('degraded'))
    .where('paperSheetSentOn', 'is', null)
    .where('number', 'is not', null)
    .orderBy('careDate')
    .limit(limit)
    .execute();
  return loadClaims(reader, rows);
}

export async function findClaimByNumber(
  reader: Reader,
  invoiceNumber: number,
): Promise<Claim | null> {
  const rows = await reader
    .selectFrom('invoice')
    .selectAll()
    .where('number', '=', invoiceNumber)
    .execute();
  return (await loadClaims(reader, rows))[0] ?? null;
}

/** Includes deleted patients, whose invoices are kept. */
async function searchBilledPatientIds(
  reader: Reader,
  query: string,
  limit: number,
): Promise<string[]> {
  const name = sql<string>`replace(searchText, ' ', '')`;
  const rows = await reader
    .selectFrom('patient')
    .select('id')
    .where(builder =>
      builder.and(
        splitSearchWords(query).map(word => builder(name, 'like', `%${word}%`)),
      ),
    )
    .where(builder =>
      builder.exists(
        builder
          .selectFrom('invoice')
          .select('patientId')
          .whereRef('invoice.patientId', '=', 'patient.id'),
      ),
    )
    .orderBy('searchText')
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

/** Finds claims of any status by number ("12", "n° 12"), or by patient: in name order, then most recent first. */
export async function searchClaims(
  reader: Reader,
  query: string,
  limit: number,
): Promise<Claim[]> {
  const numberText = /^\s*(?:n[°ºo]?\.?|#)?\s*(\d{1,9})\s*$/i.exec(query)?.[1];
  if (numberText !== undefined) {
    const claim = await findClaimByNumber(reader, Number(numberText));
    return claim ? [claim] : [];
  }
  const rows: RowOf<'invoice'>[] = [];
  for (const patientId of await searchBilledPatientIds(reader, query, limit)) {
    const patientRows = await reader
      .selectFrom('invoice')
      .selectAll()
      .where('patientId', '=', patientId)
      .orderBy('careDate', 'desc')
      .limit(limit - rows.length)
      .execute();
    rows.push(...patientRows);
    if (rows.length === limit) {
      break;
    }
  }
  return loadClaims(reader, rows);
}
