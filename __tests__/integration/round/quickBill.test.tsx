import { screen } from '@testing-library/react-native';
import {
  buildPatient,
  buildPrescription,
} from '../../../dev/factories/patients';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { deletePatient } from '../../../src/actions/patients/deletePatient';
import { tickAllActs } from '../../../src/actions/visits/performedActs';
import { saveQuickBill } from '../../../src/actions/visits/saveQuickBill';
import { searchPatients } from '../../../src/database/repositories/patients';
import { listPrescriptions } from '../../../src/database/repositories/prescriptions';
import { transferPhotos } from '../../../src/sync/transferPhotos';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl } from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  openNewPractice,
  waitForSubmissions,
} from './arrangeRound';

const backend = setUpBackend();

async function showCareStep(app) {
  await showScreens(app);
  await tapButton('Quick bill');
  await tapControl('radio', /Odette Marchand/);
}

async function openWithKnownPatient() {
  const practice = await openNewPractice(backend);
  const patient = buildPatient();
  await practice.app.runtime.runAction(createPatient, patient);
  return { ...practice, patient };
}

async function readCard(app) {
  await app.services.cardReader.pairReader();
  await showScreens(app);
  await tapButton('Quick bill');
  await tapButton('Read card');
}

const listPatients = app =>
  searchPatients(app.runtime.database.reader, { query: '' }, 10);

test('creates the patient, the prescription, the visit and the claim', async () => {
  const { app, nurse } = await openNewPractice(backend);
  await showScreens(app);

  await tapButton('Quick bill');
  await tapButton('New patient');
  await fillField('Last name', 'Marchand');
  await fillField('First name', 'Odette');
  await fillField('Birth date', '14/03/1948');
  await fillField('Social security number', '248036912304549');
  await fillField('Insurance fund code', '016910000');
  await tapButton('Next');
  await tapControl('checkbox', /Venous blood draw/);
  await tapButton('Next');
  await fillField('Prescriber ID', '691234561');
  await tapButton('Validate care');
  await tapButton('Send');

  await waitForSubmissions(backend, nurse, 1);
  await killScreens(app);
  const [visit] = await listVisits(app);
  expect(
    await listPrescriptions(app.runtime.database.reader, visit.patientId),
  ).toMatchObject([
    {
      id: visit.performedActs[0].prescriptionId,
      durationDays: 1,
      acts: [{ actCode: 'blood_draw' }],
    },
  ]);
});

test('the first act of a series plans the following visits', async () => {
  const { app } = await openWithKnownPatient();
  await showCareStep(app);

  await tapControl('checkbox', /^SC injection/);
  await tapButton('Next');
  await fillField('Prescriber ID', '691234561');
  await tapControl('radio', 'First of a series');
  await tapButton('7 days');
  await tapButton('Validate care');
  await screen.findByText('Total');

  await killScreens(app);
  expect(await listVisits(app)).toMatchObject([{ status: 'validated' }]);
  expect(await listVisits(app, '2027-01-14')).toMatchObject([
    { status: 'planned' },
  ]);
});

test('an act that needs no prescription skips that step', async () => {
  const { app, nurse } = await openWithKnownPatient();
  await showCareStep(app);

  await fillField(/Search.* act/, 'vaccine');
  await tapControl(
    'checkbox',
    /Vaccine, prescribed or needing no prescription/,
  );
  await tapButton('Validate care');
  await tapButton('Send');

  expect(await waitForSubmissions(backend, nurse, 1)).toHaveLength(1);
});

test('care that is on the round validates its planned visit', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app);
  await showCareStep(app);

  await tapControl('checkbox', /^SC injection/);
  await tapButton('Validate care');
  await tapButton('Send');

  expect(await screen.findByText('1 of 1 visit done')).toBeOnTheScreen();
});

test('keeps an act that was ticked twice on the planned visit', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, { times: ['09:00', '09:00'] });
  const [visit] = await listVisits(app);
  await app.runtime.runAction(tickAllActs, visit.id);
  await showCareStep(app);

  await tapControl('checkbox', /^SC injection/);
  await tapButton('Validate care');
  await screen.findByText('Total');

  await killScreens(app);
  expect((await listVisits(app))[0].performedActs).toHaveLength(2);
});

test('the card of a known patient picks their record', async () => {
  const { app } = await openWithKnownPatient();

  await readCard(app);

  expect(
    await screen.findByRole('heading', { name: 'Odette Marchand' }),
  ).toBeOnTheScreen();
});

test('the card of a twin fills a new patient', async () => {
  const { app } = await openNewPractice(backend);
  await app.runtime.runAction(
    createPatient,
    buildPatient({ firstName: 'Yvette' }),
  );

  await readCard(app);

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue(
    'Odette',
  );
});

test('going back a step keeps the prescription', async () => {
  const { app } = await openWithKnownPatient();
  await showCareStep(app);
  await tapControl('checkbox', /Venous blood draw/);
  await tapButton('Next');
  await fillField('Prescriber ID', '691234561');

  await tapButton('Back');
  await tapButton('Next');

  expect(await screen.findByLabelText('Prescriber ID')).toHaveDisplayValue(
    '691234561',
  );
});

test('a bill that fails saves no patient', async () => {
  const { app } = await openNewPractice(backend);
  const patient = buildPatient();

  const saving = app.runtime.runAction(saveQuickBill, {
    inputId: 'input',
    patient,
    isNewPatient: true,
    cardHolder: null,
    prescription: buildPrescription(patient.id),
    actCodes: [],
    details: {
      performedAt: '2027-01-08T09:00',
      careLocation: 'home',
      travel: null,
      isUrgent: false,
    },
  });

  await expect(saving).rejects.toThrow('billing:errors.noActs');
  expect(await listPatients(app)).toEqual([]);
});

describe('after the app is killed', () => {
  const listStoredInputs = ({ runtime }) =>
    runtime.database.reader
      .selectFrom('unfinishedQuickBill')
      .selectAll()
      .execute();

  async function killOnPrescriptionStep() {
    const practice = await openWithKnownPatient();
    await showCareStep(practice.app);
    await tapControl('checkbox', /Venous blood draw/);
    await tapButton('Next');
    await tapButton('Take a photo');
    await screen.findAllByLabelText(/page 1/i);
    await fillField('Prescriber ID', '691234561');
    await killScreens(practice.app);
    return practice;
  }

  test('Today leads back to the bill, at the time of its care', async () => {
    const { app } = await killOnPrescriptionStep();
    setFakeTime(app.device, '2027-01-08T15:00');
    await showScreens(app);

    await tapButton('Finish the interrupted bill');
    await tapButton('Validate care');
    await screen.findByText('Total');

    await killScreens(app);
    expect(await listVisits(app)).toMatchObject([
      {
        performedAt: '2027-01-08T09:00',
        performedActs: [{ actCode: 'blood_draw' }],
      },
    ]);
    expect(await listStoredInputs(app)).toEqual([]);
  });

  test('another patient is billed at the current time', async () => {
    const { app } = await killOnPrescriptionStep();
    await app.runtime.runAction(
      createPatient,
      buildPatient({ firstName: 'Yvette' }),
    );
    setFakeTime(app.device, '2027-01-08T15:00');
    await showScreens(app);
    await tapButton('Quick bill');
    await screen.findByText('Step 3/3');
    await tapButton('Back');
    await screen.findByText('Step 2/3');
    await tapButton('Back');

    await tapControl('radio', /Yvette Marchand/);

    expect(await screen.findByText(/^15:0\d/)).toBeOnTheScreen();
  });

  test('a new patient’s form keeps what was typed', async () => {
    const { app } = await openNewPractice(backend);
    await showScreens(app);
    await tapButton('Quick bill');
    await tapButton('New patient');
    await fillField('Last name', 'Marchand');
    await fillField('First name', 'Ode');
    await killScreens(app);
    await showScreens(app);

    await tapButton('Quick bill');

    expect(await screen.findByLabelText('First name')).toHaveDisplayValue(
      'Ode',
    );
  });

  test('the bill’s photo outlives those of abandoned forms', async () => {
    const { app } = await killOnPrescriptionStep();
    setFakeTime(app.device, '2027-01-20T09:00');

    await transferPhotos(app.runtime);

    expect(await app.services.photoStorage.listPhotoIds()).toHaveLength(1);
  });

  test('the bill can be discarded', async () => {
    const { app } = await killOnPrescriptionStep();
    await showScreens(app);
    await tapButton('Finish the interrupted bill');

    await tapButton('Close');
    await tapButton('Discard');

    await killScreens(app);
    expect(await listStoredInputs(app)).toEqual([]);
  });

  test('erasing the patient erases the bill', async () => {
    const { app, patient } = await killOnPrescriptionStep();

    await app.runtime.runAction(deletePatient, patient.id);

    expect(await listStoredInputs(app)).toEqual([]);
  });
});
