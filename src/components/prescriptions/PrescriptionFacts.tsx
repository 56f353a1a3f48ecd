import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Prescription } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { DetailSection } from '../DetailSection';

const MENTIONS = [
  'requiresDailyCare',
  'requiresNightCare',
  'hasPriorAgreement',
] as const;

export function PrescriptionFacts({
  prescription,
}: {
  prescription: Prescription;
}): ReactElement {
  const { t } = useTranslation(['prescriptions', 'common']);
  const { formatDate } = useFormatters();
  const { exemption, careLocation } = prescription;
  const mentions = MENTIONS.filter(field => prescription[field]).map(field =>
    t(`fields.${field}`),
  );
  return (
    <DetailSection
      title={t('detail.facts')}
      details={[
        [t('sections.prescriber'), prescription.prescriberName],
        [t('fields.prescriberId'), prescription.prescriberId],
        [t('fields.issuedOn'), formatDate(prescription.issuedOn)],
        [t('fields.careLocation'), t(`common:careLocations.${careLocation}`)],
        [t('fields.exemption'), exemption && t(`exemptions.${exemption}`)],
        [t('sections.mentions'), mentions.join('\n') || null],
      ]}
    />
  );
}
