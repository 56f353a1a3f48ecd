import { listKnownPatients } from '../../database/repositories/patientList';
import { insertRecords } from '../../database/writeRecords';
import type { ImportedPatient } from '../../domain/patientCsv/parsePatientRow';
import { getIdentityKey } from '../../domain/patientCsv/previewImport';
import { toNewPatient } from '../../domain/patients/patientFormSchema';
import { processInBatches } from '../../utils/processInBatches';
import type { ActionContext } from '../Action';

/** Returns how many patients were created. It skips those that another phone has added since the preview. */
export async function importPatients(
  { transaction, now }: ActionContext,
  patients: ImportedPatient[],
): Promise<number> {
  const knownKeys = new Set(
    (await listKnownPatients(transaction)).map(getIdentityKey),
  );
  const newPatients = patients.filter(
    patient => !knownKeys.has(getIdentityKey(patient)),
  );
  await processInBatches(newPatients, batch =>
    insertRecords(
      transaction,
      'patient',
      batch.map(({ householdId, coordinates, ...values }) => ({
        ...toNewPatient(values, now),
        householdId,
        coordinates,
      })),
    ),
  );
  return newPatients.length;
}
