import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Coordinates } from '../../src/api/schema';
import type { CardHolder } from '../../src/services/CardReader';
import type { DeviceAuthenticationResult } from '../../src/services/DeviceAuthenticator';
import type { DocumentFile } from '../../src/services/Documents';
import type {
  NotificationData,
  ScheduledNotification,
} from '../../src/services/Notifications';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export const PERMISSIONS = [
  'bluetooth',
  'camera',
  'location',
  'microphone',
  'notifications',
] as const;
export const READER_STATES = [
  'card_inserted',
  'no_card',
  'absent',
  'faulty',
  'bluetooth_off',
] as const;

export const SAMPLE_CARD_HOLDER: CardHolder = {
  lastName: 'MARCHAND',
  firstName: 'Odette',
  birthDate: '1948-03-14',
  ssn: '248036912304549',
};

/** Everything about a fake phone that a test or the preview's controls can set or observe. */
export interface FakeDeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  /** Added to the real time. */
  clockOffsetMs: number;
  languageCode: string;
  deniedPermissions: (typeof PERMISSIONS)[number][];
  authenticationResult: DeviceAuthenticationResult;
  readerState: (typeof READER_STATES)[number];
  cardHolders: CardHolder[];
  /** An empty text is unrecognized speech. */
  dictatedText: string;
  coordinates: Coordinates;
  /** What the document picker returns. Null cancels. */
  fileToPick: DocumentFile | null;
  /** Setting it presses a notification. */
  pressedNotification: NotificationData | null;

  scheduledNotifications: ScheduledNotification[];
  openedUrls: string[];
  sharedFiles: DocumentFile[];
  sharedTexts: string[];
}

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(
  overrides: Partial<FakeDeviceState> = {},
): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    isOnline: true,
    isInForeground: true,
    clockOffsetMs: 0,
    languageCode: 'en',
    deniedPermissions: [],
    authenticationResult: 'authenticated',
    readerState: 'card_inserted',
    cardHolders: [SAMPLE_CARD_HOLDER],
    dictatedText: 'tension 13 8, pouls 72',
    coordinates: { latitude: 45.9897, longitude: 4.7189 },
    fileToPick: null,
    pressedNotification: null,
    scheduledNotifications: [],
    openedUrls: [],
    sharedFiles: [],
    sharedTexts: [],
    ...overrides,
  }));
}

export function subscribeToField<Field extends keyof FakeDeviceState>(
  device: FakeDevice,
  field: Field,
  listener: (value: FakeDeviceState[Field]) => void,
): Unsubscribe {
  return device.subscribe((state, previous) => {
    if (state[field] !== previous[field]) {
      listener(state[field]);
    }
  });
}
