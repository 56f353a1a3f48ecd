import type { ActionContext } from '../Action';

interface PhotoChange {
  previousIds: string[];
  currentIds: string[];
}

/** Queues the upload of the photos added to a prescription, and cancels that of the removed ones. */
export async function queuePhotoChanges(
  { transaction }: ActionContext,
  prescriptionId: string,
  { previousIds, currentIds }: PhotoChange,
): Promise<void> {
  for (const photoId of currentIds.filter(id => !previousIds.includes(id))) {
    await transaction
      .insertInto('photoUpload')
      .orIgnore()
      .values({ photoId, prescriptionId })
      .execute();
  }
  for (const photoId of previousIds.filter(id => !currentIds.includes(id))) {
    await transaction
      .deleteFrom('photoUpload')
      .where('photoId', '=', photoId)
      .execute();
  }
}
