import NativeGeolocation from '@react-native-community/geolocation';
import type { Geolocation, PositionResult } from '../Geolocation';
import { requestPermission } from './permissions';

const TIMEOUT_MS = 20_000;
/** An older fix may be the previous patient's home. */
const MAX_AGE_MS = 10_000;
/** The approximate location that iOS lets a user grant is off by kilometres. */
const MAX_ERROR_METERS = 500;

function readPosition(): Promise<PositionResult> {
  NativeGeolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });
  return new Promise(resolve =>
    NativeGeolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve(
          accuracy <= MAX_ERROR_METERS
            ? { outcome: 'located', coordinates: { latitude, longitude } }
            : { outcome: 'unavailable' },
        ),
      () => resolve({ outcome: 'unavailable' }),
      { enableHighAccuracy: true, timeout: TIMEOUT_MS, maximumAge: MAX_AGE_MS },
    ),
  );
}

export const geolocation: Geolocation = {
  async getPosition() {
    return (await requestPermission('location'))
      ? readPosition()
      : { outcome: 'permission_denied' };
  },
};
