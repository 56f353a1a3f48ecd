import type { Payment } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { findClaimByNumber } from '../../database/repositories/claimLists';
import { getClaim } from '../../database/repositories/manualPayments';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../../database/writeRecords';
import { getPayableCents } from '../../domain/claims/balances';
import type { Claim } from '../../domain/claims/balances';
import { createId } from '../../domain/identifiers/recordIds';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

export type DirectPaymentFields = Pick<
  Payment,
  'payer' | 'amountCents' | 'method' | 'paidOn'
>;

function checkAmountIsDue(
  claim: Claim,
  { payer, amountCents }: DirectPaymentFields,
): void {
  if (amountCents > getPayableCents(claim, payer)) {
    throw new UserFacingError('claims:errors.paymentAboveDue');
  }
}

export async function recordDirectPayment(
  { transaction }: ActionContext,
  invoiceId: string,
  fields: DirectPaymentFields,
): Promise<void> {
  checkAmountIsDue(await getClaim(transaction, invoiceId), fields);
  await insertRecord(transaction, 'payment', {
    ...fields,
    id: createId(),
    invoiceId,
    invoiceNumber: null,
    remittanceId: null,
    isMatched: false,
  });
}

/** Assigns money that matches no invoice to the claim with invoiceNumber, and returns that claim's id. */
export async function assignPayment(
  { transaction }: ActionContext,
  paymentId: string,
  invoiceNumber: number,
): Promise<string> {
  const payment = await getRecord(transaction, 'payment', paymentId);
  const claim = await findClaimByNumber(transaction, invoiceNumber);
  if (payment.invoiceId !== null) {
    throw new UserFacingError('claims:errors.alreadyAssigned');
  }
  if (claim === null || claim.status === 'draft') {
    throw new UserFacingError('claims:errors.unknownNumber');
  }
  checkAmountIsDue(claim, payment);
  await updateRecord(transaction, 'payment', paymentId, {
    invoiceId: claim.id,
  });
  return claim.id;
}

/** Deletes a direct payment, and returns a remitted one to the unmatched money. */
export async function removeManualPayment(
  { transaction }: ActionContext,
  paymentId: string,
): Promise<void> {
  const { remittanceId, isMatched } = await getRecord(
    transaction,
    'payment',
    paymentId,
  );
  if (isMatched) {
    throw new Error(`payment ${paymentId} has isMatched true; expected false`);
  }
  if (remittanceId === null) {
    await deleteRecord(transaction, 'payment', paymentId);
  } else {
    await updateRecord(transaction, 'payment', paymentId, { invoiceId: null });
  }
}
