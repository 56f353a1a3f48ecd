import { getRecord } from '../../database/readRecords';
import type { ActionContext } from '../Action';
import { validateVisit } from '../billing/validateVisit';
import { tickAllActs } from './performedActs';

/** Validates the planned acts with the patient's usual travel, and returns the invoice's id. */
export async function validateAsPlanned(
  context: ActionContext,
  visitId: string,
): Promise<string> {
  const visit = await getRecord(context.transaction, 'visit', visitId);
  if (visit.status === 'validated' && visit.invoiceId !== null) {
    return visit.invoiceId;
  }
  await tickAllActs(context, visitId);
  return validateVisit(context, visitId);
}
