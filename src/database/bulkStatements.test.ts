import fc from 'fast-check';
import { buildPatient } from '../../dev/factories/patients';
import { buildReminder } from '../../dev/factories/visits';
import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import { appendMutations, listPendingRows } from './outbox';
import { getRecord } from './readRecords';
import { storeRecords } from './storeRecords';

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
});

afterEach(() => database.close());

async function storeAndRead(entity, record) {
  await database.runTransaction(transaction =>
    storeRecords(transaction, entity, [record]),
  );
  return getRecord(database.reader, entity, record.id);
}

test('keeps any text as text, even one that looks like JSON', () =>
  fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.json(), fc.string({ unit: 'grapheme' })),
      async text => {
        const reminder = buildReminder({ text });
        expect(await storeAndRead('reminder', reminder)).toEqual(reminder);
      },
    ),
    { seed: 1, examples: [['016910000'], ['null'], ['a\n\t\\"\u0001']] },
  ));

test('keeps every digit of a number', () =>
  fc.assert(
    fc.asyncProperty(
      fc.double({ min: 0.001, max: 1000, noNaN: true }),
      async value => {
        const vitalSign = {
          id: 'vital',
          visitId: 'visit',
          patientId: 'patient',
          measuredAt: '2027-01-08T09:00',
          type: 'pulse',
          value,
          source: 'typed',
        };
        expect(await storeAndRead('vitalSign', vitalSign)).toEqual(vitalSign);
      },
    ),
    { seed: 1, examples: [[37.2], [0.1 + 0.2]] },
  ));

test('stores a missing field as null', async () => {
  const stored = await storeAndRead(
    'patient',
    buildPatient({ phone: undefined }),
  );

  expect(stored.phone).toBeNull();
});

test('inserts rows in the order given', async () => {
  const recordIds = Array.from({ length: 200 }, (_, index) =>
    String(200 - index),
  );

  await database.runTransaction(transaction =>
    appendMutations(
      transaction,
      recordIds.map(recordId => ({
        entity: 'reminder',
        recordId,
        operation: 'delete',
        fields: {},
      })),
    ),
  );

  const rows = await listPendingRows(database.reader, 200);
  expect(rows.map(row => row.recordId)).toEqual(recordIds);
});
