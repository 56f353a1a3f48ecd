import type { Patient } from '../../api/schema';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

export async function updatePatient(
  context: ActionContext,
  patientId: string,
  changes: Partial<Patient>,
): Promise<void> {
  await updateRecord(context.transaction, 'patient', patientId, changes);
}
