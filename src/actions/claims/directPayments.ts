import type { Payment } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { getClaim } from '../../database/repositories/directPayments';
import { deleteRecord, insertRecord } from '../../database/writeRecords';
import { getPayableCents } from '../../domain/claims/balances';
import { createId } from '../../domain/identifiers/recordIds';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

export type DirectPaymentFields = Pick<
  Payment,
  'payer' | 'amountCents' | 'method' | 'paidOn'
>;

export async function recordDirectPayment(
  { transaction }: ActionContext,
  invoiceId: string,
  fields: DirectPaymentFields,
): Promise<void> {
  const claim = await getClaim(transaction, invoiceId);
  if (fields.amountCents > getPayableCents(claim, fields.payer)) {
    throw new UserFacingError('claims:errors.paymentAboveDue');
  }
  await insertRecord(transaction, 'payment', {
    ...fields,
    id: createId(),
    invoiceId,
    invoiceNumber: null,
    remittanceId: null,
  });
}

export async function deleteDirectPayment(
  { transaction }: ActionContext,
  paymentId: string,
): Promise<void> {
  const { remittanceId } = await getRecord(transaction, 'payment', paymentId);
  if (remittanceId !== null) {
    throw new Error(
      `payment ${paymentId} has remittanceId ${remittanceId}; expected null`,
    );
  }
  await deleteRecord(transaction, 'payment', paymentId);
}
