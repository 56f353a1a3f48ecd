import { createFakeDevice } from '../../fakes/fakeDeviceState';
import type { FakeDevice } from '../../fakes/fakeDeviceState';

declare global {
  interface Window {
    fakeDevice?: FakeDevice;
  }
}

/** The fake phone's state lives in the top window, where the controls and browser tests reach it. */
export function getSharedDevice(): FakeDevice {
  window.parent.fakeDevice ??= createFakeDevice({
    languageCode: navigator.language.slice(0, 2),
  });
  return window.parent.fakeDevice;
}
