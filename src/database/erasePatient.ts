import { entities } from './entities';
import { ENTITY_NAMES } from './entityNames';
import type { WriteTransaction } from './schema';
import { deleteRecord, deleteRecords } from './writeRecords';

/**
 * Deletes a patient and every record that has her id. The server does the same, unless another
 * phone has validated or billed a visit: it then hides the patient and sends the records back.
 */
export async function erasePatient(
  transaction: WriteTransaction,
  patientId: string,
): Promise<void> {
  // Named deletions tell the server which validations the nurse has seen.
  const validatedVisits = await transaction
    .selectFrom('visit')
    .select(['id', 'invoiceId'])
    .where('patientId', '=', patientId)
    .where('validatedAt', 'is not', null)
    .execute();
  const visitIds = validatedVisits.map(visit => visit.id);
  const invoiceIds = validatedVisits.flatMap(visit => visit.invoiceId ?? []);
  await deleteRecords(transaction, 'visit', visitIds);
  await deleteRecords(transaction, 'invoice', invoiceIds);

  for (const entity of ENTITY_NAMES) {
    if ('patientId' in entities[entity].columns) {
      await transaction
        .deleteFrom(entity)
        .where('patientId', '=', patientId)
        .execute();
    }
  }
  await deleteRecord(transaction, 'patient', patientId);
}
