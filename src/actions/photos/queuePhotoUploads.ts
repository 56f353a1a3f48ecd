import type { ActionContext } from '../Action';

/** photoIds name files that are already in PhotoStorage. */
export async function queuePhotoUploads(
  { transaction, now }: ActionContext,
  prescriptionId: string,
  photoIds: string[],
): Promise<void> {
  for (const photoId of photoIds) {
    await transaction
      .replaceInto('storedPhoto')
      .values({
        photoId,
        prescriptionId,
        status: 'pending',
        storedAt: now.toISOString(),
      })
      .execute();
  }
}
