// The entry point of debug builds: the phone's own services, with a fake card reader and fake dictation.
import { TurboModuleRegistry } from 'react-native';
import { registerPhoneApp } from '../src/registerPhoneApp';
import { createPhoneServices } from '../src/services/phone/createPhoneServices';
import { createFakeSpeechToText } from './fakes/createFakeSpeechToText';
import { FakeCardReader } from './fakes/FakeCardReader';
import { createFakeDevice } from './fakes/fakeDeviceState';

const SERVER_PORT = 8080;

/** `npm run dev` runs the server on the host that serves the bundle. */
function getDevelopmentServerUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = /^https?:\/\/([^:/]+)/.exec(scriptURL)?.[1];
  if (host === undefined) {
    throw new Error(
      `the bundle at ${scriptURL} is not served by Metro; run npm run dev`,
    );
  }
  return `http://${host}:${SERVER_PORT}`;
}

registerPhoneApp(({ serverUrl }) => {
  const services = createPhoneServices(serverUrl || getDevelopmentServerUrl());
  const device = createFakeDevice();
  // Lets the debugger's console call fakeDevice.setState({ readerState: 'faulty' }).
  global.fakeDevice = device;
  return {
    ...services,
    cardReader: new FakeCardReader(device, services.keyValueStorage),
    speechToText: createFakeSpeechToText(device),
  };
});
