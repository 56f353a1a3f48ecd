import { buildPatient } from '../../../dev/factories/patients';
import { openMemoryDatabase } from '../../../dev/node/openMemoryDatabase';
import { listAllPatients } from '../../database/repositories/patientList';
import { addLocalDays } from '../../domain/dates';
import { importPatients } from './importPatients';

function runImport(database, patients) {
  return database.runTransaction(transaction =>
    importPatients({ transaction, now: new Date() }, patients),
  );
}

function buildPatients(count) {
  return Array.from({ length: count }, (_, index) =>
    buildPatient({ birthDate: addLocalDays('1948-03-14', index) }),
  );
}

test('a patient who was added since the preview is skipped', async () => {
  const database = await openMemoryDatabase();
  await runImport(database, buildPatients(1));

  await runImport(database, buildPatients(450));

  expect(await listAllPatients(database.reader)).toHaveLength(450);
});

test('a failure on the last patient saves none', async () => {
  const database = await openMemoryDatabase();
  const patients = [...buildPatients(450), buildPatient({ address: null })];

  await expect(runImport(database, patients)).rejects.toThrow('NOT NULL');

  expect(await listAllPatients(database.reader)).toEqual([]);
});
