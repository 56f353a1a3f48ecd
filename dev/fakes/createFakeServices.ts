import type { Documents } from '../../src/services/Documents';
import type { Services } from '../../src/services/Services';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeDocuments } from './createFakeDocuments';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePhotoStorage } from './createFakePhotoStorage';
import type { FakePhotoStorage } from './createFakePhotoStorage';
import { createFakeSpeechToText } from './createFakeSpeechToText';
import { createFakeTransport } from './createFakeTransport';
import type { FakeTransport } from './createFakeTransport';
import { FakeCardReader } from './FakeCardReader';
import { subscribeToField } from './fakeDeviceState';
import type { FakeDevice } from './fakeDeviceState';

/** What differs between a fake phone in Node and one in the browser. */
export interface FakeHost extends Pick<
  Services,
  'databaseStorage' | 'keyValueStorage' | 'secureStorage'
> {
  serverUrl: string;
  readFont: Documents['readFont'];
}

export interface FakeServices extends Services {
  photoStorage: FakePhotoStorage;
  transport: FakeTransport;
}

export function createFakeServices(
  device: FakeDevice,
  { serverUrl, readFont, ...storages }: FakeHost,
): FakeServices {
  async function openUrl(url: string): Promise<void> {
    device.setState(state => ({ openedUrls: [...state.openedUrls, url] }));
  }

  return {
    ...storages,
    appLifecycle: {
      subscribe: listener =>
        subscribeToField(device, 'isInForeground', listener),
    },
    camera: createFakeCamera(device),
    cardReader: new FakeCardReader(device, storages.keyValueStorage),
    clock: createFakeClock(device),
    deviceAuthenticator: {
      authenticateUser: async () => device.getState().authenticationResult,
    },
    deviceInfo: {
      getDeviceName: () => 'Pixel 9',
      getLanguageCodes: () => [device.getState().languageCode],
    },
    documents: createFakeDocuments(device, readFont),
    geolocation: {
      async getPosition() {
        const { deniedPermissions, coordinates } = device.getState();
        return deniedPermissions.includes('location')
          ? { outcome: 'permission_denied' }
          : { outcome: 'located', coordinates };
      },
    },
    linkOpener: {
      openUrl,
      openDirections: ({ address }) =>
        openUrl(`geo:0,0?q=${encodeURIComponent(address)}`),
      openAppSettings: () => openUrl('app-settings:'),
    },
    network: {
      isOnline: () => device.getState().isOnline,
      subscribe: listener => subscribeToField(device, 'isOnline', listener),
    },
    notifications: createFakeNotifications(device),
    photoStorage: createFakePhotoStorage(device),
    speechToText: createFakeSpeechToText(device),
    transport: createFakeTransport(device, serverUrl),
  };
}
