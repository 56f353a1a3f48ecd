const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

const LOCATION_MARKERS = [
  // The Exif entry that points to the GPS directory (tag 0x8825, type LONG, count 1), in both byte orders.
  [0x88, 0x25, 0x00, 0x04, 0x00, 0x00, 0x00, 0x01],
  [0x25, 0x88, 0x04, 0x00, 0x01, 0x00, 0x00, 0x00],
  // The XMP property.
  Array.from('GPSLatitude', character => character.charCodeAt(0)),
];

function hasSequenceAt(
  bytes: Uint8Array,
  sequence: number[],
  offset: number,
): boolean {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

function includesSequence(bytes: Uint8Array, sequence: number[]): boolean {
  const [firstByte = 0] = sequence;
  let offset = bytes.indexOf(firstByte);
  while (offset !== -1 && !hasSequenceAt(bytes, sequence, offset)) {
    offset = bytes.indexOf(firstByte, offset + 1);
  }
  return offset !== -1;
}

export function isJpegOrPng(bytes: Uint8Array): boolean {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some(signature =>
    hasSequenceAt(bytes, signature, 0),
  );
}

export function hasLocationMetadata(bytes: Uint8Array): boolean {
  return LOCATION_MARKERS.some(marker => includesSequence(bytes, marker));
}
