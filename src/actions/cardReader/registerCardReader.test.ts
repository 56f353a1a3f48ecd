import { openMemoryDatabase } from '../../../dev/node/openMemoryDatabase';
import { registerCardReader } from './registerCardReader';

async function listReadersAfterPairing(serials: string[]) {
  const database = await openMemoryDatabase();
  for (const serial of serials) {
    await database.runTransaction(transaction =>
      registerCardReader(
        { transaction, now: new Date('2027-01-08T09:00') },
        serial,
      ),
    );
  }
  return database.reader
    .selectFrom('cardReader')
    .select(['serial', 'status'])
    .orderBy('serial')
    .execute();
}

test('pairing another reader replaces the current one', async () => {
  expect(await listReadersAfterPairing(['A', 'B'])).toEqual([
    { serial: 'A', status: 'replaced' },
    { serial: 'B', status: 'paired' },
  ]);
});

test('pairing the same reader again keeps one record', async () => {
  expect(await listReadersAfterPairing(['A', 'A'])).toEqual([
    { serial: 'A', status: 'paired' },
  ]);
});
