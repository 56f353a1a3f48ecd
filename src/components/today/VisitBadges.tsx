import ClockAlert from 'lucide-react-native/icons/clock-alert';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoundEntry } from '../../database/repositories/round';
import { Badge } from '../Badge';
import { Row } from '../Layout';

interface VisitBadgesProps {
  entry: RoundEntry;
  isLate: boolean;
}

export function VisitBadges({
  entry,
  isLate,
}: VisitBadgesProps): ReactElement | null {
  const { t } = useTranslation(['round', 'visit', 'common']);
  const isInProgress = entry.visit.status === 'done';
  const isAtPractice = entry.visit.careLocation === 'practice';
  const hasTreatment = entry.dueTreatments.length > 0;
  const hasAllergies = entry.patient.allergies !== null;

  if (!(
    isLate ||
    isInProgress ||
    isAtPractice ||
    hasTreatment ||
    hasAllergies
  )) {
    return null;
  }
  return (
    <Row gap="small" wrap>
      {isLate && (
        <Badge label={t('card.late')} tone="advisory" glyph={ClockAlert} />
      )}
      {isInProgress && (
        <Badge label={t('card.inProgress')} glyph={PencilLine} />
      )}
      {hasTreatment && (
        <Badge label={t('card.treatment')} tone="info" glyph={Pill} />
      )}
      {hasAllergies && (
        <Badge
          label={t('visit:allergies')}
          tone="blocking"
          glyph={OctagonAlert}
        />
      )}
      {isAtPractice && <Badge label={t('common:careLocations.practice')} />}
    </Row>
  );
}
