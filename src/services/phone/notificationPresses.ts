import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData } from '../Notifications';
import type { Unsubscribe } from '../Unsubscribe';

type PressListener = (data: NotificationData) => void;

const listeners = new Set<PressListener>();
/** A press that launches the app arrives before any screen listens. */
let pendingNotification: Notification | undefined;

function deliverPress(notification: Notification | undefined): void {
  pendingNotification = listeners.size === 0 ? notification : undefined;
  if (notification !== undefined) {
    listeners.forEach(listener =>
      listener((notification.data ?? {}) as NotificationData),
    );
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    deliverPress(detail.notification);
  }
}

/** Notifee requires its background handler to be set while the bundle loads. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

async function deliverLaunchPress(): Promise<void> {
  // iOS reports the launching press as a foreground event only.
  const initial =
    Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  deliverPress(pendingNotification ?? initial?.notification);
}

export function subscribeToPresses(listener: PressListener): Unsubscribe {
  listeners.add(listener);
  deliverLaunchPress();
  return () => listeners.delete(listener);
}
