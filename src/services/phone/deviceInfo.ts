import { Platform } from 'react-native';
import { getLocales } from 'react-native-localize';
import type { DeviceInfo } from '../DeviceInfo';

export const deviceInfo: DeviceInfo = {
  getDeviceName() {
    if (Platform.OS === 'android') {
      return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
    }
    // iOS gives the name that the owner chose only to apps with a special entitlement.
    return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
  },
  getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
};
