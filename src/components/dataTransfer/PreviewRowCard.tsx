import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSsn } from '../../domain/identifiers/formatSsn';
import { getFieldLabel } from '../../domain/patientCsv/csvFields';
import type { ImportedPatient } from '../../domain/patientCsv/parsePatientRow';
import type { PreviewRow } from '../../domain/patientCsv/previewImport';
import type { CellError } from '../../domain/patientCsv/RowReader';
import { normalizeSearchText } from '../../domain/searchText';
import { useFormatters } from '../../hooks/useFormatters';
import { formatFullName } from '../../utils/names';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { memoByValue } from '../memoByValue';
import { Typography } from '../Typography';
import { truncateText } from './truncateText';

const TONES = {
  ready: 'primary',
  duplicate: 'advisory',
  invalid: 'blocking',
} as const;

function PatientFacts({ patient }: { patient: ImportedPatient }): ReactElement {
  const { formatDateAs } = useFormatters();
  // The month is spelled out so that the nurse sees how the date was read.
  const facts = [
    formatDateAs(patient.birthDate, 'd MMMM yyyy'),
    formatSsn(patient.ssn),
    patient.address,
  ];
  return (
    <Typography variant="secondary">
      {facts.filter(Boolean).join('\n')}
    </Typography>
  );
}

function DuplicateReason({
  row,
}: {
  row: Extract<PreviewRow, { status: 'duplicate' }>;
}): ReactElement {
  const { t } = useTranslation('dataTransfer');
  const { patient: original, lineNumber } = row.original;
  const name = formatFullName(original);
  const mayBeTwin =
    normalizeSearchText(original.firstName) !==
    normalizeSearchText(row.patient.firstName);
  return (
    <>
      <Typography variant="secondary">
        {lineNumber === null
          ? t('rows.inPractice', { name })
          : t('rows.inFile', { name, lineNumber })}
      </Typography>
      {mayBeTwin && (
        <Typography variant="secondary">{t('rows.twinHint')}</Typography>
      )}
    </>
  );
}

function CellErrorText({ field, value, message }: CellError): ReactElement {
  const { t, i18n } = useTranslation('dataTransfer');
  const label = field ? getFieldLabel(i18n, field) : t('rows.extraCell');
  return (
    <Column gap="none">
      <Typography variant="label" color="blocking">
        {value ? t('rows.value', { label, value: truncateText(value) }) : label}
      </Typography>
      <Typography variant="secondary">{message}</Typography>
    </Column>
  );
}

export const PreviewRowCard = memoByValue(({ row }: { row: PreviewRow }) => {
  const { t } = useTranslation('dataTransfer');
  const name = truncateText(formatFullName(row.patient).trim());
  return (
    <Card gap="small">
      <Row align="flex-start">
        <Column fill>
          <Typography variant="bodyStrong">
            {name || t('rows.unnamed')}
          </Typography>
        </Column>
        <Badge
          label={t('rows.line', { lineNumber: row.lineNumber })}
          tone={TONES[row.status]}
        />
      </Row>
      {row.status === 'ready' && <PatientFacts patient={row.patient} />}
      {row.status === 'duplicate' && <DuplicateReason row={row} />}
      {row.status === 'invalid' &&
        row.errors.map(error => <CellErrorText key={error.field} {...error} />)}
    </Card>
  );
});
