import { openMemoryDatabase } from '../../dev/node/openMemoryDatabase';
import { buildPatient } from '../../dev/factories/patients';
import { findRecord } from './readRecords';
import { watchQuery } from './watchQuery';
import { deleteRecord, insertRecord, updateRecord } from './writeRecords';

const patient = buildPatient({
  fullExemption: true,
  usualTravel: { zone: 'plain', roundTripKm: 12.5 },
});
let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
});

afterEach(() => database.close());

const insertPatient = () =>
  database.runTransaction(transaction =>
    insertRecord(transaction, 'patient', patient),
  );
const listOutbox = () =>
  database.reader
    .selectFrom('outbox')
    .select(['operation', 'fields'])
    .orderBy('sequence')
    .execute();
const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0));

test('reads a record back as it was written', async () => {
  await insertPatient();

  expect(await findRecord(database.reader, 'patient', patient.id)).toEqual(
    patient,
  );
});

test('queues only the fields that an update changes', async () => {
  await insertPatient();

  await database.runTransaction(transaction =>
    updateRecord(transaction, 'patient', patient.id, {
      ...patient,
      fullExemption: false,
    }),
  );

  expect((await listOutbox())[1]).toEqual({
    operation: 'update',
    fields: '{"fullExemption":false}',
  });
});

test('rolls back a record with its outbox entry', async () => {
  const failure = database.runTransaction(async transaction => {
    await insertRecord(transaction, 'patient', patient);
    throw new Error('write failed');
  });

  await expect(failure).rejects.toThrow('write failed');
  expect(await findRecord(database.reader, 'patient', patient.id)).toBeNull();
  expect(await listOutbox()).toEqual([]);
});

describe('a watched query', () => {
  async function watchPatient() {
    const results = [];
    watchQuery(database, reader => findRecord(reader, 'patient', patient.id), {
      onData: data => results.push(data),
      onError: error => results.push(error),
    });
    await flushPromises();
    return results;
  }

  test('runs again after a write to a table that it reads', async () => {
    const results = await watchPatient();

    await insertPatient();
    await flushPromises();

    expect(results).toEqual([null, patient]);
  });

  test('does not run again after a write to another table', async () => {
    const results = await watchPatient();

    await database.runTransaction(transaction =>
      deleteRecord(transaction, 'reminder', patient.id),
    );
    await flushPromises();

    expect(results).toEqual([null]);
  });
});
