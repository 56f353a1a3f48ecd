import { launchImageLibrary } from 'react-native-image-picker';
import { camera } from './camera';
import { deleteIfExists, readBytes } from './files';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('./files', () => ({
  convertUriToPath: uri => uri,
  deleteIfExists: jest.fn(),
  readBytes: jest.fn(),
}));
jest.mock('./permissions', () => ({ requestPermission: async () => false }));

const JPEG_START = 'ffd8ffe10022457869660000';
const ORIENTATION_EXIF = '4d4d002a000000080001011200030000000100060000';

function setFileContent(hex) {
  readBytes.mockResolvedValue(Uint8Array.from(Buffer.from(hex, 'hex')));
}

beforeEach(() => {
  jest.clearAllMocks();
  setFileContent(JPEG_START + ORIENTATION_EXIF);
});

function buildAsset(overrides = {}) {
  return {
    uri: 'page-1.jpg',
    type: 'image/jpeg',
    width: 1500,
    height: 2000,
    ...overrides,
  };
}

test('reports a denied camera', async () => {
  expect(await camera.capturePhotos('camera', 1)).toEqual({
    outcome: 'permission_denied',
  });
});

test('returns no more photos than maxCount', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [buildAsset(), buildAsset({ uri: 'page-2.jpg' })],
  });

  expect(await camera.capturePhotos('library', 1)).toEqual({
    outcome: 'captured',
    temporaryUris: ['page-1.jpg'],
  });
});

test('refuses and deletes an original that the library failed to resize', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [buildAsset({ height: 4000 })],
  });

  expect(await camera.capturePhotos('library', 1)).toEqual({
    outcome: 'unavailable',
  });
  expect(deleteIfExists.mock.calls.map(([path]) => path)).toEqual([
    'page-1.jpg',
  ]);
});

test.each([
  ['big-endian Exif', '4d4d002a00000008000188250004000000010000001a'],
  ['little-endian Exif', '49492a0008000000010025880400010000001a000000'],
  ['XMP', Buffer.from('GPano exif:GPSLatitude="45,45N"').toString('hex')],
])('refuses a small original with a location in %s', async (_format, hex) => {
  launchImageLibrary.mockResolvedValue({ assets: [buildAsset()] });
  setFileContent(JPEG_START + hex);

  expect(await camera.capturePhotos('library', 1)).toEqual({
    outcome: 'unavailable',
  });
});

test('refuses a file that is neither a JPEG nor a PNG', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [buildAsset()] });
  setFileContent(Buffer.from('GIF89a').toString('hex'));

  expect(await camera.capturePhotos('library', 1)).toEqual({
    outcome: 'unavailable',
  });
});
