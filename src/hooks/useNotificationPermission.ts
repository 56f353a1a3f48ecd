import { useEffect, useState } from 'react';
import type { NotificationPermission } from '../services/Notifications';
import { useServices } from './useRuntime';

interface NotificationPermissionState {
  /** Null until the phone has answered. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications, clock } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(
    null,
  );

  useEffect(() => {
    function readPermission(): void {
      notifications
        .getPermission()
        .then(setPermission, () => setPermission(null));
    }
    readPermission();
    // No event reports a change. The clock ticks on return from the system's prompt or settings.
    return clock.subscribe(readPermission);
  }, [notifications, clock]);

  return {
    permission,
    requestPermission: async () =>
      setPermission(await notifications.requestPermission()),
  };
}
