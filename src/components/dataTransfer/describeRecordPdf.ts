import type { Patient } from '../../api/schema';
import type { PatientRecord } from '../../database/repositories/patientRecord';
import type { LocalDate } from '../../domain/dates';
import { formatSsn } from '../../domain/identifiers/formatSsn';
import type { PatientFormValues } from '../../domain/patients/patientFormSchema';
import { formatFullName } from '../../utils/names';
import type { PdfBlock, PdfContent, PdfTable } from '../../utils/pdf/buildPdf';
import {
  buildInvoiceTable,
  buildPrescriptionTable,
  buildTeleconsultationTable,
  buildVisitTable,
  buildVitalTable,
} from './recordTables';
import type { RecordContext } from './recordTables';

type PrintedField = Exclude<keyof PatientFormValues, 'usualTravel'>;

const SECTION_FIELDS = {
  identity: ['birthDate', 'ssn', 'insuredName', 'birthRank'],
  cover: [
    'fundCode',
    'fundScheme',
    'fullExemption',
    'complementaryId',
    'memberNo',
    'coverStartOn',
    'coverEndOn',
  ],
  contact: ['address', 'phone', 'accessNotes', 'contactName', 'contactPhone'],
  health: ['allergies', 'isPalliative', 'lastBsiOn', 'nextVisitNote'],
} satisfies Record<string, PrintedField[]>;

const SECTION_PAIRS = [
  ['identity', 'cover'],
  ['contact', 'health'],
] as const;

function describePatient(
  patient: Patient,
  { t, formatDate }: RecordContext,
): PdfBlock[] {
  const { birthRank, coverStartOn, coverEndOn, lastBsiOn } = patient;
  const values: Record<PrintedField, string | null> = {
    ...patient,
    birthDate: formatDate(patient.birthDate),
    ssn: formatSsn(patient.ssn).replaceAll(' ', '\u00A0'),
    birthRank: birthRank > 1 ? String(birthRank) : null,
    fundScheme: t(`patients:fundSchemes.${patient.fundScheme}`),
    fullExemption: t(patient.fullExemption ? 'yes' : 'no'),
    isPalliative: t(patient.isPalliative ? 'yes' : 'no'),
    coverStartOn: coverStartOn && formatDate(coverStartOn),
    coverEndOn: coverEndOn && formatDate(coverEndOn),
    lastBsiOn: lastBsiOn && formatDate(lastBsiOn),
  };
  const describeFields = (fields: PrintedField[]): string =>
    fields
      .filter(field => values[field])
      .map(field =>
        t('record.detail', {
          label: t(`patients:fields.${field}`),
          value: values[field],
        }),
      )
      .join('\n');

  return SECTION_PAIRS.map(sections => ({
    type: 'columns',
    columns: sections.map(section => ({
      title: t(`patients:sections.${section}`),
      text: describeFields(SECTION_FIELDS[section]),
    })),
  }));
}

function describeSection(heading: string, table: PdfTable): PdfBlock[] {
  return table.rows.length > 0
    ? [{ type: 'heading', text: heading }, table]
    : [];
}

export function describeRecordPdf(
  record: PatientRecord,
  today: LocalDate,
  context: RecordContext,
): PdfContent {
  const { t, formatDate } = context;
  const { patient, profile } = record;
  const title = t('record.title', { name: formatFullName(patient) });
  const byline = [
    t('record.issuedOn', { date: formatDate(today) }),
    profile && formatFullName(profile),
  ];
  return {
    title,
    blocks: [
      { type: 'title', text: title },
      { type: 'paragraph', text: byline.filter(Boolean).join(' · ') },
      ...describePatient(patient, context),
      ...describeSection(
        t('patients:sections.prescriptions'),
        buildPrescriptionTable(record, context),
      ),
      ...describeSection(t('record.visits'), buildVisitTable(record, context)),
      ...describeSection(t('vitals:title'), buildVitalTable(record, context)),
      ...describeSection(
        t('record.teleconsultations'),
        buildTeleconsultationTable(record, context),
      ),
      ...describeSection(
        t('record.invoices'),
        buildInvoiceTable(record, context),
      ),
    ],
  };
}
