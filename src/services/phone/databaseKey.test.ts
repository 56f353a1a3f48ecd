import { createMemoryStorage } from '../../../dev/fakes/createMemoryStorage';
import { loadDatabaseKey } from './databaseKey';

test('creates a 256-bit key for a new database', async () => {
  expect(await loadDatabaseKey(createMemoryStorage(), false)).toMatch(
    /^[0-9a-f]{64}$/,
  );
});

test('creates a different key on each phone', async () => {
  expect(await loadDatabaseKey(createMemoryStorage(), false)).not.toBe(
    await loadDatabaseKey(createMemoryStorage(), false),
  );
});

test('keeps the key when the keychain fails to answer once', async () => {
  const keychain = createMemoryStorage();
  const key = await loadDatabaseKey(keychain, false);
  jest.spyOn(keychain, 'getItem').mockRejectedValueOnce(new Error('locked'));

  await expect(loadDatabaseKey(keychain, true)).rejects.toThrow('locked');

  expect(await loadDatabaseKey(keychain, true)).toBe(key);
});

test('creates no key for a database that already exists', async () => {
  const keychain = createMemoryStorage();

  await expect(loadDatabaseKey(keychain, true)).rejects.toThrow(
    'the keychain has no item',
  );

  expect(await keychain.getItem('databaseKey')).toBeNull();
});
