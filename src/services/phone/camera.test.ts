import { launchImageLibrary } from 'react-native-image-picker';
import { camera } from './camera';
import { deleteIfExists } from './files';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('./files', () => ({
  convertUriToPath: uri => uri,
  deleteIfExists: jest.fn(),
}));
jest.mock('./permissions', () => ({ requestPermission: async () => false }));

beforeEach(() => jest.clearAllMocks());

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
