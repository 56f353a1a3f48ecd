import { getRecord } from '../../database/readRecords';
import { updateRecord } from '../../database/writeRecords';
import { isPatientOnCard } from '../../domain/cardReader/isPatientOnCard';
import type { CardHolder } from '../../services/CardReader';
import type { ActionContext } from '../Action';

/** Puts a draft in card mode if holders include its patient. An invoice queued during the read is frozen, and stays as it is. */
export async function setCardMode(
  { transaction }: ActionContext,
  invoiceId: string,
  holders: Pick<CardHolder, 'ssn'>[],
): Promise<void> {
  const invoice = await getRecord(transaction, 'invoice', invoiceId);
  if (
    invoice.status === 'draft' &&
    isPatientOnCard(invoice.patient.ssn, holders)
  ) {
    await updateRecord(transaction, 'invoice', invoiceId, { mode: 'card' });
  }
}
