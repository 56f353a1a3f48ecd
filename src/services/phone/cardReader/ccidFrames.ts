/* eslint-disable no-bitwise -- CCID packs two fields into its status byte. */

// USB CCID 1.1, sections 6.1 and 6.2.
const HEADER_LENGTH = 10;
const LENGTH_OFFSET = 1;
const SEQUENCE_OFFSET = 6;
const STATUS_OFFSET = 7;
const SLOT_STATUS_NO_CARD = 2;
const COMMAND_STATUSES = ['succeeded', 'failed', 'time_extension'] as const;
const COMMAND_TYPES = {
  powerOn: 0x62,
  powerOff: 0x63,
  getSlotStatus: 0x65,
  transmitApdu: 0x6f,
};

export type CcidCommand = keyof typeof COMMAND_TYPES;

export interface CcidReply {
  sequence: number;
  status: (typeof COMMAND_STATUSES)[number];
  hasCard: boolean;
  payload: number[];
}

export function encodeCommand(
  command: CcidCommand,
  sequence: number,
  payload: number[],
): Uint8Array {
  const frame = new Uint8Array(HEADER_LENGTH + payload.length);
  frame[0] = COMMAND_TYPES[command];
  new DataView(frame.buffer).setUint32(LENGTH_OFFSET, payload.length, true);
  frame[SEQUENCE_OFFSET] = sequence;
  frame.set(payload, HEADER_LENGTH);
  return frame;
}

/** Removes the first reply from receivedBytes and returns it, or returns null while it is incomplete. */
export function extractReply(receivedBytes: number[]): CcidReply | null {
  if (receivedBytes.length < HEADER_LENGTH) {
    return null;
  }
  const header = new DataView(
    Uint8Array.from(receivedBytes.slice(0, HEADER_LENGTH)).buffer,
  );
  const frameLength = HEADER_LENGTH + header.getUint32(LENGTH_OFFSET, true);
  if (receivedBytes.length < frameLength) {
    return null;
  }
  const statusByte = header.getUint8(STATUS_OFFSET);
  return {
    sequence: header.getUint8(SEQUENCE_OFFSET),
    status: COMMAND_STATUSES[statusByte >> 6] ?? 'failed',
    hasCard: (statusByte & 0b11) !== SLOT_STATUS_NO_CARD,
    payload: receivedBytes.splice(0, frameLength).slice(HEADER_LENGTH),
  };
}
