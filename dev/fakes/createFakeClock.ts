import { toInstant } from '../../src/domain/dates';
import type { LocalDateTime } from '../../src/domain/dates';
import type { Clock } from '../../src/services/Clock';
import { subscribeToField } from './fakeDeviceState';
import type { FakeDevice } from './fakeDeviceState';

const TICK_INTERVAL_MS = 60_000;

/** Sets the fake phone's clock, which keeps running from there. */
export function setFakeTime(device: FakeDevice, dateTime: LocalDateTime): void {
  device.setState({
    clockOffsetMs: toInstant(dateTime).getTime() - Date.now(),
  });
}

export function createFakeClock(device: FakeDevice): Clock {
  return {
    getNow: () => new Date(Date.now() + device.getState().clockOffsetMs),
    subscribe(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      const unsubscribe = subscribeToField(device, 'clockOffsetMs', () =>
        listener(),
      );
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
