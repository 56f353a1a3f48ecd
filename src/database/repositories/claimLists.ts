import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import type { InvoiceStatus } from '../../api/schema';
import type { Claim } from '../../domain/claims/balances';
import { splitSearchWords } from '../../domain/searchText';
import { decodeRow } from '../rowCodec';
import type { Reader, RowOf, Tables } from '../schema';

type ClaimRow = RowOf<'invoice'> & { patientPaidCents: number | null };

function selectClaims(
  reader: Reader,
): SelectQueryBuilder<Tables, 'invoice', ClaimRow> {
  return reader
    .selectFrom('invoice')
    .selectAll('invoice')
    .select(builder =>
      builder
        .selectFrom('payment')
        .select(({ fn }) =>
          fn.sum<number>('payment.amountCents').as('amountCents'),
        )
        .whereRef('payment.invoiceId', '=', 'invoice.id')
        .where('payment.payer', '=', 'patient')
        .as('patientPaidCents'),
    );
}

function decodeClaims(rows: ClaimRow[]): Claim[] {
  return rows.map(row => ({
    ...decodeRow('invoice', row),
    patientPaidCents: row.patientPaidCents ?? 0,
  }));
}

/** Most recent care first. */
export async function listClaimsByStatus(
  reader: Reader,
  status: InvoiceStatus,
  limit: number,
): Promise<Claim[]> {
  const rows = await selectClaims(reader)
    .where('status', '=', status)
    .orderBy('careDate', 'desc')
    .orderBy('number', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return decodeClaims(rows);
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
  const rows = await selectClaims(reader)
    .where('id', 'in', invoiceIds)
    .orderBy('careDate')
    .orderBy('id')
    .execute();
  return decodeClaims(rows);
}

/** The degraded claims whose signed paper sheet is still owed, oldest care first. */
export async function listPaperSheetClaims(
  reader: Reader,
  _filter: null,
  limit: number,
): Promise<Claim[]> {
  const rows = await selectClaims(reader)
    // A literal, which SQLite can match with the partial index.
    .where('mode', '=', sql.lit('degraded'))
    .where('paperSheetSentOn', 'is', null)
    .where('number', 'is not', null)
    .orderBy('careDate')
    .limit(limit)
    .execute();
  return decodeClaims(rows);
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
    return decodeClaims(
      await selectClaims(reader)
        .where('number', '=', Number(numberText))
        .execute(),
    );
  }
  const claims: Claim[] = [];
  for (const patientId of await searchBilledPatientIds(reader, query, limit)) {
    const rows = await selectClaims(reader)
      .where('patientId', '=', patientId)
      .orderBy('careDate', 'desc')
      .limit(limit - claims.length)
      .execute();
    claims.push(...decodeClaims(rows));
    if (claims.length === limit) {
      break;
    }
  }
  return claims;
}
