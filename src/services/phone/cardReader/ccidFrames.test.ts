import { encodeCommand, extractReply } from './ccidFrames';

test('encodes an APDU after a header with a little-endian length', () => {
  const frame = encodeCommand(
    'transmitApdu',
    7,
    [0x00, 0xb0, 0x82, 0x00, 0x00],
  );

  expect(Buffer.from(frame).toString('hex')).toBe(
    '6f05000000000700000000b0820000',
  );
});

test('extracts nothing from an incomplete reply', () => {
  expect(
    extractReply([...Buffer.from('8002000000000700000090', 'hex')]),
  ).toBeNull();
});

test('leaves the start of the next reply in the buffer', () => {
  const receivedBytes = [...Buffer.from('80020000000007000000900081', 'hex')];

  expect(extractReply(receivedBytes)).toEqual({
    sequence: 7,
    status: 'succeeded',
    hasCard: true,
    payload: [0x90, 0x00],
  });
  expect(receivedBytes).toEqual([0x81]);
});
