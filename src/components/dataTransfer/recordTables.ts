import type { TFunction } from 'i18next';
import type {
  PrescribedAct,
  Prescription,
  Visit,
  VitalSign,
} from '../../api/schema';
import type { PatientRecord } from '../../database/repositories/patientRecord';
import { groupBy } from '../../domain/groupBy';
import { getLastCareOn } from '../../domain/scheduling/carePeriod';
import { VITAL_SIGN_TYPES } from '../../domain/vitals/vitalSigns';
import type { Formatters } from '../../utils/formatters';
import type { PdfTable } from '../../utils/pdf/buildPdf';
import { formatWeekday } from '../prescriptions/formatWeekday';

export const RECORD_NAMESPACES = [
  'dataTransfer',
  'patients',
  'prescriptions',
  'visit',
  'vitals',
  'claims',
] as const;

export interface RecordContext extends Formatters {
  t: TFunction<typeof RECORD_NAMESPACES>;
  getActLabel: (actCode: string) => string;
}

const DAYS_PER_WEEK = 7;

function describeDays(
  { weekdays, intervalDays }: PrescribedAct,
  context: RecordContext,
): string {
  if (intervalDays !== null) {
    return context.t('prescriptions:schedule.everyInterval', {
      dayCount: intervalDays,
    });
  }
  return weekdays.length === DAYS_PER_WEEK
    ? context.t('prescriptions:recurrences.daily')
    : weekdays.map(day => formatWeekday(context, day, 'EEE')).join(', ');
}

function describePrescribedCare(
  prescription: Prescription,
  context: RecordContext,
): string {
  const { t, formatDate, getActLabel } = context;
  return [
    t('record.period', {
      start: formatDate(prescription.startOn),
      end: formatDate(getLastCareOn(prescription)),
    }),
    ...prescription.suspensions.map(({ startOn, endOn }) =>
      t('record.suspended', {
        start: formatDate(startOn),
        end: formatDate(endOn),
      }),
    ),
    ...prescription.acts.map(act =>
      [
        getActLabel(act.actCode),
        describeDays(act, context),
        act.times.join(', '),
      ].join(' · '),
    ),
  ].join('\n');
}

export function buildPrescriptionTable(
  { prescriptions }: PatientRecord,
  context: RecordContext,
): PdfTable {
  const { t, formatDate } = context;
  return {
    type: 'table',
    columns: [
      { title: t('record.columns.date'), width: 2 },
      { title: t('record.columns.prescriber'), width: 3 },
      { title: t('record.columns.care'), width: 5 },
      { title: t('record.columns.treatments'), width: 4 },
    ],
    rows: prescriptions.map(prescription => [
      formatDate(prescription.issuedOn),
      [prescription.prescriberName, prescription.prescriberId]
        .filter(Boolean)
        .join('\n'),
      describePrescribedCare(prescription, context),
      prescription.treatments
        .map(({ drug, dose, schedule }) =>
          [drug, dose, schedule].filter(Boolean).join(', '),
        )
        .join('\n'),
    ]),
  };
}

function describeGivenCare(
  visit: Visit,
  { t, getActLabel }: RecordContext,
): string {
  if (visit.status === 'skipped') {
    return t(`visit:skipReasons.${visit.skipReason ?? 'other'}`);
  }
  return [
    ...visit.performedActs.map(act => getActLabel(act.actCode)),
    ...visit.givenTreatments.map(({ drug, dose }) =>
      t('patients:history.given', { treatment: `${drug}, ${dose}` }),
    ),
  ].join('\n');
}

export function buildVisitTable(
  { visits }: PatientRecord,
  context: RecordContext,
): PdfTable {
  const { t, formatDateTime } = context;
  return {
    type: 'table',
    columns: [
      { title: t('record.columns.date'), width: 1 },
      { title: t('record.columns.care'), width: 2 },
      { title: t('record.columns.note'), width: 2 },
    ],
    rows: visits.map(visit => [
      formatDateTime(visit.performedAt ?? visit.plannedAt),
      describeGivenCare(visit, context),
      visit.note ?? '',
    ]),
  };
}

export function buildVitalTable(
  { vitalSigns }: PatientRecord,
  { t, formatDateTime, formatNumber }: RecordContext,
): PdfTable {
  const describeSigns = (signs: VitalSign[]): string =>
    VITAL_SIGN_TYPES.flatMap(type => signs.filter(sign => sign.type === type))
      .map(({ type, value }) =>
        [
          t(`vitals:types.${type}`),
          formatNumber(value),
          t(`vitals:units.${type}`),
        ].join('\u00A0'),
      )
      .join(' · ');
  return {
    type: 'table',
    columns: [
      { title: t('record.columns.date'), width: 1 },
      { title: t('record.columns.readings'), width: 4 },
    ],
    rows: [...groupBy(vitalSigns, sign => sign.measuredAt)].map(
      ([measuredAt, signs]) => [
        formatDateTime(measuredAt),
        describeSigns(signs),
      ],
    ),
  };
}

export function buildTeleconsultationTable(
  { teleconsultations }: PatientRecord,
  { t, formatDateTime }: RecordContext,
): PdfTable {
  return {
    type: 'table',
    columns: [
      { title: t('record.columns.date'), width: 1 },
      { title: t('record.columns.doctor'), width: 1 },
      { title: t('record.columns.consent'), width: 1 },
      { title: t('record.columns.outcome'), width: 2 },
    ],
    rows: teleconsultations.map(
      ({ plannedAt, doctorName, consentedAt, outcome }) => [
        formatDateTime(plannedAt),
        doctorName,
        consentedAt ? formatDateTime(consentedAt) : '',
        outcome ?? '',
      ],
    ),
  };
}

export function buildInvoiceTable(
  { invoices }: PatientRecord,
  { t, formatDate, formatMoney }: RecordContext,
): PdfTable {
  return {
    type: 'table',
    columns: [
      { title: t('record.columns.date'), width: 1 },
      { title: t('record.columns.number'), width: 1 },
      { title: t('record.columns.status'), width: 2 },
      { title: t('record.columns.amount'), width: 1, align: 'right' },
    ],
    rows: invoices.map(({ careDate, number, status, totalCents }) => [
      formatDate(careDate),
      String(number ?? ''),
      t(`claims:statuses.${status}`),
      formatMoney(totalCents),
    ]),
  };
}
