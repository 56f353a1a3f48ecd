import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Treatment } from '../../api/schema';
import { MenuSection } from '../MenuSection';
import { TreatmentRow } from './TreatmentRow';

export function TreatmentList({
  treatments,
}: {
  treatments: Treatment[];
}): ReactElement | null {
  const { t } = useTranslation('prescriptions');
  if (treatments.length === 0) {
    return null;
  }
  return (
    <MenuSection title={t('sections.treatments')}>
      {treatments.map(treatment => (
        <TreatmentRow key={treatment.id} treatment={treatment} />
      ))}
    </MenuSection>
  );
}
