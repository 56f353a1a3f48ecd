import { registerPhoneApp } from './src/registerPhoneApp';
import { createPhoneServices } from './src/services/phone/createPhoneServices';

registerPhoneApp(({ serverUrl }) => createPhoneServices(serverUrl));
