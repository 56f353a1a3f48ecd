import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  cancelWebinarReminder,
  setWebinarReminder,
} from '../../actions/discover/webinarReminders';
import { findRecord } from '../../database/readRecords';
import {
  getWebinarReminderId,
  getWebinarStartTime,
} from '../../domain/content/webinars';
import type { Webinar } from '../../domain/content/webinars';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { WebinarDate } from './WebinarDate';

function ReminderControl({ webinar }: { webinar: Webinar }): ReactElement {
  const { t } = useTranslation('discover');
  const { runAction } = useRuntime();
  const { formatTime } = useFormatters();
  const reminder = useQuery(
    findRecord<'reminder'>,
    'reminder',
    getWebinarReminderId(webinar),
  ).data;
  const setReminder = useTask(() => runAction(setWebinarReminder, webinar));
  const cancelReminder = useTask(() =>
    runAction(cancelWebinarReminder, webinar),
  );

  if (!reminder || reminder.done) {
    return (
      <Button
        label={t('webinar.remindMe')}
        glyph={Bell}
        variant="secondary"
        isCompact
        onPress={setReminder.run}
      />
    );
  }
  return (
    <>
      <Notice
        tone="success"
        message={t('webinar.reminderSet', { time: formatTime(reminder.dueAt) })}
      />
      <Button
        label={t('webinar.cancelReminder')}
        glyph={BellOff}
        variant="text"
        isCompact
        onPress={cancelReminder.run}
      />
    </>
  );
}

/** The date of a webinar and, until it starts, its reminder. */
export function WebinarSession({
  webinar,
}: {
  webinar: Webinar;
}): ReactElement {
  const { t } = useTranslation('discover');
  const isUpcoming = useNow() < getWebinarStartTime(webinar);
  return (
    <Card>
      <WebinarDate startsAt={webinar.startsAt} />
      {isUpcoming ? (
        <ReminderControl webinar={webinar} />
      ) : (
        <Typography variant="secondary">{t('webinar.past')}</Typography>
      )}
    </Card>
  );
}
