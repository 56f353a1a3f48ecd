import { buildPatient } from '../../../dev/factories/patients';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { seedPatients } from '../../../dev/seed/seedPatients';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { deletePatient } from '../../../src/actions/patients/deletePatient';
import { savePatientForm } from '../../../src/actions/patients/savePatientForm';
import { updatePatient } from '../../../src/actions/patients/updatePatient';
import { findRecord } from '../../../src/database/readRecords';
import { searchPatients } from '../../../src/database/repositories/patients';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  arrangePatient,
  arrangePrescription,
  listVisitDays,
  validateFirstVisit,
} from './patientSteps';

const backend = setUpBackend();

function readRecord(app, entity, id) {
  return findRecord(app.runtime.database.reader, entity, id);
}

function listPatients(app, filter = {}) {
  return searchPatients(
    app.runtime.database.reader,
    { query: '', ...filter },
    30,
  );
}

test.each([
  ['HELENE', 1],
  ['coeur hél', 1],
  ['lecoeur', 1],
  ['2 48 03', 1],
  ['helene martin', 0],
])(
  'searching "%s" finds Hélène Le Cœur %i time',
  async (query, expectedCount) => {
    const { app } = await arrangePatient(backend, {
      firstName: 'Hélène',
      lastName: 'Le Cœur',
    });

    expect(await listPatients(app, { query })).toHaveLength(expectedCount);
  },
);

test.each([
  ['inCare', '2027-01-17', 1],
  ['inCare', '2027-01-18', 0],
  ['withoutCare', '2027-01-18', 1],
  ['endingSoon', '2027-01-13', 0],
  ['endingSoon', '2027-01-14', 1],
])(
  'with care until 17 January, the filter %s on %s lists %i patient',
  async (scope, today, expectedCount) => {
    const { app } = await arrangePrescription(backend);

    expect(await listPatients(app, { care: { scope, today } })).toHaveLength(
      expectedCount,
    );
  },
);

test('twins under one SSN are not duplicates', async () => {
  const { app } = await arrangePatient(backend);

  await app.runtime.runAction(createPatient, buildPatient({ birthRank: 2 }));

  expect(await listPatients(app)).toMatchObject([
    { hasDuplicate: false },
    { hasDuplicate: false },
  ]);
});

test('saving a form keeps a field that changed while it was open', async () => {
  const { app, patient } = await arrangePatient(backend);
  await app.runtime.runAction(updatePatient, patient.id, {
    allergies: 'Latex',
  });

  await app.runtime.runAction(savePatientForm, {
    original: patient,
    values: { ...patient, memberNo: 'B1' },
  });

  expect(await readRecord(app, 'patient', patient.id)).toMatchObject({
    allergies: 'Latex',
    memberNo: 'B1',
  });
});

test('a new address clears the saved position', async () => {
  const { app, patient } = await arrangePatient(backend, {
    coordinates: { latitude: 46, longitude: 4.7 },
  });

  await app.runtime.runAction(updatePatient, patient.id, {
    address: '3 rue Haute, 69480 Anse',
  });

  expect((await readRecord(app, 'patient', patient.id)).coordinates).toBeNull();
});

test('a full exemption rescores the patient’s draft', async () => {
  const { app, patient } = await arrangePrescription(backend);
  const invoiceId = await validateFirstVisit(app, patient);

  await app.runtime.runAction(updatePatient, patient.id, {
    fullExemption: true,
  });

  expect((await readRecord(app, 'invoice', invoiceId)).fundShareCents).toBe(
    470,
  );
});

test('a patient with only a draft is erased from the server', async () => {
  const { nurse, app, patient } = await arrangePrescription(backend);
  await validateFirstVisit(app, patient);
  await app.runtime.sync.synchronize();

  await app.runtime.runAction(deletePatient, patient.id);
  await app.runtime.sync.synchronize();

  const newPhone = await openApp(nurse);
  expect(await readRecord(newPhone, 'patient', patient.id)).toBeNull();
  expect(await listVisitDays(newPhone, patient)).toEqual([]);
});

test('a deleted patient with a queued invoice keeps only the billed visit', async () => {
  const { nurse, app, patient } = await arrangePrescription(backend);
  await app.runtime.runAction(
    queueInvoice,
    await validateFirstVisit(app, patient),
  );

  await app.runtime.runAction(deletePatient, patient.id);
  await app.runtime.sync.synchronize();

  expect(await listVisitDays(await openApp(nurse), patient)).toEqual([8]);
});

test('the server accepts every record of the sample practice', async () => {
  const app = await openApp(await signUpNurse(backend.url));

  await seedPatients(app.runtime, '2027-01-08');
  await app.runtime.sync.synchronize();

  expect(await listPatients(app)).toHaveLength(25);
  expect(
    await app.runtime.database.reader
      .selectFrom('outbox')
      .select('refusal')
      .execute(),
  ).toEqual([]);
});
