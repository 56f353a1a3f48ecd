import { sql } from 'kysely';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import type { Reader } from '../schema';

const UNSAVED_RETENTION_DAYS = 2;
const UPLOADED_RETENTION_DAYS = 90;

export interface PhotoReference {
  prescriptionId: string;
  photoId: string;
}

/** Counts the photos of saved prescriptions that wait for their upload. */
export async function countUnsentPhotos(reader: Reader): Promise<number> {
  const { photoCount } = await reader
    .selectFrom('storedPhoto')
    .select(builder => builder.fn.countAll<number>().as('photoCount'))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return photoCount;
}

export function listPendingPhotos(reader: Reader): Promise<PhotoReference[]> {
  return reader
    .selectFrom('storedPhoto')
    .innerJoin('prescription', 'prescription.id', 'storedPhoto.prescriptionId')
    .select(['photoId', 'prescription.id as prescriptionId'])
    .where('storedPhoto.status', '=', 'pending')
    .orderBy('storedAt')
    .execute();
}

export async function hasRefusedPhoto(
  reader: Reader,
  prescriptionId: string,
): Promise<boolean> {
  const row = await reader
    .selectFrom('storedPhoto')
    .select('photoId')
    .where('status', '=', 'refused')
    .where('prescriptionId', '=', prescriptionId)
    .executeTakeFirst();
  return row !== undefined;
}

/**
 * Returns the photos that this phone no longer needs: those of an abandoned form, those that
 * no prescription lists, and uploaded ones of long-ended prescriptions, which can be fetched again.
 */
export async function listObsoletePhotoIds(
  reader: Reader,
  today: LocalDate,
): Promise<string[]> {
  const unsavedLimit = addLocalDays(today, -UNSAVED_RETENTION_DAYS);
  const uploadedLimit = addLocalDays(today, -UPLOADED_RETENTION_DAYS);
  const isUnlisted = sql<boolean>`photoId not in (select value from json_each(prescription.photoIds))`;
  const isInQuickBill = sql<boolean>`photoId in (select value from unfinishedQuickBill, json_each(input, '$.prescription.values.photoIds'))`;
  // The server undoes a deletion if another phone has billed the care.
  const unsentDeletions = reader
    .selectFrom('outbox')
    .select('outbox.id')
    .where('operation', '=', 'delete')
    .where('entity', 'in', ['patient', 'prescription'])
    .where('refusal', 'is', null);
  const rows = await reader
    .selectFrom('storedPhoto')
    .leftJoin('prescription', 'prescription.id', 'storedPhoto.prescriptionId')
    .select('photoId')
    .where(builder =>
      builder.or([
        builder('storedPhoto.status', '=', 'captured')
          .and('storedAt', '<', unsavedLimit)
          .and(builder.not(isInQuickBill)),
        builder('storedPhoto.status', '!=', 'captured')
          .and(isUnlisted)
          .and(builder.not(builder.exists(unsentDeletions))),
        builder('storedPhoto.status', '=', 'uploaded')
          .and('storedAt', '<', uploadedLimit)
          .and('prescription.endOn', '<', uploadedLimit),
      ]),
    )
    .execute();
  return rows.map(row => row.photoId);
}
