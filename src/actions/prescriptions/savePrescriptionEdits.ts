import type { Prescription } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { pickChangedFields } from '../../domain/pickChangedFields';
import type { ActionContext } from '../Action';
import { updatePrescription } from './updatePrescription';

/** Saves what the nurse changed in original. Fields and pages that were pulled meanwhile are kept. */
export async function savePrescriptionEdits(
  context: ActionContext,
  original: Prescription,
  edited: Partial<Prescription> & Pick<Prescription, 'photoIds'>,
): Promise<void> {
  const stored = await getRecord(
    context.transaction,
    'prescription',
    original.id,
  );
  const isNew = (id: string): boolean => !original.photoIds.includes(id);
  const keptIds = stored.photoIds.filter(
    id => isNew(id) || edited.photoIds.includes(id),
  );
  await updatePrescription(context, original.id, {
    ...pickChangedFields(original, edited),
    photoIds: [...new Set([...keptIds, ...edited.photoIds.filter(isNew)])],
  });
}
