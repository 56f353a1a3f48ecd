import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { WebSocket } from 'ws';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeServices } from '../fakes/createFakeServices';
import { createMemoryStorage } from '../fakes/createMemoryStorage';
import { createFakeDevice } from '../fakes/fakeDeviceState';
import type { FakeDevice, FakeDeviceState } from '../fakes/fakeDeviceState';
import { PROJECT_DIRECTORY } from '../stack/settings';
import { createMemoryDatabaseStorage } from './openMemoryDatabase';

// Node 20 has no global WebSocket.
Object.assign(globalThis, { WebSocket });

/** A fake phone's hardware and storage. Apps can be started on it one after another. */
export interface NodePhone {
  device: FakeDevice;
  services: FakeServices;
}

export function createNodePhone(
  serverUrl: string,
  initialState: Partial<FakeDeviceState> = {},
): NodePhone {
  const device = createFakeDevice(initialState);
  const services = createFakeServices(device, {
    serverUrl,
    databaseStorage: createMemoryDatabaseStorage(),
    keyValueStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    readFont: async fontName =>
      new Uint8Array(
        await readFile(
          path.join(PROJECT_DIRECTORY, 'src/assets/fonts', `${fontName}.ttf`),
        ),
      ),
  });
  return { device, services };
}
