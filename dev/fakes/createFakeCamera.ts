import type { Camera } from '../../src/services/Camera';
import type { FakeDevice } from './fakeDeviceState';
import samplePhoto from './samplePhoto.json';

export function createFakeCamera(device: FakeDevice): Camera {
  return {
    async capturePhotos(source) {
      if (
        source === 'camera' &&
        device.getState().deniedPermissions.includes('camera')
      ) {
        return { outcome: 'permission_denied' };
      }
      return { outcome: 'captured', temporaryUris: [samplePhoto.dataUri] };
    },
  };
}
