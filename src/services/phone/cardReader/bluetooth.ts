import type { BleManager, Device, Subscription } from 'react-native-ble-plx';
import { ReaderError, rejectOnTimeout } from './errors';
import { CCID_SERVICE, STATUS_CHARACTERISTIC } from './gattProfile';

const ADAPTER_TIMEOUT_MS = 3000;
const SCAN_DURATION_MS = 5000;
const CONNECTION_TIMEOUT_MS = 5000;
/** Leaves the nurse time to accept the system's pairing request. */
const BONDING_TIMEOUT_MS = 35_000;

/** iOS reports Unknown for a moment after the manager is created. */
export async function waitUntilPoweredOn(manager: BleManager): Promise<void> {
  let subscription: Subscription | undefined;
  const knownState = new Promise<string>(resolve => {
    subscription = manager.onStateChange(state => {
      if (state !== 'Unknown' && state !== 'Resetting') {
        resolve(state);
      }
    }, true);
  });
  const state = await rejectOnTimeout(
    knownState,
    ADAPTER_TIMEOUT_MS,
    'bluetooth_off',
  ).finally(() => subscription?.remove());
  if (state !== 'PoweredOn') {
    throw new ReaderError(
      state === 'Unauthorized' ? 'permission_denied' : 'bluetooth_off',
      `the Bluetooth adapter's state is ${state}`,
    );
  }
}

/** Returns the id of the reader with the strongest signal, since a colleague's may be in range too. */
export async function findNearestReader(manager: BleManager): Promise<string> {
  const signalsByDeviceId = new Map<string, number>();
  try {
    await manager.startDeviceScan([CCID_SERVICE], null, (_error, device) => {
      if (device !== null) {
        signalsByDeviceId.set(
          device.id,
          device.rssi ?? Number.MIN_SAFE_INTEGER,
        );
      }
    });
    await new Promise<void>(resolve => setTimeout(resolve, SCAN_DURATION_MS));
  } finally {
    await manager.stopDeviceScan();
  }
  const [nearest] = [...signalsByDeviceId].sort(
    ([, first], [, second]) => second - first,
  );
  if (nearest === undefined) {
    throw new ReaderError(
      'absent',
      `no reader advertised within ${SCAN_DURATION_MS} ms`,
    );
  }
  return nearest[0];
}

async function bondWithReader(device: Device): Promise<void> {
  await device.discoverAllServicesAndCharacteristics();
  // Reading a protected characteristic makes the system bond, or encrypt the link if it has.
  await device.readCharacteristicForService(
    CCID_SERVICE,
    STATUS_CHARACTERISTIC,
  );
}

/** Connects for the duration of runOperation only, so that the reader can sleep between visits. */
export async function runWithConnection<Result>(
  manager: BleManager,
  deviceId: string,
  runOperation: (device: Device) => Promise<Result>,
): Promise<Result> {
  const device = await manager.connectToDevice(deviceId, {
    timeout: CONNECTION_TIMEOUT_MS,
    requestMTU: 247,
  });
  try {
    await rejectOnTimeout(bondWithReader(device), BONDING_TIMEOUT_MS, 'absent');
    return await runOperation(device);
  } finally {
    // Rejects if the reader has already disconnected.
    await device.cancelConnection().catch(() => {});
  }
}
