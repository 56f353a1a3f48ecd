import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import {
  buildPatient,
  buildPrescription,
} from '../../../dev/factories/patients';
import { buildReminder } from '../../../dev/factories/visits';
import samplePhoto from '../../../dev/fakes/samplePhoto.json';
import { runServerCommand } from '../../../dev/stack/goServer';
import {
  createDatabaseIfAbsent,
  dropDatabase,
} from '../../../dev/stack/postgres';
import { getDataDirectory } from '../../../dev/stack/startBackend';
import { deletePatient } from '../../../src/actions/patients/deletePatient';
import { updatePatient } from '../../../src/actions/patients/updatePatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { MIGRATIONS } from '../../../src/database/migrations/migrateDatabase';
import { loadPhotoUri, storeCapturedPhoto } from '../../../src/sync/photoFiles';
import { closeApp, openApp, restartApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  addRecords,
  billVisit,
  setOnline,
  startPractice,
  synchronizeApps,
} from './practice';
import {
  listPhoneRecords,
  listServerRecords,
  readServerSnapshot,
} from './snapshots';

const backend = setUpBackend();
const runProgram = promisify(execFile);
const releasedMigrationCount = MIGRATIONS.length;

afterEach(() => {
  MIGRATIONS.length = releasedMigrationCount;
});

async function dumpDatabase() {
  const dumpPath = path.join(getDataDirectory(backend.name), 'chevet.dump');
  await runProgram('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    backend.databaseUrl,
  ]);
  return dumpPath;
}

/** The steps of docs/sync.md. */
async function restoreDatabase(dumpPath) {
  await backend.server.stop();
  await dropDatabase(backend.name);
  await createDatabaseIfAbsent(backend.name);
  await runProgram('pg_restore', [
    '--single-transaction',
    '--dbname',
    backend.databaseUrl,
    dumpPath,
  ]);
  await runServerCommand(backend.environment, ['restore']);
  await backend.startInstance(backend.server.port);
}

test('uploads again a photo that a restored backup lacks', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  const dumpPath = await dumpDatabase();
  const photoId = await storeCapturedPhoto(phone.runtime, samplePhoto.dataUri);
  const prescription = buildPrescription(patient.id, { photoIds: [photoId] });
  await phone.runtime.runAction(createPrescription, prescription);
  await synchronizeApps(phone);

  await rm(path.join(backend.environment.FILE_DIRECTORY, 'photos', nurse.id), {
    recursive: true,
  });
  await restoreDatabase(dumpPath);
  await synchronizeApps(phone);

  const { runtime } = await openApp(nurse);
  expect(await loadPhotoUri(runtime, prescription.id, photoId)).toBe(
    samplePhoto.dataUri,
  );
});

test('scenario 18: recovers from the phones what a restored backup lacks, and repeats no claim or number', async () => {
  const { nurse, phone, patient, visits } = await startPractice(backend);
  const deletedPatient = buildPatient();
  await addRecords(phone, 'patient', [deletedPatient]);
  const firstId = await billVisit(phone, visits[0].id);
  await synchronizeApps(phone);
  const dumpPath = await dumpDatabase();
  const secondId = await billVisit(phone, visits[1].id);
  await phone.runtime.runAction(deletePatient, deletedPatient.id);
  await synchronizeApps(phone);
  setOnline(false, phone);

  await restoreDatabase(dumpPath);
  const newPhone = await openApp(nurse);
  const thirdId = await billVisit(newPhone, visits[2].id);
  // Takes the server's version past the first phone's cursor.
  await addRecords(
    newPhone,
    'reminder',
    Array.from({ length: 50 }, () => buildReminder()),
  );
  await synchronizeApps(newPhone, phone);

  const server = await readServerSnapshot(nurse);
  expect(server.invoice).toMatchObject({
    [firstId]: { number: 1 },
    [secondId]: { number: 2, revision: 1 },
    [thirdId]: { number: 3 },
  });
  expect(
    backend.gateway.listSubmissions(nurse.id).map(({ invoiceId }) => invoiceId),
  ).toEqual([firstId, secondId, thirdId]);
  expect(server.visit[visits[1].id].status).toBe('validated');
  expect(Object.keys(server.patient)).toEqual([patient.id]);
  expect(await listPhoneRecords(phone, 'reminder')).toHaveLength(50);
});

test('scenario 22: keeps unsent work and fills a new column after an upgrade', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  await phone.runtime.runAction(updatePatient, patient.id, {
    allergies: 'Iode',
  });
  await synchronizeApps(phone);
  setOnline(false, phone);
  await phone.runtime.runAction(updatePatient, patient.id, {
    address: 'unsent edit',
  });
  // The database of a version that did not know the field.
  await sql`alter table patient drop column allergies`.execute(
    phone.runtime.database.reader,
  );
  await closeApp(phone);

  MIGRATIONS.push(['alter table patient add column allergies text']);
  await restartApp(phone);
  await synchronizeApps(phone);

  const expected = [{ address: 'unsent edit', allergies: 'Iode' }];
  expect(await listPhoneRecords(phone, 'patient')).toMatchObject(expected);
  expect(await listServerRecords(nurse, 'patient')).toMatchObject(expected);
});
