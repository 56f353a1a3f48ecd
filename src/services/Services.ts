import type { ComponentType } from 'react';
import type { AppLifecycle } from './AppLifecycle';
import type { Camera } from './Camera';
import type { CardReader } from './CardReader';
import type { Clock } from './Clock';
import type { DatabaseStorage } from './DatabaseStorage';
import type { DeviceAuthenticator } from './DeviceAuthenticator';
import type { DeviceInfo } from './DeviceInfo';
import type { Documents } from './Documents';
import type { Geolocation } from './Geolocation';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { Network } from './Network';
import type { Notifications } from './Notifications';
import type { PhotoStorage } from './PhotoStorage';
import type { SpeechToText } from './SpeechToText';
import type { Transport } from './Transport';
import type {
  DateTimePickerProps,
  FormScrollViewProps,
  VideoPlayerProps,
} from './views';

/** Every capability that the app takes from the device. The entry point supplies them. */
export interface Services {
  appLifecycle: AppLifecycle;
  camera: Camera;
  cardReader: CardReader;
  clock: Clock;
  databaseStorage: DatabaseStorage;
  deviceAuthenticator: DeviceAuthenticator;
  deviceInfo: DeviceInfo;
  documents: Documents;
  geolocation: Geolocation;
  /** Not encrypted: holds no patient data and no secret. */
  keyValueStorage: KeyValueStorage;
  linkOpener: LinkOpener;
  network: Network;
  notifications: Notifications;
  photoStorage: PhotoStorage;
  /** The keychain. */
  secureStorage: KeyValueStorage;
  speechToText: SpeechToText;
  transport: Transport;
}

/** Components that are backed by native views. The entry point supplies them. */
export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  FormScrollView: ComponentType<FormScrollViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
