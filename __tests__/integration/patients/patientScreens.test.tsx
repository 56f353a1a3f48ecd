import { screen, waitFor } from '@testing-library/react-native';
import { buildPatient, buildTreatment } from '../../../dev/factories/patients';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { recordCare } from '../../../src/actions/visits/recordCare';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl, tapTab } from '../harness/gestures';
import {
  arrangePatient,
  arrangePrescription,
  listVisits,
  openPatientDetail,
  openPatients,
  validateFirstVisit,
} from './patientSteps';

const backend = setUpBackend();

async function fillNewPatientFromCard(app) {
  await app.services.cardReader.pairReader();
  await openPatients(app);
  await tapButton('Add');
  await tapButton('Read card');
  await screen.findByDisplayValue('2 48 03 69 123 045 49');
}

test('a patient read from the card opens on Patient detail once saved', async () => {
  await fillNewPatientFromCard(await openApp(await signUpNurse(backend.url)));

  await tapButton('Save');

  expect(
    await screen.findByText('78 years old · 14/03/1948'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add a prescription' }),
  ).toBeEnabled();
});

test('a duplicate patient is flagged and saved', async () => {
  await fillNewPatientFromCard((await arrangePatient(backend)).app);
  await screen.findByText(/Another record, Odette Marchand, has the same/);

  await tapButton('Save');

  expect(await screen.findByText('Open the other record')).toBeOnTheScreen();
});

test('a child’s birth date unfolds the insured person', async () => {
  await fillNewPatientFromCard(await openApp(await signUpNurse(backend.url)));
  expect(screen.queryByLabelText('Insured person')).toBeNull();

  await fillField('Birth date', '02052021');

  expect(await screen.findByLabelText('Insured person')).toBeOnTheScreen();
});

test('leaving a filled form asks first', async () => {
  await fillNewPatientFromCard(await openApp(await signUpNurse(backend.url)));

  await tapButton('Back');

  expect(await screen.findByText(/Discard your changes/)).toBeOnTheScreen();
});

test('the warning for a missing fund code leads to its field and back', async () => {
  await openPatientDetail(
    (await arrangePatient(backend, { fundCode: null })).app,
  );

  await tapButton('Add the fund code');
  await fillField('Insurance fund code', '01 691 0000');
  await tapButton('Save');

  expect(await screen.findByText('016910000')).toBeOnTheScreen();
});

test('a search hides the patients that do not match', async () => {
  const { app } = await arrangePatient(backend);
  await app.runtime.runAction(
    createPatient,
    buildPatient({ firstName: 'Thérèse', lastName: 'Lefèvre' }),
  );
  await openPatients(app);
  await screen.findByText('Odette Marchand');

  await fillField('Search patients', 'LEFEV');

  await waitFor(() => expect(screen.queryByText('Odette Marchand')).toBeNull());
  expect(screen.getByText('Thérèse Lefèvre')).toBeOnTheScreen();
});

test('a patient linked to a household shows the other member', async () => {
  const { app } = await arrangePatient(backend);
  await app.runtime.runAction(
    createPatient,
    buildPatient({ firstName: 'Louis', birthDate: '1945-06-01' }),
  );
  await openPatientDetail(app);
  await tapButton('Edit patient');

  await tapButton('Same home');
  await tapButton('Link to another patient');
  await tapControl('radio', /Louis Marchand/);
  await tapButton('Save');

  expect(
    await screen.findByRole('button', { name: /Louis Marchand/ }),
  ).toBeOnTheScreen();
});

test('tapping the contact person calls them', async () => {
  const { app } = await arrangePatient(backend, {
    contactName: 'Sylvie',
    contactPhone: '06 39 98 41 07',
  });
  await openPatientDetail(app);

  await tapButton(/Sylvie/);

  await waitFor(() =>
    expect(app.device.getState().openedUrls).toEqual(['tel:0639984107']),
  );
});

test('the history shows the treatments given', async () => {
  const treatment = buildTreatment();
  const { app, patient } = await arrangePrescription(backend, {
    treatments: [treatment],
  });
  const [visit] = await listVisits(app, patient);
  const givenTreatments = [
    { treatmentId: treatment.id, drug: 'Lovenox', dose: '4000 UI' },
  ];
  await app.runtime.runAction(recordCare, visit.id, {
    givenTreatments,
    performedActs: visit.plannedActs,
  });
  await validateFirstVisit(app, patient);
  await openPatientDetail(app);

  await tapTab('History');

  expect(await screen.findByText('Given: Lovenox, 4000 UI')).toBeOnTheScreen();
});
