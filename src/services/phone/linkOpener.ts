import { Linking, Platform } from 'react-native';
import type { LinkOpener } from '../LinkOpener';

export const linkOpener: LinkOpener = {
  openUrl: url => Linking.openURL(url),
  openDirections({ address, coordinates }) {
    const query = coordinates
      ? `${coordinates.latitude},${coordinates.longitude}`
      : encodeURIComponent(address);
    return Linking.openURL(
      Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`,
    );
  },
  openAppSettings: () => Linking.openSettings(),
};
