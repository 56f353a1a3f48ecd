import type { Prescription } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { updateRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';
import { queuePhotoUploads } from '../photos/queuePhotoUploads';
import { replanVisits } from './replanVisits';

/** Stores changes and replans the visits that are still open. */
export async function updatePrescription(
  context: ActionContext,
  prescriptionId: string,
  changes: Partial<Prescription>,
): Promise<void> {
  const { transaction } = context;
  const previous = await getRecord(transaction, 'prescription', prescriptionId);
  const { patientId, startOn, photoIds } = await updateRecord(
    transaction,
    'prescription',
    prescriptionId,
    changes,
  );
  const addedPhotoIds = photoIds.filter(id => !previous.photoIds.includes(id));
  await queuePhotoUploads(context, prescriptionId, addedPhotoIds);
  const fromDate = startOn < previous.startOn ? startOn : previous.startOn;
  await replanVisits(context, patientId, fromDate);
  await rescoreDrafts(context, { patientId });
}
