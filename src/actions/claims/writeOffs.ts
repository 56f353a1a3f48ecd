import type { Payer } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { getClaim } from '../../database/repositories/manualPayments';
import { updateRecord } from '../../database/writeRecords';
import { computeBalance, getPayableCents } from '../../domain/claims/balances';
import type { ActionContext } from '../Action';

/** Writes off what payer still owes. A second call does nothing. */
export async function writeOffShare(
  { transaction }: ActionContext,
  invoiceId: string,
  payer: Payer,
): Promise<void> {
  const claim = await getClaim(transaction, invoiceId);
  const dueCents = getPayableCents(claim, payer);
  if (dueCents === 0) {
    return;
  }
  const amountCents = computeBalance(claim, payer).writtenOffCents + dueCents;
  await updateRecord(transaction, 'invoice', invoiceId, {
    writeOffs: [
      ...claim.writeOffs.filter(writeOff => writeOff.payer !== payer),
      { payer, amountCents },
    ],
  });
}

export async function reinstateShare(
  { transaction }: ActionContext,
  invoiceId: string,
  payer: Payer,
): Promise<void> {
  const { writeOffs } = await getRecord(transaction, 'invoice', invoiceId);
  await updateRecord(transaction, 'invoice', invoiceId, {
    writeOffs: writeOffs.filter(writeOff => writeOff.payer !== payer),
  });
}
