import { toByteArray } from 'base64-js';
import type { BleManager, Device } from 'react-native-ble-plx';
import type {
  CardReader,
  CardReaderFailure,
  CardReadResult,
  CardSlotStatus,
  PairResult,
} from '../../CardReader';
import type { KeyValueStorage } from '../../KeyValueStorage';
import { createTaskQueue } from '../createTaskQueue';
import {
  findNearestReader,
  runWithConnection,
  waitUntilPoweredOn,
} from './bluetooth';
import { CcidChannel } from './CcidChannel';
import { CardError, ReaderError } from './errors';
import {
  DEVICE_INFORMATION_SERVICE,
  SERIAL_NUMBER_CHARACTERISTIC,
} from './gattProfile';
import { decodeLatin1 } from './parseCardHolders';
import { readVitaleCard } from './readVitaleCard';

const DEVICE_ID_KEY = 'cardReaderDeviceId';
/** The API's limit on CardReader.serial. */
const MAX_SERIAL_LENGTH = 100;

type PermissionCheck = () => Promise<boolean>;

interface BleDependencies {
  /** Called on first use only, because creating the manager makes iOS prompt for Bluetooth. */
  createManager: () => BleManager;
  hasPermission: PermissionCheck;
  requestPermission: PermissionCheck;
  storage: KeyValueStorage;
}

/** Any other error comes from the Bluetooth link: the reader is off, out of range or was not bonded. */
function classifyError(error: unknown): CardReaderFailure {
  return error instanceof ReaderError ? error.outcome : 'absent';
}

async function readSerial(device: Device): Promise<string> {
  const { value } = await device.readCharacteristicForService(
    DEVICE_INFORMATION_SERVICE,
    SERIAL_NUMBER_CHARACTERISTIC,
  );
  return (
    decodeLatin1(toByteArray(value ?? '')).slice(0, MAX_SERIAL_LENGTH) ||
    device.id
  );
}

/** A SpringCard reader, which speaks CCID over Bluetooth Low Energy. No method rejects. */
export class BleCardReader implements CardReader {
  private readonly enqueueTask = createTaskQueue();
  private manager: BleManager | null = null;

  constructor(private readonly dependencies: BleDependencies) {}

  async pairReader(): Promise<PairResult> {
    try {
      return await this.enqueueTask(async () => {
        const manager = await this.prepareManager(
          this.dependencies.requestPermission,
        );
        const deviceId = await findNearestReader(manager);
        const serial = await runWithConnection(manager, deviceId, readSerial);
        await this.dependencies.storage.setItem(DEVICE_ID_KEY, deviceId);
        return { outcome: 'paired', serial };
      });
    } catch (error) {
      return { outcome: classifyError(error) };
    }
  }

  async readCard(): Promise<CardReadResult> {
    try {
      const holders = await this.runWithChannel(
        this.dependencies.requestPermission,
        readVitaleCard,
      );
      return { outcome: 'read', holders };
    } catch (error) {
      return {
        outcome:
          error instanceof CardError ? error.outcome : classifyError(error),
      };
    }
  }

  async getStatus(): Promise<CardSlotStatus> {
    try {
      const { hasCard } = await this.runWithChannel(
        this.dependencies.hasPermission,
        channel => channel.sendCommand('getSlotStatus'),
      );
      return hasCard ? 'card_inserted' : 'no_card';
    } catch (error) {
      return classifyError(error);
    }
  }

  private async prepareManager(
    checkPermission: PermissionCheck,
  ): Promise<BleManager> {
    if (!(await checkPermission())) {
      throw new ReaderError(
        'permission_denied',
        'the Bluetooth permission is not granted',
      );
    }
    this.manager ??= this.dependencies.createManager();
    await waitUntilPoweredOn(this.manager);
    return this.manager;
  }

  private runWithChannel<Result>(
    checkPermission: PermissionCheck,
    runOperation: (channel: CcidChannel) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueueTask(async () => {
      const deviceId = await this.dependencies.storage.getItem(DEVICE_ID_KEY);
      if (deviceId === null) {
        throw new ReaderError(
          'not_paired',
          `storage has no item ${DEVICE_ID_KEY}`,
        );
      }
      const manager = await this.prepareManager(checkPermission);
      return runWithConnection(manager, deviceId, device => {
        const channel = new CcidChannel(device);
        return runOperation(channel).finally(() => channel.close());
      });
    });
  }
}
