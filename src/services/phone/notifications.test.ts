import notifee from '@notifee/react-native';
import { registerNotificationHandlers } from './notificationPresses';
import { notifications } from './notifications';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('./keyValueStorage', () => ({
  keyValueStorage:
    require('../../../dev/fakes/createMemoryStorage').createMemoryStorage(),
}));
jest.mock('@notifee/react-native', () => {
  const validateTrigger =
    require('@notifee/react-native/dist/validators/validateTrigger').default;
  const pendingIds = new Set();
  return {
    ...require('@notifee/react-native/dist/types/Notification'),
    ...require('@notifee/react-native/dist/types/NotificationAndroid'),
    ...require('@notifee/react-native/dist/types/Trigger'),
    __esModule: true,
    default: {
      createChannel: async () => {},
      getNotificationSettings: async () => ({ authorizationStatus: 0 }),
      requestPermission: async () => {},
      getTriggerNotificationIds: async () => [...pendingIds],
      cancelTriggerNotification: async id => pendingIds.delete(id),
      async createTriggerNotification({ id }, trigger) {
        validateTrigger(trigger);
        pendingIds.add(id);
      },
      getInitialNotification: async () => null,
      onForegroundEvent: jest.fn(),
      onBackgroundEvent: jest.fn(),
    },
  };
});
jest.useFakeTimers({ now: new Date('2027-01-08T09:00') });

function buildNotification(id: string, time = '10:00') {
  return {
    id,
    title: 'Rappel',
    body: '',
    data: {},
    fireAt: new Date(`2027-01-08T${time}`),
  };
}

test('keeps only the last of two overlapping schedules', async () => {
  await Promise.all([
    notifications.replaceSchedule([buildNotification('first')], 'Rappels'),
    notifications.replaceSchedule([buildNotification('second')], 'Rappels'),
  ]);

  expect(await notifee.getTriggerNotificationIds()).toEqual(['second']);
});

test('schedules a notification whose time has just passed', async () => {
  await notifications.replaceSchedule(
    [buildNotification('due', '09:00')],
    'Rappels',
  );

  expect(await notifee.getTriggerNotificationIds()).toEqual(['due']);
});

test('reports a denial only after the permission was requested', async () => {
  expect(await notifications.getPermission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
});

test('delivers a press that arrived before the screens subscribed', async () => {
  registerNotificationHandlers();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({
    type: 1,
    detail: { notification: { data: { visitId: '7' } } },
  });

  const data = await new Promise(notifications.subscribeToPresses);

  expect(data).toEqual({ visitId: '7' });
});
