import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';
import { getEditableVisit } from './visitGuards';

export async function saveVisitNote(
  { transaction }: ActionContext,
  visitId: string,
  note: string | null,
): Promise<void> {
  await getEditableVisit(transaction, visitId);
  await updateRecord(transaction, 'visit', visitId, { note });
}

export async function saveNextVisitNote(
  { transaction }: ActionContext,
  patientId: string,
  nextVisitNote: string | null,
): Promise<void> {
  await updateRecord(transaction, 'patient', patientId, { nextVisitNote });
}
