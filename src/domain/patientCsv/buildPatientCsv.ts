import type { i18n as I18n } from 'i18next';
import type { Patient } from '../../api/schema';
import { translateMessage } from '../../localization/Message';
import { buildCsv } from '../../utils/csv/buildCsv';
import type { CsvCell } from '../../utils/csv/buildCsv';
import { processInBatches } from '../../utils/processInBatches';
import { formatSsn } from '../identifiers/formatSsn';
import { CSV_FIELDS, getFieldLabel } from './csvFields';
import type { CsvField } from './csvFields';

/** The import merges these columns into ssn and address. */
const MERGED_FIELDS = ['ssnKey', 'addressLine2', 'postcode', 'town'] as const;

type ExportedField = Exclude<CsvField, (typeof MERGED_FIELDS)[number]>;

const EXPORTED_FIELDS = CSV_FIELDS.filter(
  (field): field is ExportedField =>
    !MERGED_FIELDS.some(merged => merged === field),
);

function formatRow(i18n: I18n, patient: Patient): CsvCell[] {
  const { usualTravel, coordinates } = patient;
  const formatBoolean = (value: boolean): string =>
    translateMessage(i18n, value ? 'dataTransfer:yes' : 'dataTransfer:no');
  const cells: Record<ExportedField, CsvCell> = {
    ...patient,
    // Without its spaces, a spreadsheet would round the SSN to 2,48E+14.
    ssn: formatSsn(patient.ssn),
    fundScheme: translateMessage(
      i18n,
      `patients:fundSchemes.${patient.fundScheme}`,
    ),
    fullExemption: formatBoolean(patient.fullExemption),
    isPalliative: formatBoolean(patient.isPalliative),
    zone:
      usualTravel && translateMessage(i18n, `common:zones.${usualTravel.zone}`),
    roundTripKm: usualTravel?.roundTripKm ?? null,
    latitude: coordinates?.latitude ?? null,
    longitude: coordinates?.longitude ?? null,
  };
  return EXPORTED_FIELDS.map(field => cells[field]);
}

/** Returns a file from which the import recreates patients, apart from their ids and creation times. */
export async function buildPatientCsv(
  i18n: I18n,
  patients: Patient[],
): Promise<Uint8Array> {
  const rows: CsvCell[][] = [
    EXPORTED_FIELDS.map(field => getFieldLabel(i18n, field)),
  ];
  await processInBatches(patients, batch =>
    rows.push(...batch.map(patient => formatRow(i18n, patient))),
  );
  return buildCsv(rows);
}
