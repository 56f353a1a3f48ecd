import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tour } from '../../domain/tour/Tour';
import { formatFullName } from '../../utils/names';
import { MenuSection } from '../MenuSection';
import { HomeBaseCard } from './HomeBaseCard';
import { PatientPositionRow } from './PatientPositionRow';

/** Offers to set each position that the tours lack. */
export function MissingPositions({ tours }: { tours: Tour[] }): ReactElement {
  const { t } = useTranslation('tour');
  const patientsById = new Map(
    tours
      .flatMap(tour => tour.stops)
      .flatMap(stop => stop.visits)
      .filter(visit => visit.coordinates === null && !visit.isAtPractice)
      .map(({ patient }) => [patient.id, patient]),
  );
  return (
    <>
      {tours.some(tour => tour.homeBase === null) && (
        <HomeBaseCard homeBase={null} />
      )}
      {patientsById.size > 0 && (
        <MenuSection
          title={t('position.missing', { count: patientsById.size })}
        >
          {[...patientsById.values()].map(patient => (
            <PatientPositionRow
              key={patient.id}
              patient={patient}
              title={formatFullName(patient)}
              subtitle={t('position.keepsTime')}
            />
          ))}
        </MenuSection>
      )}
    </>
  );
}
