import type {
  CardReader,
  CardReadResult,
  CardSlotStatus,
  PairResult,
} from '../../src/services/CardReader';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { FakeDevice } from './fakeDeviceState';

const SERIAL = 'SC-2F41A7';
const PAIRING_KEY = 'fakeReaderSerial';

export class FakeCardReader implements CardReader {
  constructor(
    private readonly device: FakeDevice,
    private readonly storage: KeyValueStorage,
  ) {}

  async pairReader(): Promise<PairResult> {
    const status = this.getHardwareStatus();
    if (status !== 'card_inserted' && status !== 'no_card') {
      return { outcome: status };
    }
    await this.storage.setItem(PAIRING_KEY, SERIAL);
    return { outcome: 'paired', serial: SERIAL };
  }

  async readCard(): Promise<CardReadResult> {
    const status = await this.getStatus();
    return status === 'card_inserted'
      ? { outcome: 'read', holders: this.device.getState().cardHolders }
      : { outcome: status };
  }

  async getStatus(): Promise<CardSlotStatus> {
    return (await this.storage.getItem(PAIRING_KEY)) === null
      ? 'not_paired'
      : this.getHardwareStatus();
  }

  private getHardwareStatus(): CardSlotStatus {
    const { deniedPermissions, readerState } = this.device.getState();
    return deniedPermissions.includes('bluetooth')
      ? 'permission_denied'
      : readerState;
  }
}
