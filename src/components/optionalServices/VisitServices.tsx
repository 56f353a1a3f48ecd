import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { findActiveTeleconsultation } from '../../database/repositories/teleconsultations';
import { useActiveServices } from '../../hooks/useActiveServices';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { PatientPositionRow } from '../tour/PatientPositionRow';

/** What the active services add to a visit: its teleconsultation, and a position to record at the door. */
export function VisitServices({
  entry: { visit, patient },
}: {
  entry: RoundEntry;
}): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'tour']);
  const navigation = useNavigation<RootNavigation>();
  const teleconsultation = useQuery(findActiveTeleconsultation, visit.id).data;
  const needsPosition =
    useActiveServices().includes('tour_optimizer') &&
    visit.careLocation === 'home' &&
    patient.coordinates === null &&
    patient.deletedAt === null;
  return (
    <>
      {teleconsultation && (
        <Card>
          <ListRow
            title={t('title')}
            subtitle={teleconsultation.doctorName}
            leading={<IconCircle glyph={Video} tone="info" />}
            onPress={() =>
              navigation.navigate(
                'Teleconsultation',
                { teleconsultationId: teleconsultation.id },
                { pop: true },
              )
            }
          />
        </Card>
      )}
      {needsPosition && (
        <Card>
          <PatientPositionRow
            patient={patient}
            title={t('tour:position.prompt')}
            subtitle={t('tour:position.promptHint')}
          />
        </Card>
      )}
    </>
  );
}
