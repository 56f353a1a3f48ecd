import type { i18n as I18n } from 'i18next';
import type { Patient } from '../../api/schema';
import { processInBatches } from '../../utils/processInBatches';
import type { BatchOptions } from '../../utils/processInBatches';
import type { LocalDate } from '../dates';
import { createPatientFormSchema } from '../patients/patientFormSchema';
import { isGarbled } from './cellText';
import type { CsvField } from './csvFields';
import { findDateOrder } from './dateCells';
import type { DateOrder } from './dateCells';
import type { ColumnMapping } from './matchColumns';
import { parsePatientRow } from './parsePatientRow';
import type { ImportedPatient, RowRules } from './parsePatientRow';
import type { CsvRow } from './readCsvTable';
import { RowReader } from './RowReader';
import type { CellError } from './RowReader';

export type KnownPatient = Pick<
  Patient,
  'lastName' | 'firstName' | 'ssn' | 'birthDate' | 'birthRank'
>;

/** lineNumber is null for a patient who is already in the practice. */
interface Original {
  patient: KnownPatient;
  lineNumber: number | null;
}

export type PreviewRow = { lineNumber: number } & (
  | { status: 'ready'; patient: ImportedPatient }
  | { status: 'duplicate'; patient: ImportedPatient; original: Original }
  | {
      status: 'invalid';
      patient: Pick<Patient, 'lastName' | 'firstName'>;
      errors: CellError[];
    }
);

export interface PreviewOptions extends BatchOptions {
  i18n: I18n;
  today: LocalDate;
  knownPatients: KnownPatient[];
}

const DATE_FIELDS: CsvField[] = [
  'birthDate',
  'coverStartOn',
  'coverEndOn',
  'lastBsiOn',
];

/** Equal for two records of one person, as findDuplicatePatient compares them. */
export function getIdentityKey({
  ssn,
  birthDate,
  birthRank,
}: KnownPatient): string {
  return `${ssn}/${birthDate}/${birthRank}`;
}

/** The majority decides, so that one mistyped date does not put the others in doubt. */
async function findFileDateOrder(
  rows: CsvRow[],
  mapping: ColumnMapping,
  signal?: AbortSignal,
): Promise<DateOrder> {
  const ssnIndex = mapping.indexOf('ssn');
  const dateIndexes = DATE_FIELDS.map(field => mapping.indexOf(field));
  const counts = { dayFirst: 0, monthFirst: 0, unknown: 0 };
  function countOrders({ cells }: CsvRow): void {
    for (const index of dateIndexes) {
      const order = findDateOrder(
        cells[index]?.trim() ?? '',
        cells[ssnIndex] ?? '',
      );
      counts[order ?? 'unknown'] += 1;
    }
  }
  await processInBatches(rows, batch => batch.forEach(countOrders), { signal });
  return counts.monthFirst > counts.dayFirst ? 'monthFirst' : 'dayFirst';
}

function getMedianCellCount(rows: CsvRow[]): number {
  const counts = rows
    .map(row => row.cells.length)
    .sort((left, right) => left - right);
  return counts[Math.floor((counts.length - 1) / 2)] ?? 0;
}

/** Says what importing each row would do. It writes nothing. */
export async function previewImport(
  rows: CsvRow[],
  mapping: ColumnMapping,
  { i18n, today, knownPatients, ...batchOptions }: PreviewOptions,
): Promise<PreviewRow[]> {
  const rules: RowRules = {
    i18n,
    formSchema: createPatientFormSchema(today),
    dateOrder: await findFileDateOrder(rows, mapping, batchOptions.signal),
  };
  const originals = new Map<string, Original>(
    knownPatients.map(patient => [
      getIdentityKey(patient),
      { patient, lineNumber: null },
    ]),
  );

  // Some programs end every row with a delimiter. One row that is wider than the rest is shifted.
  const maxCellCount = Math.max(mapping.length, getMedianCellCount(rows));

  function previewRow({ lineNumber, cells }: CsvRow): PreviewRow {
    const row = new RowReader(i18n, mapping, cells);
    if (
      cells.length > maxCellCount ||
      cells.slice(mapping.length).some(cell => cell.trim() !== '')
    ) {
      row.rejectCell(null, 'dataTransfer:cellErrors.extraCell');
    }
    const patient = parsePatientRow(row, rules);
    if (patient === null) {
      const name = {
        lastName: row.getText('lastName'),
        firstName: row.getText('firstName'),
      };
      return {
        lineNumber,
        status: 'invalid',
        patient: name,
        errors: row.errors,
      };
    }
    const identityKey = getIdentityKey(patient);
    const original = originals.get(identityKey);
    if (original) {
      return { lineNumber, status: 'duplicate', patient, original };
    }
    originals.set(identityKey, { patient, lineNumber });
    return { lineNumber, status: 'ready', patient };
  }

  const previewRows: PreviewRow[] = [];
  await processInBatches(
    rows,
    batch => previewRows.push(...batch.map(previewRow)),
    batchOptions,
  );
  return previewRows;
}

export function listReadyPatients(rows: PreviewRow[]): ImportedPatient[] {
  return rows.flatMap(row => (row.status === 'ready' ? [row.patient] : []));
}

export function hasGarbledCell(row: PreviewRow): boolean {
  return (
    row.status === 'invalid' && row.errors.some(error => isGarbled(error.value))
  );
}
