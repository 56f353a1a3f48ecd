import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findProfile } from '../../database/repositories/profiles';
import { getTimePart } from '../../domain/dates';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import type { RootNavigation } from '../../navigation/types';
import { Avatar } from '../Avatar';
import { IconButton } from '../IconButton';
import { ScreenHeader } from '../ScreenHeader';

const EVENING_GREETING_TIME = '18:00';

interface TodayHeaderProps {
  dueReminderCount: number;
  children: ReactNode;
}

export function TodayHeader({
  dueReminderCount,
  children,
}: TodayHeaderProps): ReactElement {
  const { t } = useTranslation(['round', 'reminders']);
  const navigation = useNavigation<RootNavigation>();
  const nurse = useQuery(findProfile).data ?? { firstName: '', lastName: '' };
  const isEvening = getTimePart(useNow()) >= EVENING_GREETING_TIME;
  return (
    <ScreenHeader
      title={t(isEvening ? 'greeting.evening' : 'greeting.morning', {
        name: nurse.firstName,
      })}
      leading={<Avatar person={nurse} />}
      trailing={
        <IconButton
          glyph={Bell}
          label={t('reminders:title')}
          badgeCount={dueReminderCount}
          onPress={() => navigation.navigate('Reminders')}
        />
      }
    >
      {children}
    </ScreenHeader>
  );
}
