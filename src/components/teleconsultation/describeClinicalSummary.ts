import type { TFunction } from 'i18next';
import type { VitalSign } from '../../api/schema';
import type { ClinicalSummary } from '../../database/repositories/clinicalSummary';
import { compareText } from '../../domain/compareText';
import { groupBy } from '../../domain/groupBy';
import type { Formatters } from '../../utils/formatters';
import { formatFullName } from '../../utils/names';
import type { PdfContent, PdfTable } from '../../utils/pdf/buildPdf';

type Translate = TFunction<['teleconsultation', 'vitals']>;

export interface ClinicalSection {
  title: string;
  /** Shown when there are no rows. */
  emptyText: string;
  rows: { name: string; value: string; detail: string }[];
}

/** Returns one row per reading, most recent first within a vital. A systolic and its diastolic make one reading. */
function describeVitalSigns(
  signs: VitalSign[],
  t: Translate,
  { formatNumber, formatDateTime }: Formatters,
): ClinicalSection['rows'] {
  const isPressure = ({ type }: VitalSign): boolean =>
    type === 'bp_sys' || type === 'bp_dia';
  const signsByName = groupBy(signs, sign =>
    isPressure(sign)
      ? t('vitals:bloodPressure')
      : t(`vitals:types.${sign.type}`),
  );
  return [...signsByName].flatMap(([name, vitalSigns]) => {
    const latestFirst = [...vitalSigns].sort((left, right) =>
      compareText(right.measuredAt, left.measuredAt),
    );
    return [...groupBy(latestFirst, sign => sign.visitId).values()].map(
      reading => {
        const first = reading[0]!;
        const types = isPressure(first) ? ['bp_sys', 'bp_dia'] : [first.type];
        const values = types.map(type => {
          const sign = reading.find(candidate => candidate.type === type);
          return sign ? formatNumber(sign.value) : '–';
        });
        const unit = t(`vitals:units.${first.type}`);
        return {
          name,
          value: `${values.join('/')}\u00a0${unit}`,
          detail: formatDateTime(first.measuredAt),
        };
      },
    );
  });
}

export function describeClinicalSummary(
  { vitalSigns, treatments }: ClinicalSummary,
  t: Translate,
  formatters: Formatters,
): ClinicalSection[] {
  return [
    {
      title: t('summary.vitals'),
      emptyText: t('summary.noVitals'),
      rows: describeVitalSigns(vitalSigns, t, formatters),
    },
    {
      title: t('summary.treatments'),
      emptyText: t('summary.noTreatments'),
      rows: treatments.map(({ drug, dose, schedule, times, endOn }) => ({
        name: drug,
        value: dose,
        detail: [
          schedule,
          times.join(', '),
          t('summary.until', { date: formatters.formatDate(endOn) }),
        ]
          .filter(Boolean)
          .join(' · '),
      })),
    },
  ];
}

export function describeClinicalPdf(
  summary: ClinicalSummary,
  t: Translate,
  formatters: Formatters,
): PdfContent {
  const { patient } = summary;
  const title = t('summary.pdfTitle');
  return {
    title,
    blocks: [
      { type: 'title', text: title },
      {
        type: 'columns',
        columns: [
          { title: t('summary.patient'), text: formatFullName(patient) },
          {
            title: t('summary.birthDate'),
            text: formatters.formatDate(patient.birthDate),
          },
          {
            title: t('summary.allergies'),
            text: patient.allergies ?? t('summary.noAllergies'),
          },
        ],
      },
      ...describeClinicalSummary(summary, t, formatters).map(
        (section): PdfTable => ({
          type: 'table',
          columns: [
            { title: section.title, width: 1 },
            { title: '', width: 1 },
            { title: '', width: 1 },
          ],
          rows:
            section.rows.length === 0
              ? [[section.emptyText]]
              : section.rows.map(({ name, value, detail }) => [
                  name,
                  value,
                  detail,
                ]),
        }),
      ),
    ],
  };
}
