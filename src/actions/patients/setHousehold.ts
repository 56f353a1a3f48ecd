import { getRecord } from '../../database/readRecords';
import type { WriteTransaction } from '../../database/schema';
import { updateRecord } from '../../database/writeRecords';
import { createId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';
import { rescoreHousehold } from './rescoreHousehold';

async function ensureHouseholdId(
  transaction: WriteTransaction,
  patientId: string,
): Promise<string> {
  const patient = await getRecord(transaction, 'patient', patientId);
  const householdId = patient.householdId ?? createId();
  await updateRecord(transaction, 'patient', patientId, { householdId });
  return householdId;
}

/** Puts a patient in the household of the patient housemateId. Null takes them out of theirs. */
export async function setHousehold(
  context: ActionContext,
  patientId: string,
  housemateId: string | null,
): Promise<void> {
  const { transaction } = context;
  const previous = await getRecord(transaction, 'patient', patientId);
  const householdId =
    housemateId === null
      ? null
      : await ensureHouseholdId(transaction, housemateId);
  await updateRecord(transaction, 'patient', patientId, { householdId });
  await rescoreDrafts(context, { patientId });
  await rescoreHousehold(context, previous.householdId);
  await rescoreHousehold(context, householdId);
}
