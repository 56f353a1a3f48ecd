import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import type { Prescription } from '../../api/schema';
import type { RootNavigation } from '../../navigation/types';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PrescriptionProgress } from './PrescriptionProgress';

interface PrescriptionCardProps {
  prescription: Prescription;
  getActLabel: (actCode: string) => string;
}

export function PrescriptionCard({
  prescription,
  getActLabel,
}: PrescriptionCardProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { id: prescriptionId, acts, treatments, prescriberName } = prescription;
  const careNames =
    acts.length > 0
      ? acts.map(act => getActLabel(act.actCode))
      : treatments.map(({ drug }) => drug);
  return (
    <Card
      onPress={() =>
        navigation.navigate('PrescriptionDetail', { prescriptionId })
      }
    >
      <ListRow
        title={[...new Set(careNames)].join(' · ')}
        subtitle={prescriberName ?? undefined}
        trailing={<Icon glyph={ChevronRight} color="secondaryText" />}
      />
      <PrescriptionProgress prescription={prescription} />
    </Card>
  );
}
