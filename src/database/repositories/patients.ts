import { sql } from 'kysely';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Patient } from '../../api/schema';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { normalizeIdentifier } from '../../domain/identifiers/normalizeIdentifier';
import { ENDING_SOON_DAYS } from '../../domain/prescriptions/prescriptionState';
import { splitSearchWords } from '../../domain/searchText';
import { decodeRow, decodeRows } from '../rowCodec';
import type { Reader, Tables } from '../schema';

export type CareScope = 'all' | 'inCare' | 'endingSoon' | 'withoutCare';

export interface PatientFilter {
  /** Parts of the names in any order, or the start of an SSN. */
  query: string;
  care?: { scope: CareScope; today: LocalDate };
}

export interface PatientSummary extends Patient {
  /** First day without any prescribed care. Null if there is no prescription. */
  careEndOn: LocalDate | null;
  hasDuplicate: boolean;
}

/** The fields by which a fund tells people apart. Twins differ by birthRank alone. */
export type PatientIdentity = Pick<
  Patient,
  'id' | 'ssn' | 'birthDate' | 'birthRank'
>;

type PatientBuilder = ExpressionBuilder<Tables, 'patient'>;

function matchQuery(
  builder: PatientBuilder,
  query: string,
): Expression<SqlBool> {
  const identifier = normalizeIdentifier(query);
  if (/^\d[\dAB]*$/.test(identifier)) {
    return builder('patient.ssn', 'like', `${identifier}%`);
  }
  // Without its spaces, "le goff" is also found as "legoff".
  const name = sql<string>`replace(patient.searchText, ' ', '')`;
  return builder.and(
    splitSearchWords(query).map(word => builder(name, 'like', `%${word}%`)),
  );
}

function matchCare(
  builder: PatientBuilder,
  care: PatientFilter['care'],
): Expression<SqlBool> {
  if (care === undefined || care.scope === 'all') {
    return builder.and([]);
  }
  const currentPrescriptions = builder
    .selectFrom('prescription')
    .select('prescription.endOn')
    .whereRef('prescription.patientId', '=', 'patient.id')
    .where('prescription.endOn', '>', care.today);
  if (care.scope === 'endingSoon') {
    const latestEndOn = addLocalDays(care.today, ENDING_SOON_DAYS + 1);
    return builder.exists(
      currentPrescriptions.where('prescription.endOn', '<=', latestEndOn),
    );
  }
  const isInCare = builder.exists(currentPrescriptions);
  return care.scope === 'inCare' ? isInCare : builder.not(isInCare);
}

/** Returns the patients that match filter, by last name. Case and accents are ignored, and deleted patients are excluded. */
export async function searchPatients(
  reader: Reader,
  filter: PatientFilter,
  limit: number,
): Promise<PatientSummary[]> {
  const rows = await reader
    .selectFrom('patient')
    .selectAll()
    .select(builder => [
      builder
        .selectFrom('prescription')
        .select(({ fn }) => fn.max('prescription.endOn').as('endOn'))
        .whereRef('prescription.patientId', '=', 'patient.id')
        .as('careEndOn'),
      builder
        .selectFrom('patient as other')
        .select('other.id')
        .whereRef('other.ssn', '=', 'patient.ssn')
        .whereRef('other.birthDate', '=', 'patient.birthDate')
        .whereRef('other.birthRank', '=', 'patient.birthRank')
        .whereRef('other.id', '!=', 'patient.id')
        .where('other.deletedAt', 'is', null)
        .as('duplicateId'),
    ])
    .where('patient.deletedAt', 'is', null)
    .where(builder => matchQuery(builder, filter.query))
    .where(builder => matchCare(builder, filter.care))
    .orderBy('patient.searchText')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    ...decodeRow('patient', row),
    careEndOn: row.careEndOn,
    hasDuplicate: row.duplicateId !== null,
  }));
}

/** Returns another record of the same person, or null. */
export async function findDuplicatePatient(
  reader: Reader,
  { id, ssn, birthDate, birthRank }: PatientIdentity,
): Promise<Patient | null> {
  const row = await reader
    .selectFrom('patient')
    .selectAll()
    .where(builder => builder.and({ ssn, birthDate, birthRank }))
    .where('id', '!=', id)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return row ? decodeRow('patient', row) : null;
}

export async function listHouseholdMembers(
  reader: Reader,
  householdId: string | null,
): Promise<Patient[]> {
  if (householdId === null) {
    return [];
  }
  const rows = await reader
    .selectFrom('patient')
    .selectAll()
    .where('householdId', '=', householdId)
    .where('deletedAt', 'is', null)
    .orderBy('searchText')
    .execute();
  return decodeRows('patient', rows);
}
