import { getClaim } from '../../database/repositories/manualPayments';
import { updateRecord } from '../../database/writeRecords';
import { canPassShareToPatient } from '../../domain/claims/balances';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';

/** Moves a rejected complementary share to the patient, in a revision that bills no insurer. */
export async function passShareToPatient(
  { transaction, now }: ActionContext,
  invoiceId: string,
): Promise<void> {
  const invoice = await getClaim(transaction, invoiceId);
  if (!canPassShareToPatient(invoice)) {
    throw new UserFacingError('claims:errors.notRejected');
  }
  await updateRecord(transaction, 'invoice', invoiceId, {
    status: 'queued',
    // A draft is already the next revision.
    revision:
      invoice.status === 'draft' ? invoice.revision : invoice.revision + 1,
    queuedAt: now.toISOString(),
    billsRemainderToPatient: true,
    complementaryShareCents: 0,
    patientShareCents:
      invoice.patientShareCents + invoice.complementaryShareCents,
  });
}
