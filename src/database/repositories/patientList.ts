import type { Patient } from '../../api/schema';
import type { KnownPatient } from '../../domain/patientCsv/previewImport';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns the name and identity of every patient who is not deleted. */
export function listKnownPatients(reader: Reader): Promise<KnownPatient[]> {
  return reader
    .selectFrom('patient')
    .select(['lastName', 'firstName', 'ssn', 'birthDate', 'birthRank'])
    .where('deletedAt', 'is', null)
    .execute();
}

/** Returns every patient who is not deleted, by last name. */
export async function listAllPatients(reader: Reader): Promise<Patient[]> {
  const rows = await reader
    .selectFrom('patient')
    .selectAll()
    .where('deletedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  return decodeRows('patient', rows);
}
