import type { i18n as I18n } from 'i18next';
import type { z } from 'zod';
import type { Patient } from '../../api/schema';
import { describeIssue } from '../../localization/describeIssue';
import { normalizeIdentifier } from '../identifiers/normalizeIdentifier';
import { formatBirthDate } from '../patients/birthDateText';
import type {
  PatientFormInput,
  PatientFormValues,
} from '../patients/patientFormSchema';
import type { CsvField } from './csvFields';
import { parseDateCell } from './dateCells';
import type { DateOrder } from './dateCells';
import type { RowReader } from './RowReader';
import {
  parseBooleanCell,
  parseCodeCell,
  parseDegreesCell,
  parseHouseholdCell,
  parseIdentifierCell,
  parseSchemeCell,
  parseZoneCell,
} from './valueCells';

export type ImportedPatient = PatientFormValues &
  Pick<Patient, 'householdId' | 'coordinates'>;

export interface RowRules {
  i18n: I18n;
  formSchema: z.ZodType<PatientFormValues, PatientFormInput>;
  dateOrder: DateOrder;
}

const DIGIT_COUNTS = {
  ssnNumber: 13,
  ssnKey: 2,
  fundCode: 9,
  postcode: 5,
  phone: 10,
};

function readSsn(row: RowReader): string {
  const ssn = row.parseCell('ssn', parseIdentifierCell) ?? '';
  const key = row.parseCell('ssnKey', parseCodeCell, DIGIT_COUNTS.ssnKey) ?? '';
  return normalizeIdentifier(ssn).length === DIGIT_COUNTS.ssnNumber
    ? ssn + key
    : ssn;
}

function readAddress(row: RowReader): string {
  const postcode = row.parseCell(
    'postcode',
    parseCodeCell,
    DIGIT_COUNTS.postcode,
  );
  const locality = [postcode, row.getText('town')].filter(Boolean).join(' ');
  return [row.getText('address'), row.getText('addressLine2'), locality]
    .filter(Boolean)
    .join(', ');
}

function readTravel(row: RowReader): PatientFormInput['usualTravel'] {
  const zone = row.parseCell('zone', parseZoneCell);
  const roundTripKm = row.getText('roundTripKm').replace(/km$/i, '');
  // The form's schema would drop a distance that has no zone.
  if (zone === null && /[1-9]/.test(roundTripKm)) {
    row.rejectCell('zone', 'dataTransfer:cellErrors.zone');
  }
  return { zone, roundTripKm };
}

function readCoordinates(row: RowReader): Patient['coordinates'] {
  const latitude = row.parseCell('latitude', parseDegreesCell, 90);
  const longitude = row.parseCell('longitude', parseDegreesCell, 180);
  if (latitude !== null && longitude !== null) {
    return { latitude, longitude };
  }
  if (latitude !== null || longitude !== null) {
    row.rejectCell(
      latitude === null ? 'latitude' : 'longitude',
      'dataTransfer:cellErrors.coordinates',
    );
  }
  return null;
}

function readFormInput(row: RowReader, dateOrder: DateOrder): PatientFormInput {
  const readDate = (field: CsvField): string | null =>
    row.parseCell(field, parseDateCell, dateOrder);
  const readCode = (field: CsvField, digitCount: number): string =>
    row.parseCell(field, parseCodeCell, digitCount) ?? '';
  return {
    lastName: row.getText('lastName'),
    firstName: row.getText('firstName'),
    birthDate: formatBirthDate(readDate('birthDate') ?? ''),
    ssn: readSsn(row),
    insuredName: row.getText('insuredName'),
    birthRank: row.getText('birthRank') || '1',
    fundCode: readCode('fundCode', DIGIT_COUNTS.fundCode),
    fundScheme: row.parseCell('fundScheme', parseSchemeCell) ?? 'general',
    complementaryId:
      row.parseCell('complementaryId', parseIdentifierCell) ?? '',
    memberNo: row.parseCell('memberNo', parseIdentifierCell) ?? '',
    coverStartOn: readDate('coverStartOn'),
    coverEndOn: readDate('coverEndOn'),
    fullExemption: row.parseCell('fullExemption', parseBooleanCell) ?? false,
    isPalliative: row.parseCell('isPalliative', parseBooleanCell) ?? false,
    lastBsiOn: readDate('lastBsiOn'),
    address: readAddress(row),
    phone: readCode('phone', DIGIT_COUNTS.phone),
    accessNotes: row.getText('accessNotes'),
    allergies: row.getText('allergies'),
    contactName: row.getText('contactName'),
    contactPhone: readCode('contactPhone', DIGIT_COUNTS.phone),
    nextVisitNote: row.getText('nextVisitNote'),
    usualTravel: readTravel(row),
  };
}

/** Returns null if the row has errors, which are then in row.errors. */
export function parsePatientRow(
  row: RowReader,
  { i18n, formSchema, dateOrder }: RowRules,
): ImportedPatient | null {
  const { data: values, error } = formSchema.safeParse(
    readFormInput(row, dateOrder),
    {
      error: issue => describeIssue(i18n, issue),
    },
  );
  for (const { path, message } of error?.issues ?? []) {
    // Each leaf of the form has a CsvField of the same name.
    row.addError(path[path.length - 1] as CsvField, message);
  }
  const householdId = row.parseCell('householdId', parseHouseholdCell);
  const coordinates = readCoordinates(row);
  return values && row.errors.length === 0
    ? { ...values, householdId, coordinates }
    : null;
}
