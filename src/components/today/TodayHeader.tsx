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
import { HeaderFrame, MAX_HEADER_FONT_SCALE } from '../HeaderFrame';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

const EVENING_GREETING_TIME = '18:00';

interface TodayHeaderProps {
  dueReminderCount: number;
  children: ReactNode;
}

export function TodayHeader({
  dueReminderCount,
  children,
}: TodayHeaderProps): ReactElement {
  const { t } = useTranslation(['round', 'reminders', 'sync']);
  const navigation = useNavigation<RootNavigation>();
  const nurse = useQuery(findProfile).data ?? { firstName: '', lastName: '' };
  const isEvening = getTimePart(useNow()) >= EVENING_GREETING_TIME;
  return (
    <HeaderFrame>
      <Row>
        <Avatar person={nurse} />
        <Column fill>
          <Touchable
            accessibilityHint={t('sync:screenTitle')}
            onPress={() => navigation.navigate('SyncStatus')}
          >
            <Typography
              variant="screenTitle"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {t(isEvening ? 'greeting.evening' : 'greeting.morning', {
                name: nurse.firstName,
              })}
            </Typography>
            <SyncStatusLine />
          </Touchable>
        </Column>
        <IconButton
          glyph={Bell}
          label={t('reminders:title')}
          badgeCount={dueReminderCount}
          onPress={() => navigation.navigate('Reminders')}
        />
      </Row>
      {children}
    </HeaderFrame>
  );
}
