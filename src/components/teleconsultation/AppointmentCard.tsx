import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TeleconsultationEntry } from '../../database/repositories/teleconsultations';
import { getCareTime } from '../../domain/scoring/performedTime';
import { isVisitOpen } from '../../domain/visits/visitState';
import { useActCatalogue } from '../../hooks/useActCatalogue';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeFirstLetter } from '../../utils/capitalizeFirstLetter';
import { BottomSheet } from '../BottomSheet';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';
import { formatActSummary } from '../visits/formatActSummary';
import { MoveVisitForm } from '../visits/MoveVisitForm';
import { AppointmentSheet } from './AppointmentSheet';

export function AppointmentCard({
  entry,
}: {
  entry: TeleconsultationEntry;
}): ReactElement {
  const { t } = useTranslation(['teleconsultation', 'visit']);
  const { formatLongDate, formatTime } = useFormatters();
  const { getActLabel } = useActCatalogue();
  const [openSheet, setOpenSheet] = useState<'appointment' | 'move' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const { visit, doctorName, videoUrl } = entry;
  const time = getCareTime(visit);
  return (
    <Card>
      <ListRow
        title={doctorName}
        subtitle={videoUrl?.split('/')[2] ?? t('detail.noLink')}
        leading={<IconCircle glyph={Stethoscope} />}
        onPress={() => setOpenSheet('appointment')}
      />
      <Divider />
      <ListRow
        title={`${capitalizeFirstLetter(formatLongDate(time))} · ${formatTime(time)}`}
        subtitle={formatActSummary(visit, getActLabel)}
        leading={<IconCircle glyph={CalendarClock} />}
        onPress={isVisitOpen(visit) ? () => setOpenSheet('move') : undefined}
      />
      {openSheet === 'appointment' && (
        <AppointmentSheet teleconsultation={entry} onClose={closeSheet} />
      )}
      {openSheet === 'move' && (
        <BottomSheet title={t('visit:move.title')} onClose={closeSheet}>
          <MoveVisitForm visit={visit} onDone={closeSheet} />
        </BottomSheet>
      )}
    </Card>
  );
}
