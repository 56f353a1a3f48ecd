import type { CardHolder } from '../../CardReader';
import type { CcidChannel } from './CcidChannel';
import type { CcidCommand } from './ccidFrames';
import { CardError } from './errors';
import { parseCardHolders } from './parseCardHolders';

function parseHex(text: string): number[] {
  return text.split(' ').map(byte => parseInt(byte, 16));
}

// ISO 7816-4 commands. A last byte of 00 asks for up to BLOCK_LENGTH bytes.
const SELECT_ROOT = parseHex('00 A4 00 00 02 3F 00');
const SELECT_VITALE_APPLICATION = parseHex(
  '00 A4 04 00 0B D2 50 00 00 02 56 49 54 41 4C 45',
);
const READ_SHORT_FILE_2 = parseHex('00 B0 82 00 00');
const READ_BINARY_HEADER = parseHex('00 B0');
const GET_RESPONSE_HEADER = parseHex('00 C0 00 00');

// Values of the first status byte, SW1.
const SUCCESS = 0x90;
const MORE_DATA = 0x61;
const END_OF_FILE = 0x62;
const WRONG_LENGTH = 0x6c;

const BLOCK_LENGTH = 256;
/** READ BINARY has 15 bits of offset. */
const MAX_BLOCK_COUNT = 128;
const MAX_EXCHANGE_COUNT = 16;

interface ApduResponse {
  data: number[];
  sw1: number | undefined;
}

async function sendToCard(
  channel: CcidChannel,
  command: CcidCommand,
  payload?: number[],
): Promise<number[]> {
  const reply = await channel.sendCommand(command, payload);
  if (!reply.hasCard || reply.status === 'failed') {
    throw new CardError(
      reply.hasCard ? 'unreadable_card' : 'no_card',
      `CCID command ${command} failed`,
    );
  }
  return reply.payload;
}

/** Sends an APDU, and the follow-up commands that statuses 61 xx and 6C xx ask for. */
async function exchangeApdu(
  channel: CcidChannel,
  firstApdu: number[],
): Promise<ApduResponse> {
  const data: number[] = [];
  let apdu = firstApdu;
  for (
    let exchangeCount = 0;
    exchangeCount < MAX_EXCHANGE_COUNT;
    exchangeCount++
  ) {
    const response = await sendToCard(channel, 'transmitApdu', apdu);
    const [sw1, sw2 = 0] = response.slice(-2);
    data.push(...response.slice(0, -2));
    if (sw1 !== MORE_DATA && sw1 !== WRONG_LENGTH) {
      return { data, sw1 };
    }
    apdu = [
      ...(sw1 === MORE_DATA ? GET_RESPONSE_HEADER : apdu.slice(0, 4)),
      sw2,
    ];
  }
  throw new CardError(
    'unreadable_card',
    `an APDU took more than ${MAX_EXCHANGE_COUNT} exchanges`,
  );
}

async function executeApdu(
  channel: CcidChannel,
  apdu: number[],
): Promise<number[]> {
  const { data, sw1 } = await exchangeApdu(channel, apdu);
  if (sw1 !== SUCCESS && sw1 !== END_OF_FILE) {
    throw new CardError(
      'unreadable_card',
      `the card refused an APDU with SW1 ${sw1?.toString(16)}`,
    );
  }
  return data;
}

async function readHolderFile(
  channel: CcidChannel,
  selectApdu: number[],
): Promise<number[]> {
  await executeApdu(channel, selectApdu);
  const file = await executeApdu(channel, READ_SHORT_FILE_2);
  // A family takes several blocks. A read past the end of the file returns no data.
  for (
    let blockIndex = 1;
    blockIndex < MAX_BLOCK_COUNT && file.length === blockIndex * BLOCK_LENGTH;
    blockIndex++
  ) {
    const { data } = await exchangeApdu(channel, [
      ...READ_BINARY_HEADER,
      blockIndex,
      0,
      0,
    ]);
    file.push(...data);
  }
  return file;
}

/** Reads the people listed on a Carte Vitale 2. */
export async function readVitaleCard(
  channel: CcidChannel,
): Promise<CardHolder[]> {
  await sendToCard(channel, 'powerOn');
  const identityFile = await readHolderFile(channel, SELECT_ROOT);
  const ssnFile = await readHolderFile(channel, SELECT_VITALE_APPLICATION);
  await channel.sendCommand('powerOff');

  const holders = parseCardHolders(identityFile, ssnFile);
  if (holders.length === 0) {
    throw new CardError(
      'unreadable_card',
      'the card lists no person with a name and an SSN',
    );
  }
  return holders;
}
