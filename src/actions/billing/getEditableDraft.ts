import type { Invoice } from '../../api/schema';
import { findRecord } from '../../database/readRecords';
import type { Reader } from '../../database/schema';
import { hasFrozenLines } from '../../domain/scoring/BillingRecords';
import { UserFacingError } from '../../localization/Message';

/** Refuses an invoice whose lines can no longer change, and one that has not been pulled, which may be such. */
export async function getEditableDraft(
  reader: Reader,
  invoiceId: string,
): Promise<Invoice> {
  const invoice = await findRecord(reader, 'invoice', invoiceId);
  if (invoice === null) {
    throw new UserFacingError('billing:errors.notDownloaded');
  }
  if (hasFrozenLines(invoice)) {
    throw new UserFacingError('billing:errors.alreadySent');
  }
  return invoice;
}
