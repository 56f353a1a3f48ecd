import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Typography } from '../Typography';

export function WebinarDate({ startsAt }: { startsAt: string }): ReactElement {
  const { t } = useTranslation('discover');
  const { formatDateAs, formatTime } = useFormatters();
  return (
    <Row gap="small">
      <Icon glyph={CalendarClock} color="info" size={18} />
      <Typography variant="label" color="info">
        {t('webinar.startsAt', {
          date: formatDateAs(startsAt, 'EEEE d MMMM yyyy'),
          time: formatTime(startsAt),
        })}
      </Typography>
    </Row>
  );
}
