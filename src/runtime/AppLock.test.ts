import { createFakeClock, setFakeTime } from '../../dev/fakes/createFakeClock';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import {
  createFakeDevice,
  subscribeToField,
} from '../../dev/fakes/fakeDeviceState';
import { loadAppLock } from './AppLock';

let device;
let services;
let appLock;
let stopWatching;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  setFakeTime(device, '2027-01-08T09:00');
  services = {
    clock: createFakeClock(device),
    keyValueStorage: createMemoryStorage(),
    appLifecycle: {
      subscribe: listener =>
        subscribeToField(device, 'isInForeground', listener),
    },
  };
  appLock = await loadAppLock(services);
  await appLock.unlock();
  stopWatching = appLock.watchInactivity();
});

afterEach(() => stopWatching());

const isLocked = lock => lock.store.getState().isLocked;

test('stays unlocked for 59 minutes', () => {
  jest.advanceTimersByTime(59 * 60_000);

  expect(isLocked(appLock)).toBe(false);
});

test('locks after one hour by default', () => {
  jest.advanceTimersByTime(60 * 60_000);

  expect(isLocked(appLock)).toBe(true);
});

test('counts the time during which the app was closed', async () => {
  stopWatching();
  setFakeTime(device, '2027-01-08T10:00');

  expect(isLocked(await loadAppLock(services))).toBe(true);
});

test('stays locked after a touch and a restart', async () => {
  setFakeTime(device, '2027-01-08T10:00');
  appLock.recordActivity();
  device.setState({ isInForeground: false });

  expect(isLocked(await loadAppLock(services))).toBe(true);
});

test('locks when the clock is set back', () => {
  setFakeTime(device, '2027-01-08T08:00');

  expect(isLocked(appLock)).toBe(true);
});

test('keeps the chosen timeout after a restart', async () => {
  await appLock.setTimeoutMinutes(240);
  setFakeTime(device, '2027-01-08T12:00');

  expect(isLocked(await loadAppLock(services))).toBe(false);
});
