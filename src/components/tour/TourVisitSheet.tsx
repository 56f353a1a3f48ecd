import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setVisitPinned } from '../../actions/tour/tourSettings';
import { getRoundEntry } from '../../database/repositories/round';
import { formatCoordinates } from '../../domain/tour/coordinatesFormSchema';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useQuery } from '../../hooks/useQuery';
import { formatFullName } from '../../utils/names';
import { BottomSheet } from '../BottomSheet';
import { Divider } from '../Divider';
import { ToggleField } from '../form/ToggleField';
import { PatientPositionRow } from './PatientPositionRow';

export function TourVisitSheet({
  visitId,
  onClose,
}: {
  visitId: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation('tour');
  const { formatTime } = useFormatters();
  const setPinned = useEntryAction(setVisitPinned);
  const entry = useQuery(getRoundEntry, visitId).data;
  if (entry === undefined) {
    return null;
  }
  const { visit, patient } = entry;
  return (
    <BottomSheet title={formatFullName(patient)} onClose={onClose}>
      <ToggleField
        label={t('visit.pin', { time: formatTime(visit.plannedAt) })}
        hint={t('visit.pinHint')}
        value={visit.isPinned}
        onChange={isPinned => setPinned(visitId, isPinned)}
      />
      <Divider />
      <PatientPositionRow
        patient={patient}
        title={t('position.title')}
        subtitle={
          patient.coordinates
            ? formatCoordinates(patient.coordinates)
            : t('visit.fixedBy.unknown_position')
        }
      />
    </BottomSheet>
  );
}
