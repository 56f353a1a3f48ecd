import type {
  NotificationPermission,
  Notifications,
} from '../../src/services/Notifications';
import { subscribeToField } from './fakeDeviceState';
import type { FakeDevice } from './fakeDeviceState';

/** Records whatever the app schedules, even without permission, so that tests can see it. */
export function createFakeNotifications(device: FakeDevice): Notifications {
  async function getPermission(): Promise<NotificationPermission> {
    return device.getState().deniedPermissions.includes('notifications')
      ? 'denied'
      : 'granted';
  }

  return {
    getPermission,
    requestPermission: getPermission,
    replaceSchedule: async scheduledNotifications =>
      device.setState({ scheduledNotifications }),
    subscribeToPresses: listener =>
      subscribeToField(
        device,
        'pressedNotification',
        data => data && listener(data),
      ),
  };
}
