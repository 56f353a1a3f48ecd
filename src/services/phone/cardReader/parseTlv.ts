/* eslint-disable no-bitwise -- BER encodes tags and lengths as bit fields. */
import { CardError } from './errors';

export interface TlvObject {
  tag: number;
  value: number[];
}

const PADDING_BYTES = [0x00, 0xff];
const MULTI_BYTE_TAG = 0x1f;
const HIGH_BIT = 0x80;

/** Parses one level of BER-TLV (ISO 7816-4), skipping the padding between objects. */
export function parseTlv(bytes: number[]): TlvObject[] {
  let offset = 0;

  function readBytes(count: number): number[] {
    if (offset + count > bytes.length) {
      throw new CardError(
        'unreadable_card',
        `TLV data of ${bytes.length} bytes has no ${count} bytes at offset ${offset}`,
      );
    }
    offset += count;
    return bytes.slice(offset - count, offset);
  }

  function readInteger(byteCount: number): number {
    return readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  function readTag(): number {
    let tag = readInteger(1);
    let hasNextByte = (tag & MULTI_BYTE_TAG) === MULTI_BYTE_TAG;
    while (hasNextByte) {
      const byte = readInteger(1);
      tag = tag * 256 + byte;
      hasNextByte = byte >= HIGH_BIT;
    }
    return tag;
  }

  function readLength(): number {
    const firstByte = readInteger(1);
    return firstByte < HIGH_BIT ? firstByte : readInteger(firstByte - HIGH_BIT);
  }

  const objects: TlvObject[] = [];
  while (offset < bytes.length) {
    const tag = readTag();
    if (!PADDING_BYTES.includes(tag)) {
      objects.push({ tag, value: readBytes(readLength()) });
    }
  }
  return objects;
}
