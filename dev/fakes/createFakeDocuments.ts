import type { Documents } from '../../src/services/Documents';
import type { FakeDevice } from './fakeDeviceState';

export function createFakeDocuments(
  device: FakeDevice,
  readFont: Documents['readFont'],
): Documents {
  return {
    readFont,
    async pickCsvFile(maxByteCount) {
      const file = device.getState().fileToPick;
      if (file === null) {
        return { outcome: 'cancelled' };
      }
      return file.bytes.length > maxByteCount
        ? { outcome: 'too_large' }
        : { outcome: 'picked', file };
    },
    shareFile: async file =>
      device.setState(state => ({ sharedFiles: [...state.sharedFiles, file] })),
    shareText: async text =>
      device.setState(state => ({ sharedTexts: [...state.sharedTexts, text] })),
  };
}
