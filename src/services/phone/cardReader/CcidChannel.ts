import { fromByteArray, toByteArray } from 'base64-js';
import type { Device, Subscription } from 'react-native-ble-plx';
import { encodeCommand, extractReply } from './ccidFrames';
import type { CcidCommand, CcidReply } from './ccidFrames';
import { rejectOnTimeout } from './errors';
import {
  CCID_SERVICE,
  COMMAND_CHARACTERISTIC,
  RESPONSE_CHARACTERISTIC,
  STATUS_CHARACTERISTIC,
} from './gattProfile';

const REPLY_TIMEOUT_MS = 8000;
const SEQUENCE_COUNT = 256;

interface PendingCommand {
  resolve: (reply: CcidReply) => void;
  reject: (error: unknown) => void;
}

/** Exchanges CCID frames with a connected reader, one command at a time. */
export class CcidChannel {
  private readonly subscriptions: Subscription[];
  private readonly receivedBytes: number[] = [];
  private sequence = -1;
  private pendingCommand: PendingCommand | null = null;

  constructor(private readonly device: Device) {
    this.subscriptions = [
      // The reader expects its host to subscribe to both characteristics. Slot changes are polled instead.
      device.monitorCharacteristicForService(
        CCID_SERVICE,
        STATUS_CHARACTERISTIC,
        () => {},
      ),
      device.monitorCharacteristicForService(
        CCID_SERVICE,
        RESPONSE_CHARACTERISTIC,
        (error, characteristic) =>
          error
            ? this.pendingCommand?.reject(error)
            : this.receiveIndication(toByteArray(characteristic?.value ?? '')),
      ),
    ];
  }

  sendCommand(
    command: CcidCommand,
    payload: number[] = [],
  ): Promise<CcidReply> {
    this.sequence = (this.sequence + 1) % SEQUENCE_COUNT;
    const frame = fromByteArray(encodeCommand(command, this.sequence, payload));
    const reply = new Promise<CcidReply>((resolve, reject) => {
      this.pendingCommand = { resolve, reject };
      this.device
        .writeCharacteristicWithResponseForService(
          CCID_SERVICE,
          COMMAND_CHARACTERISTIC,
          frame,
        )
        .catch(reject);
    });
    return rejectOnTimeout(reply, REPLY_TIMEOUT_MS, 'faulty');
  }

  close(): void {
    this.subscriptions.forEach(subscription => subscription.remove());
  }

  private receiveIndication(bytes: Uint8Array): void {
    this.receivedBytes.push(...bytes);
    let reply = extractReply(this.receivedBytes);
    while (reply !== null) {
      if (
        reply.sequence === this.sequence &&
        reply.status !== 'time_extension'
      ) {
        this.pendingCommand?.resolve(reply);
      }
      reply = extractReply(this.receivedBytes);
    }
  }
}
