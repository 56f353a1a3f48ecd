import { isValid } from 'date-fns/isValid';
import { toInstant } from '../../../domain/dates';
import type { LocalDate } from '../../../domain/dates';
import { appendMissingSsnKey } from '../../../domain/identifiers/validateSsn';
import type { CardHolder } from '../../CardReader';
import { parseTlv } from './parseTlv';
import type { TlvObject } from './parseTlv';

const TAGS = {
  person: 0x65,
  lastName: 0x80,
  firstName: 0x81,
  birthDate: 0x82,
  ssn: 0x93,
};

export function decodeLatin1(bytes: Iterable<number>): string {
  return String.fromCharCode(...bytes)
    .replace(/\0/g, '')
    .trim();
}

function parsePersons(file: number[]): TlvObject[][] {
  return parseTlv(file)
    .filter(({ tag }) => tag === TAGS.person)
    .map(({ value }) => parseTlv(value));
}

function getText(fields: TlvObject[] | undefined, tag: number): string {
  return decodeLatin1(fields?.find(field => field.tag === tag)?.value ?? []);
}

/** A person whose birthday is unknown has a month above 12, or a day above 31. */
function parseBirthDate(text: string): LocalDate | null {
  const date = `${text.slice(0, 4)}-${text.slice(4, 6)}-${text.slice(6)}`;
  return /^\d{8}$/.test(text) && isValid(toInstant(date)) ? date : null;
}

/** The two files list the same people in the same order. A dependant without an SSN is billed under the first person's. */
export function parseCardHolders(
  identityFile: number[],
  ssnFile: number[],
): CardHolder[] {
  const ssns = parsePersons(ssnFile).map(fields =>
    appendMissingSsnKey(getText(fields, TAGS.ssn).replace(/ /g, '')),
  );
  return parsePersons(identityFile)
    .map((fields, index) => ({
      lastName: getText(fields, TAGS.lastName),
      firstName: getText(fields, TAGS.firstName),
      birthDate: parseBirthDate(getText(fields, TAGS.birthDate)),
      ssn: ssns[index] || ssns[0] || '',
    }))
    .filter(holder => holder.lastName !== '' && holder.ssn !== '');
}
