import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Identifies what a notification is about. Holds ids, never patient data. */
export type NotificationData = Record<string, string>;

export interface ScheduledNotification {
  /** Stable: scheduling the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  data: NotificationData;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Makes `notifications` the only pending ones. channelName is shown in Android's settings. */
  replaceSchedule(
    notifications: ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Reports presses, including the one that launched the app. */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
}
