export interface CardPerson {
  lastName: string;
  firstName: string;
  /** YYYYMMDD. */
  birthDate: string;
  ssn: string;
}

/** Answers one APDU with its data and two status bytes. */
export type FakeCard = (apdu: Buffer) => Buffer;

/** How a card returns a file: at once, after status 61 xx, or after status 6C xx. */
type ResponseMode = 'direct' | 'get_response' | 'exact_length';

const PADDING = Buffer.alloc(6);
const SUCCESS = Buffer.from([0x90, 0x00]);

function encodeTlv(tag: number, value: Buffer): Buffer {
  const length = value.length < 0x80 ? [value.length] : [0x81, value.length];
  return Buffer.concat([Buffer.from([tag, ...length]), value]);
}

function encodeFile(persons: [tag: number, text: string][][]): Buffer {
  const objects = persons.map(fields =>
    encodeTlv(
      0x65,
      Buffer.concat(
        fields.map(([tag, text]) =>
          encodeTlv(tag, Buffer.from(text, 'latin1')),
        ),
      ),
    ),
  );
  return Buffer.concat([...objects, PADDING]);
}

export function createFakeVitaleCard(
  persons: CardPerson[],
  responseMode: ResponseMode = 'direct',
): FakeCard {
  const filesBySelectApdu = new Map([
    [
      '00a40000023f00',
      encodeFile(
        persons.map(person => [
          [0x80, person.lastName],
          [0x81, person.firstName],
          [0x82, person.birthDate],
        ]),
      ),
    ],
    [
      '00a404000bd250000002564954414c45',
      encodeFile(persons.map(person => [[0x93, person.ssn]])),
    ],
  ]);
  let selectedFile: Buffer = Buffer.alloc(0);
  let block: Buffer = Buffer.alloc(0);

  function readBinary(apdu: Buffer): Buffer {
    const offset = apdu[2] === 0x82 ? 0 : apdu.readUInt16BE(2);
    block = selectedFile.subarray(offset, offset + 256);
    const encodedLength = block.length % 256;
    if (block.length === 0) {
      return Buffer.from([0x6b, 0x00]);
    }
    if (responseMode === 'get_response') {
      return Buffer.from([0x61, encodedLength]);
    }
    return responseMode === 'exact_length' && apdu[4] !== encodedLength
      ? Buffer.from([0x6c, encodedLength])
      : Buffer.concat([block, SUCCESS]);
  }

  return apdu => {
    const file = filesBySelectApdu.get(apdu.toString('hex'));
    if (file !== undefined) {
      selectedFile = file;
      return SUCCESS;
    }
    if (apdu[1] === 0xb0) {
      return readBinary(apdu);
    }
    return apdu[1] === 0xc0
      ? Buffer.concat([block, SUCCESS])
      : Buffer.from([0x6a, 0x82]);
  };
}
