import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { lightColors } from '../../theme/colors';
import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../Notifications';
import { createTaskQueue } from './createTaskQueue';
import { keyValueStorage } from './keyValueStorage';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';
/** Notifee throws on a time that has passed when it checks it. */
const MIN_LEAD_TIME_MS = 1000;

const enqueueTask = createTaskQueue();

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  return (await keyValueStorage.getItem(PERMISSION_REQUESTED_KEY)) === null
    ? 'undetermined'
    : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await keyValueStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return getPermission();
}

async function scheduleNotification({
  fireAt,
  ...content
}: ScheduledNotification): Promise<void> {
  await notifee.createTriggerNotification(
    {
      ...content,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: lightColors.primary,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(fireAt.getTime(), Date.now() + MIN_LEAD_TIME_MS),
      // An inexact alarm needs no permission, and this kind fires during Doze.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceSchedule(
  schedule: ScheduledNotification[],
  channelName: string,
): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const pendingIds = await notifee.getTriggerNotificationIds();
  const obsoleteIds = pendingIds.filter(
    id => !schedule.some(notification => notification.id === id),
  );
  await Promise.all(
    obsoleteIds.map(id => notifee.cancelTriggerNotification(id)),
  );
  await Promise.all(schedule.map(scheduleNotification));
}

export const notifications: Notifications = {
  getPermission,
  requestPermission,
  replaceSchedule: (schedule, channelName) =>
    enqueueTask(() => replaceSchedule(schedule, channelName)),
  subscribeToPresses,
};
