import type { FakeReaderPeripheral } from './FakeReaderPeripheral';

/** The part of react-native-ble-plx's BleManager that the app uses. */
export class FakeBleManager {
  adapterState = 'PoweredOn';

  constructor(readonly peripherals: FakeReaderPeripheral[]) {}

  onStateChange(listener: (state: string) => void): { remove: () => void } {
    listener('Unknown');
    Promise.resolve(this.adapterState).then(listener);
    return { remove: () => {} };
  }

  async startDeviceScan(
    _services: string[],
    _options: null,
    listener: (error: null, device: FakeReaderPeripheral) => void,
  ): Promise<void> {
    this.listReachablePeripherals().forEach(peripheral =>
      listener(null, peripheral),
    );
  }

  async stopDeviceScan(): Promise<void> {}

  async connectToDevice(id: string): Promise<FakeReaderPeripheral> {
    const peripheral = this.listReachablePeripherals().find(
      candidate => candidate.id === id,
    );
    if (peripheral === undefined || peripheral.isConnected) {
      throw new Error(`device ${id} is unreachable or already connected`);
    }
    peripheral.isConnected = true;
    return peripheral;
  }

  private listReachablePeripherals(): FakeReaderPeripheral[] {
    return this.peripherals.filter(({ fault }) => fault !== 'switched_off');
  }
}
