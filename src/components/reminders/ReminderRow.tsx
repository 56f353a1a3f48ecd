import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileClock from 'lucide-react-native/icons/file-clock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Presentation from 'lucide-react-native/icons/presentation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Video from 'lucide-react-native/icons/video';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  completeReminder,
  reopenReminder,
} from '../../actions/reminders/completeReminder';
import type { Reminder, ReminderKind } from '../../api/schema';
import type { ReminderEntry } from '../../database/repositories/reminders';
import {
  getEndingLastCareOn,
  getLateVisitPlannedAt,
  getTeleconsultationPlannedAt,
} from '../../domain/reminders/automaticReminders';
import { useEntryAction } from '../../hooks/useEntryAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import type { RootNavigation } from '../../navigation/types';
import type { Tone } from '../../theme/colors';
import type { Glyph } from '../Icon';
import { IconButton } from '../IconButton';
import { IconCircle } from '../IconCircle';
import { Column, Row } from '../Layout';
import { ListRow } from '../ListRow';
import { memoByValue } from '../memoByValue';
import { Touchable } from '../Touchable';
import { openReminderSubject } from './openReminderSubject';

const KIND_STYLES: Record<ReminderKind, { glyph: Glyph; tone: Tone }> = {
  manual: { glyph: Bell, tone: 'primary' },
  late_visit: { glyph: ClockAlert, tone: 'advisory' },
  prescription_ending: { glyph: FileClock, tone: 'info' },
  invoice_rejected: { glyph: OctagonAlert, tone: 'blocking' },
  webinar: { glyph: Presentation, tone: 'primary' },
  teleconsultation: { glyph: Video, tone: 'primary' },
};

function useReminderTitle(reminder: Reminder): string {
  const { t } = useTranslation('reminders');
  const { formatTime, formatDateAs } = useFormatters();
  switch (reminder.kind) {
    case 'late_visit':
      return t('kinds.late_visit', {
        time: formatTime(getLateVisitPlannedAt(reminder)),
      });
    case 'prescription_ending':
      return t('kinds.prescription_ending', {
        date: formatDateAs(getEndingLastCareOn(reminder), 'd MMM'),
      });
    case 'invoice_rejected':
      return t('kinds.invoice_rejected');
    case 'teleconsultation':
      return t('kinds.teleconsultation', {
        time: formatTime(getTeleconsultationPlannedAt(reminder)),
      });
    default:
      return reminder.text;
  }
}

function ReminderRowView({
  entry: { reminder, patientName },
}: {
  entry: ReminderEntry;
}): ReactElement {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation<RootNavigation>();
  const { formatTime, formatDateTime } = useFormatters();
  const title = useReminderTitle(reminder);
  const toggleDone = useEntryAction(
    reminder.done ? reopenReminder : completeReminder,
  );
  const formatDueAt = reminder.dueAt.startsWith(useToday())
    ? formatTime
    : formatDateTime;
  const details = [
    reminder.auto ? null : formatDueAt(reminder.dueAt),
    patientName,
  ];

  function openReminder(): void {
    if (reminder.kind === 'manual') {
      navigation.navigate('ReminderForm', { reminderId: reminder.id });
    } else {
      openReminderSubject(navigation, reminder.kind, reminder.subjectId);
    }
  }

  return (
    <Row gap="small">
      <Column fill>
        <Touchable onPress={openReminder}>
          <ListRow
            title={title}
            subtitle={details.filter(Boolean).join(' · ') || undefined}
            leading={<IconCircle {...KIND_STYLES[reminder.kind]} />}
          />
        </Touchable>
      </Column>
      <IconButton
        glyph={reminder.done ? Undo2 : Check}
        color="primary"
        label={t(reminder.done ? 'reopen' : 'complete', { title })}
        onPress={() => toggleDone(reminder)}
      />
    </Row>
  );
}

export const ReminderRow = memoByValue(ReminderRowView);
