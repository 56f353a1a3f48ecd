import type { Prescription } from '../../api/schema';
import { insertRecord } from '../../database/writeRecords';
import type { ActionContext } from '../Action';
import { rescoreDrafts } from '../billing/rescoreDrafts';
import { queuePhotoUploads } from '../photos/queuePhotoUploads';
import { replanVisits } from './replanVisits';

/** Stores prescription and plans its visits from its start date, even if that date is past. */
export async function createPrescription(
  context: ActionContext,
  prescription: Prescription,
): Promise<void> {
  const { id, patientId, startOn, photoIds } = prescription;
  await insertRecord(context.transaction, 'prescription', prescription);
  await queuePhotoUploads(context, id, photoIds);
  await replanVisits(context, patientId, startOn);
  await rescoreDrafts(context, { patientId });
}
