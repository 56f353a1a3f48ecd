import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Treatment } from '../../api/schema';
import { useFormatters } from '../../hooks/useFormatters';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

interface TreatmentRowProps {
  treatment: Treatment;
  onPress?: () => void;
}

export function TreatmentRow({
  treatment,
  onPress,
}: TreatmentRowProps): ReactElement {
  const { t } = useTranslation('prescriptions');
  const { formatDate } = useFormatters();
  const { drug, dose, schedule, times, endOn } = treatment;
  const dosage = [dose, schedule, times.join(', ')].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={drug}
      subtitle={`${dosage}\n${t('treatment.until', { date: formatDate(endOn) })}`}
      leading={<IconCircle glyph={Pill} tone="info" />}
      onPress={onPress}
    />
  );
}
