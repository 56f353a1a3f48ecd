import type { Patient } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { updateRecord } from '../../database/writeRecords';
import { normalizeSearchText } from '../../domain/searchText';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';

/** Replacing the address clears the saved position, which would lead to the former home. */
export async function updatePatient(
  context: ActionContext,
  patientId: string,
  changes: Partial<Patient>,
): Promise<void> {
  const { address } = await getRecord(
    context.transaction,
    'patient',
    patientId,
  );
  const hasMoved =
    address !== '' &&
    normalizeSearchText(changes.address ?? address) !==
      normalizeSearchText(address);
  await updateRecord(
    context.transaction,
    'patient',
    patientId,
    hasMoved ? { coordinates: null, ...changes } : changes,
  );
  await rescoreDrafts(context, { patientId });
}
