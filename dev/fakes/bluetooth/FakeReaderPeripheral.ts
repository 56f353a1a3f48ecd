import type { FakeCard } from './createFakeVitaleCard';

const COMMAND_CHARACTERISTIC = 'CD5BCE75-65FC-4747-AB9A-FF82BFDFA7FB';
const RESPONSE_CHARACTERISTIC = '94EDE62E-0808-46F8-91EC-AC0272D67796';
/** The payload of the smallest Bluetooth Low Energy packet. */
const INDICATION_LENGTH = 20;

// Parts of a reply's status byte.
const NO_CARD = 0x02;
const FAILED = 0x40;
const TIME_EXTENSION = 0x80;

type IndicationListener = (
  error: Error | null,
  characteristic: { value: string } | null,
) => void;

/** A CCID reader behind the part of react-native-ble-plx's Device that the app uses. */
export class FakeReaderPeripheral {
  rssi = -50;
  card: FakeCard | null = null;
  fault: 'switched_off' | 'no_reply' | 'link_lost' | 'slow_card' | null = null;
  isConnected = false;
  private readonly listeners = new Map<string, IndicationListener>();

  constructor(
    readonly id: string,
    private readonly serial: string,
  ) {}

  async discoverAllServicesAndCharacteristics(): Promise<void> {}

  async cancelConnection(): Promise<void> {
    this.isConnected = false;
  }

  async readCharacteristicForService(
    _service: string,
    characteristic: string,
  ): Promise<{ value: string }> {
    const bytes =
      characteristic === '2a25'
        ? Buffer.from(this.serial)
        : Buffer.from([1, 0]);
    return { value: bytes.toString('base64') };
  }

  monitorCharacteristicForService(
    _service: string,
    characteristic: string,
    listener: IndicationListener,
  ): { remove: () => void } {
    this.listeners.set(characteristic.toUpperCase(), listener);
    return {
      remove: () => this.listeners.delete(characteristic.toUpperCase()),
    };
  }

  async writeCharacteristicWithResponseForService(
    _service: string,
    characteristic: string,
    value: string,
  ): Promise<void> {
    const frame = Buffer.from(value, 'base64');
    if (
      characteristic.toUpperCase() !== COMMAND_CHARACTERISTIC ||
      frame.length !== 10 + frame.readUInt32LE(1)
    ) {
      throw new Error(
        `invalid frame ${frame.toString('hex')} for characteristic ${characteristic}`,
      );
    }
    if (this.fault === 'link_lost') {
      this.listeners.get(RESPONSE_CHARACTERISTIC)?.(
        new Error(`device ${this.id} was disconnected`),
        null,
      );
    } else if (this.fault !== 'no_reply') {
      this.answerCommand(frame);
    }
  }

  private answerCommand(frame: Buffer): void {
    const sequence = frame.readUInt8(6);
    const isApdu = frame[0] === 0x6f;
    const needsCard = isApdu || frame[0] === 0x62;
    if (this.fault === 'slow_card') {
      this.sendReply(0x80, sequence, TIME_EXTENSION);
    }
    if (!needsCard) {
      this.sendReply(0x81, sequence, this.card ? 0 : NO_CARD);
    } else if (this.card === null) {
      this.sendReply(0x80, sequence, FAILED + NO_CARD);
    } else {
      this.sendReply(
        0x80,
        sequence,
        0,
        isApdu ? this.card(frame.subarray(10)) : Buffer.from([0x3b, 0x00]),
      );
    }
  }

  private sendReply(
    type: number,
    sequence: number,
    status: number,
    payload: Buffer = Buffer.alloc(0),
  ): void {
    const frame = Buffer.concat([
      Buffer.from([type, 0, 0, 0, 0, 0, sequence, status, 0, 0]),
      payload,
    ]);
    frame.writeUInt32LE(payload.length, 1);
    for (let offset = 0; offset < frame.length; offset += INDICATION_LENGTH) {
      const value = frame.toString(
        'base64',
        offset,
        offset + INDICATION_LENGTH,
      );
      this.listeners.get(RESPONSE_CHARACTERISTIC)?.(null, { value });
    }
  }
}
