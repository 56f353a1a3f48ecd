import boldFontUrl from '../../../src/assets/fonts/Inter-Bold.ttf?url';
import regularFontUrl from '../../../src/assets/fonts/Inter-Regular.ttf?url';
import type { FontName } from '../../../src/services/Documents';
import type { KeyValueStorage } from '../../../src/services/KeyValueStorage';
import type { Services } from '../../../src/services/Services';
import { createFakeServices } from '../../fakes/createFakeServices';
import type { FakeDevice } from '../../fakes/fakeDeviceState';
import { chooseFile, downloadFile } from './browserFiles';
import { createBrowserDatabaseStorage } from './createBrowserDatabaseStorage';

const FONT_URLS: Record<FontName, string> = {
  'Inter-Regular': regularFontUrl,
  'Inter-Bold': boldFontUrl,
};

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createBrowserServices(device: FakeDevice): Services {
  const services = createFakeServices(device, {
    serverUrl: `${window.location.origin}/api`,
    databaseStorage: createBrowserDatabaseStorage(),
    keyValueStorage: createLocalStorage('plain:'),
    secureStorage: createLocalStorage('secure:'),
    readFont: async fontName =>
      new Uint8Array(await (await fetch(FONT_URLS[fontName])).arrayBuffer()),
  });
  return {
    ...services,
    documents: {
      ...services.documents,
      shareFile: downloadFile,
      async pickCsvFile(maxByteCount) {
        device.setState({ fileToPick: await chooseFile() });
        return services.documents.pickCsvFile(maxByteCount);
      },
    },
  };
}
