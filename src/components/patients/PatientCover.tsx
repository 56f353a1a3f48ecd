import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Patient } from '../../api/schema';
import { formatSsn } from '../../domain/identifiers/formatSsn';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailSection } from '../DetailSection';

export function PatientCover({ patient }: { patient: Patient }): ReactElement {
  const { t } = useTranslation('patients');
  const { formatDate } = useFormatters();
  const { birthRank, coverStartOn, coverEndOn, lastBsiOn } = patient;
  return (
    <DetailSection
      title={t('sections.cover')}
      details={[
        [t('detail.ssn'), formatSsn(patient.ssn)],
        [t('fields.insuredName'), patient.insuredName],
        [t('fields.birthRank'), birthRank > 1 ? String(birthRank) : null],
        [t('fields.fundCode'), patient.fundCode],
        [t('fields.fundScheme'), t(`fundSchemes.${patient.fundScheme}`)],
        [t('fields.complementaryId'), patient.complementaryId],
        [t('fields.memberNo'), patient.memberNo],
        [t('fields.coverStartOn'), coverStartOn && formatDate(coverStartOn)],
        [t('fields.coverEndOn'), coverEndOn && formatDate(coverEndOn)],
        [t('fields.lastBsiOn'), lastBsiOn && formatDate(lastBsiOn)],
      ]}
    />
  );
}
