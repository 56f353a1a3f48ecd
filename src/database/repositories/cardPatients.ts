import type { Patient } from '../../api/schema';
import { splitSearchWords } from '../../domain/searchText';
import type { CardHolder } from '../../services/CardReader';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

/** A family shares one SSN, and twins a birth date too, so the first name is compared as well. */
export async function findPatientOfCard(
  reader: Reader,
  holder: CardHolder,
): Promise<Patient | null> {
  const rows = await reader
    .selectFrom('patient')
    .selectAll()
    .where('ssn', '=', holder.ssn)
    .where('deletedAt', 'is', null)
    .execute();
  const cardNames = splitSearchWords(holder.firstName);
  return (
    decodeRows('patient', rows).find(
      ({ birthDate, firstName }) =>
        birthDate === (holder.birthDate ?? birthDate) &&
        splitSearchWords(firstName).every(name => cardNames.includes(name)),
    ) ?? null
  );
}
