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
    async shareStreamedFile({ fileName, mimeType, writeContent }) {
      const parts: string[] = [];
      await writeContent(async text => {
        parts.push(text);
      });
      const bytes = new TextEncoder().encode(parts.join(''));
      await this.shareFile({ fileName, mimeType, bytes });
    },
    readFile: async dataUri =>
      new Uint8Array(await (await fetch(dataUri)).arrayBuffer()),
    shareText: async text =>
      device.setState(state => ({ sharedTexts: [...state.sharedTexts, text] })),
  };
}
