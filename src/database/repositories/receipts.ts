import { sql } from 'kysely';
import type { SelectQueryBuilder } from 'kysely';
import type { Payer, Payment } from '../../api/schema';
import { getPeriodBounds } from '../../domain/accounting/periods';
import type { AccountingPeriod } from '../../domain/accounting/periods';
import { PAYERS } from '../../domain/claims/balances';
import type { Reader, Tables } from '../schema';

/** A payment with what identifies it. Each added field is null until its record is pulled. */
export interface Receipt extends Omit<Payment, 'isMatched'> {
  /** The number of the matched invoice. */
  matchedNumber: number | null;
  /** The reference of the bank transfer. */
  reference: string | null;
  patientName: string | null;
}

export interface ReceiptFilter {
  month: AccountingPeriod;
  payer: Payer | 'all';
}

function selectReceipts(
  reader: Reader,
): SelectQueryBuilder<Tables, 'payment', Receipt> {
  return reader
    .selectFrom('payment')
    .selectAll('payment')
    .select(({ selectFrom }) => {
      const invoice = selectFrom('invoice').whereRef(
        'invoice.id',
        '=',
        'payment.invoiceId',
      );
      return [
        invoice.select('invoice.number').as('matchedNumber'),
        invoice
          .innerJoin('patient', 'patient.id', 'invoice.patientId')
          .select(sql<string>`firstName || ' ' || lastName`.as('name'))
          .as('patientName'),
        selectFrom('remittance')
          .select('remittance.reference')
          .whereRef('remittance.id', '=', 'payment.remittanceId')
          .as('reference'),
      ];
    });
}

/** Most recent first. */
export function listReceipts(
  reader: Reader,
  { month, payer }: ReceiptFilter,
  limit: number,
): Promise<Receipt[]> {
  return selectReceipts(reader)
    .where(({ between }) => between('paidOn', ...getPeriodBounds(month)))
    .where('payer', 'in', payer === 'all' ? PAYERS : [payer])
    .orderBy('paidOn', 'desc')
    .orderBy('matchedNumber', 'desc')
    .limit(limit)
    .execute();
}

/** By invoice number. */
export function listRemittanceReceipts(
  reader: Reader,
  remittanceId: string,
  limit: number,
): Promise<Receipt[]> {
  return selectReceipts(reader)
    .where('remittanceId', '=', remittanceId)
    .orderBy('invoiceNumber')
    .limit(limit)
    .execute();
}

/** Returns every payment of period, by date and then by invoice number. */
export function listReceiptsBook(
  reader: Reader,
  period: AccountingPeriod,
): Promise<Receipt[]> {
  return selectReceipts(reader)
    .where(({ between }) => between('paidOn', ...getPeriodBounds(period)))
    .orderBy('paidOn')
    .orderBy('matchedNumber')
    .execute();
}
