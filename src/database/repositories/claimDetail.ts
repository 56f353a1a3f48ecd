import type { Payment, Prescription } from '../../api/schema';
import { sumAmounts } from '../../domain/claims/balances';
import type { Claim } from '../../domain/claims/balances';
import { findRecord, getRecord, listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

export interface ClaimDetail {
  claim: Claim;
  patientPayments: Payment[];
  /** The billed prescriptions that are on this phone, for their photos. */
  prescriptions: Prescription[];
  /** False when the patient is deleted or not pulled yet. */
  canOpenPatient: boolean;
}

export async function getClaimDetail(
  reader: Reader,
  invoiceId: string,
): Promise<ClaimDetail> {
  const invoice = await getRecord(reader, 'invoice', invoiceId);
  const paymentRows = await reader
    .selectFrom('payment')
    .selectAll()
    .where('invoiceId', '=', invoiceId)
    .where('payer', '=', 'patient')
    .orderBy('paidOn')
    .execute();
  const patient = await findRecord(reader, 'patient', invoice.patientId);
  const prescriptionIds = invoice.prescriptions.map(({ id }) => id);
  return {
    claim: { ...invoice, patientPaidCents: sumAmounts(paymentRows) },
    patientPayments: decodeRows('payment', paymentRows),
    prescriptions: await listRecordsByIds(
      reader,
      'prescription',
      prescriptionIds,
    ),
    canOpenPatient: patient?.deletedAt === null,
  };
}
