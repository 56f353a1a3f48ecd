import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { createSecureStorage } from './createSecureStorage';

test('returns an item after a restart', async () => {
  const [keychain, markers] = [createMemoryStorage(), createMemoryStorage()];
  await createSecureStorage(keychain, markers).setItem('session', 'token');

  expect(await createSecureStorage(keychain, markers).getItem('session')).toBe(
    'token',
  );
});

test('ignores an item left by an earlier installation', async () => {
  const keychain = createMemoryStorage();
  await createSecureStorage(keychain, createMemoryStorage()).setItem(
    'session',
    'token',
  );

  expect(
    await createSecureStorage(keychain, createMemoryStorage()).getItem(
      'session',
    ),
  ).toBeNull();
});
