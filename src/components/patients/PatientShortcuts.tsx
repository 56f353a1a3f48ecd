import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findNextVisit } from '../../database/repositories/patientVisits';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

export function PatientShortcuts({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const { t } = useTranslation('patients');
  const { formatLongDate, formatTime } = useFormatters();
  const navigation = useNavigation<RootNavigation>();
  const { data: nextVisit } = useQuery(findNextVisit, patientId, useToday());
  return (
    <Card gap="small">
      {nextVisit && (
        <>
          <ListRow
            title={t('detail.nextVisit')}
            subtitle={t('detail.dateAtTime', {
              date: capitalizeFirstLetter(formatLongDate(nextVisit.plannedAt)),
              time: formatTime(nextVisit.plannedAt),
            })}
            leading={<IconCircle glyph={CalendarClock} tone="info" />}
            onPress={() =>
              navigation.navigate('Visit', { visitId: nextVisit.id })
            }
          />
          <Divider />
        </>
      )}
      <ListRow
        title={t('detail.addVisit')}
        leading={<IconCircle glyph={CalendarPlus} />}
        onPress={() => navigation.navigate('AddVisit', { patientId })}
      />
      <Divider />
      <ListRow
        title={t('detail.quickBill')}
        leading={<IconCircle glyph={ReceiptEuro} tone="success" />}
        onPress={() => navigation.navigate('QuickBill', { patientId })}
      />
    </Card>
  );
}
