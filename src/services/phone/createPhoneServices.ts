import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { Services } from '../Services';
import { appLifecycle } from './appLifecycle';
import { camera } from './camera';
import { BleCardReader } from './cardReader/BleCardReader';
import { clock } from './clock';
import { createSecureStorage } from './createSecureStorage';
import { createSpeechToText } from './createSpeechToText';
import { createTransport } from './createTransport';
import { databaseStorage } from './databaseStorage';
import { deviceAuthenticator } from './deviceAuthenticator';
import { deviceInfo } from './deviceInfo';
import { documents } from './documents';
import { geolocation } from './geolocation';
import { keychain } from './keychain';
import { keyValueStorage } from './keyValueStorage';
import { linkOpener } from './linkOpener';
import { network } from './network';
import { notifications } from './notifications';
import { hasPermission, requestPermission } from './permissions';
import { photoStorage } from './photoStorage';

export function createPhoneServices(serverUrl: string): Services {
  return {
    appLifecycle,
    camera,
    cardReader: new BleCardReader({
      createManager: () => new BleManager(),
      hasPermission: () => hasPermission('bluetooth'),
      requestPermission: () => requestPermission('bluetooth'),
      storage: keyValueStorage,
    }),
    clock,
    databaseStorage,
    deviceAuthenticator,
    deviceInfo,
    documents,
    geolocation,
    keyValueStorage,
    linkOpener,
    network,
    notifications,
    photoStorage,
    secureStorage: createSecureStorage(keychain, keyValueStorage),
    speechToText: createSpeechToText({
      voice: Voice,
      finalEvent: Platform.OS === 'ios' ? 'onSpeechEnd' : 'onSpeechResults',
      requestPermission: () => requestPermission('dictation'),
    }),
    transport: createTransport(serverUrl.replace(/\/$/, '')),
  };
}
