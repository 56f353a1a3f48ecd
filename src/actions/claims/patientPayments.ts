import type { Payment } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { getClaimDetail } from '../../database/repositories/claimDetail';
import { deleteRecord, insertRecord } from '../../database/writeRecords';
import { getPayablePatientCents } from '../../domain/claims/balances';
import { createId } from '../../domain/identifiers/recordIds';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

export type PatientPaymentFields = Pick<
  Payment,
  'amountCents' | 'method' | 'paidOn'
>;

export async function recordPatientPayment(
  { transaction }: ActionContext,
  invoiceId: string,
  fields: PatientPaymentFields,
): Promise<void> {
  const { claim } = await getClaimDetail(transaction, invoiceId);
  if (fields.amountCents > getPayablePatientCents(claim)) {
    throw new UserFacingError('claims:errors.paymentAboveDue');
  }
  await insertRecord(transaction, 'payment', {
    ...fields,
    id: createId(),
    invoiceId,
    invoiceNumber: null,
    remittanceId: null,
    payer: 'patient',
  });
}

export async function deletePatientPayment(
  { transaction }: ActionContext,
  paymentId: string,
): Promise<void> {
  const { payer } = await getRecord(transaction, 'payment', paymentId);
  if (payer !== 'patient') {
    throw new Error(
      `payment ${paymentId} has payer ${payer}; expected patient`,
    );
  }
  await deleteRecord(transaction, 'payment', paymentId);
}
