import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { listUpcomingAlerts } from '../../database/repositories/reminders';
import { toInstant } from '../../domain/dates';
import type { Alert } from '../../domain/reminders/planAlerts';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import type { RootNavigation } from '../../navigation/types';
import type { ScheduledNotification } from '../../services/Notifications';
import { showErrorToast } from '../../utils/toasts';
import { openReminderSubject } from './openReminderSubject';

// A notification shows on the lock screen. It never holds a reminder's text, which may name a patient.
function createNotification(
  t: TFunction<'reminders'>,
  { id, kind, fireAt, reminderCount, subjectId }: Alert,
): ScheduledNotification {
  return {
    id,
    title: t(`notifications.${kind}`, { count: reminderCount }),
    body: t('notifications.body'),
    fireAt: toInstant(fireAt),
    data: subjectId === null ? { kind } : { kind, subjectId },
  };
}

/** Keeps the phone's pending notifications in step with the reminders, and opens what a pressed one is about. */
export function ReminderScheduler(): null {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation<RootNavigation>();
  const { notifications, clock } = useServices();
  const { permission } = useNotificationPermission();
  const alerts = useQuery(listUpcomingAlerts, useNow()).data;

  useEffect(() => {
    if (alerts === undefined || permission === null) {
      return;
    }
    // useNow does not advance in the background, where an alert may have fired since.
    const allowedAlerts = alerts.filter(
      alert =>
        permission === 'granted' && toInstant(alert.fireAt) > clock.getNow(),
    );
    notifications
      .replaceSchedule(
        allowedAlerts.map(alert => createNotification(t, alert)),
        t('title'),
      )
      .catch(() => showErrorToast(t('notifications.failed')));
  }, [alerts, permission, notifications, clock, t]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ kind, subjectId }) =>
        openReminderSubject(navigation, kind, subjectId ?? null),
      ),
    [navigation, notifications],
  );

  return null;
}
