import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Permission, PermissionStatus } from 'react-native-permissions';

type Capability = 'bluetooth' | 'camera' | 'dictation' | 'location';

const { ANDROID, IOS } = PERMISSIONS;
const ANDROID_12_API_LEVEL = 31;

const IOS_PERMISSIONS: Record<Capability, Permission[]> = {
  bluetooth: [IOS.BLUETOOTH],
  camera: [IOS.CAMERA],
  dictation: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
  location: [IOS.LOCATION_WHEN_IN_USE],
};

const ANDROID_PERMISSIONS: Record<Capability, Permission[]> = {
  bluetooth:
    Number(Platform.Version) >= ANDROID_12_API_LEVEL
      ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
      : [ANDROID.ACCESS_FINE_LOCATION],
  // The system's camera app takes the photo.
  camera: [],
  dictation: [ANDROID.RECORD_AUDIO],
  location: [ANDROID.ACCESS_COARSE_LOCATION, ANDROID.ACCESS_FINE_LOCATION],
};

const permissionsByCapability =
  Platform.OS === 'ios' ? IOS_PERMISSIONS : ANDROID_PERMISSIONS;

/** UNAVAILABLE is not a refusal: the adapter then reports the missing or disabled hardware. */
function areAllowed(statuses: Record<string, PermissionStatus>): boolean {
  return Object.values(statuses).every(
    status => status !== RESULTS.DENIED && status !== RESULTS.BLOCKED,
  );
}

export async function hasPermission(capability: Capability): Promise<boolean> {
  return areAllowed(await checkMultiple(permissionsByCapability[capability]));
}

/** Prompts, unless the nurse has already answered. */
export async function requestPermission(
  capability: Capability,
): Promise<boolean> {
  const permissions = permissionsByCapability[capability];
  return (
    permissions.length === 0 || areAllowed(await requestMultiple(permissions))
  );
}
