import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setPatientCoordinates } from '../../actions/tour/tourSettings';
import type { TourVisit } from '../../domain/tour/Tour';
import { useRuntime } from '../../hooks/useRuntime';
import { formatFullName } from '../../utils/names';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { PositionSheet } from './PositionSheet';

interface PatientPositionRowProps {
  patient: TourVisit['patient'];
  title: string;
  subtitle?: string;
}

export function PatientPositionRow({
  patient,
  title,
  subtitle,
}: PatientPositionRowProps): ReactElement {
  const { t } = useTranslation('tour');
  const { runAction } = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          patient.coordinates ? (
            <IconCircle glyph={MapPin} />
          ) : (
            <IconCircle glyph={MapPinOff} tone="advisory" />
          )
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PositionSheet
          title={formatFullName(patient)}
          message={t('position.patientMessage')}
          coordinates={patient.coordinates}
          onSave={coordinates =>
            runAction(setPatientCoordinates, patient.id, coordinates)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
