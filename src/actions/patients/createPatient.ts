import type { Patient } from '../../api/schema';
import { insertRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';

/** A patient with the identity of another one is stored too: the screens flag duplicates. */
export async function createPatient(
  context: ActionContext,
  patient: Patient,
): Promise<void> {
  await insertRecord(context.transaction, 'patient', patient);
}
