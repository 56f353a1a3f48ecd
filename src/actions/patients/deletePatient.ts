import { erasePatient } from '../../database/erasePatient';
import { getRecord } from '../../database/readRecords';
import { getDeletionImpact } from '../../database/repositories/patientDeletion';
import { listPrescriptions } from '../../database/repositories/prescriptions';
import { deleteRecords, updateRecord } from '../../database/writeRecords';
import { addLocalDays, toLocalDate } from '../../domain/dates';
import { getEndOn } from '../../domain/scheduling/carePeriod';
import type { ActionContext } from '../Action';
import { rescoreHousehold } from './rescoreHousehold';

// Care ends tomorrow, so that the drafts of today's visits can still be sent.
async function endPrescriptions(
  { transaction, now }: ActionContext,
  patientId: string,
): Promise<void> {
  const endedOn = addLocalDays(toLocalDate(now), 1);
  for (const prescription of await listPrescriptions(transaction, patientId)) {
    if (getEndOn(prescription) > endedOn) {
      await updateRecord(transaction, 'prescription', prescription.id, {
        status: 'ended',
        endedOn,
      });
    }
  }
}

async function deletePendingWork(
  { transaction }: ActionContext,
  patientId: string,
): Promise<void> {
  const visits = await transaction
    .selectFrom('visit')
    .select('id')
    .where('patientId', '=', patientId)
    .where('status', '=', 'planned')
    .execute();
  await deleteRecords(
    transaction,
    'visit',
    visits.map(({ id }) => id),
  );
  const reminders = await transaction
    .selectFrom('reminder')
    .select('id')
    .where('patientId', '=', patientId)
    .execute();
  await deleteRecords(
    transaction,
    'reminder',
    reminders.map(({ id }) => id),
  );
}

/** A patient with sent invoices is hidden and kept for audit. Any other is erased with all their records. */
export async function deletePatient(
  context: ActionContext,
  patientId: string,
): Promise<void> {
  const { transaction, now } = context;
  const { householdId } = await getRecord(transaction, 'patient', patientId);
  const { hasSentInvoice } = await getDeletionImpact(transaction, patientId);
  if (hasSentInvoice) {
    await endPrescriptions(context, patientId);
    await deletePendingWork(context, patientId);
    await updateRecord(transaction, 'patient', patientId, {
      deletedAt: now.toISOString(),
    });
  } else {
    await erasePatient(transaction, patientId);
  }
  await rescoreHousehold(context, householdId);
}
