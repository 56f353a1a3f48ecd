import { screen } from '@testing-library/react-native';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl, tapTab } from '../harness/gestures';
import {
  arrangePatient,
  arrangePrescription,
  openPatientDetail,
  openPatients,
  validateFirstVisit,
} from '../patients/patientSteps';

const backend = setUpBackend();

test('acceptance check 1: a fresh account shows an empty patient list with Add', async () => {
  const app = await openApp(await signUpNurse(backend.url));

  await openPatients(app);

  expect(
    await screen.findByText('No patients yet – add one'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
});

test('acceptance check 2: an SSN with a wrong key blocks Save with a key error', async () => {
  await openPatients(await openApp(await signUpNurse(backend.url)));
  await tapButton('Add');
  await fillField('Last name', 'Marchand');
  await fillField('First name', 'Odette');
  await fillField('Birth date', '14031948');
  await fillField('Social security number', '248036912304550');

  await tapButton('Save');

  expect(
    await screen.findByText(/The key does not match this number/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Social security number')).toHaveDisplayValue(
    '248036912304550',
  );
});

test('acceptance check 3: a 10-day prescription shows on Today on each prescribed weekday', async () => {
  const { app } = await arrangePatient(backend);
  await openPatientDetail(app);
  await tapButton('Add a prescription');
  await tapButton('Add an act');
  await tapControl('checkbox', /^SC injection/);
  await tapControl('radio', 'Some days');
  for (const weekday of ['Monday', 'Friday', 'Sunday']) {
    await tapControl('checkbox', weekday);
  }
  await tapButton('10 days');
  await fillField('Prescriber ID', '691234561');
  await tapButton('Save');
  await screen.findByText('Day 1 of 10');
  await tapButton('Back');

  await tapTab('Today');

  const expectedDays = [
    ['Friday 8', true],
    ['Saturday 9', false],
    ['Sunday 10', true],
    ['Monday 11', true],
    ['Tuesday 12', false],
    ['Wednesday 13', false],
    ['Thursday 14', false],
    ['Friday 15', true],
    ['Saturday 16', false],
    ['Sunday 17', true],
    ['Monday 18', false],
  ];
  for (const [day, hasVisit] of expectedDays) {
    await screen.findByText(`${day} January`);
    expect(
      await screen.findByText(
        hasVisit ? 'SC injection' : 'No visits on this day',
      ),
    ).toBeOnTheScreen();
    await tapButton('Next day');
  }
});

test('acceptance check 11: a deleted patient leaves the list and their sent invoice stays visible', async () => {
  const { app, patient } = await arrangePrescription(backend);
  await app.runtime.runAction(
    queueInvoice,
    await validateFirstVisit(app, patient),
  );
  await app.runtime.sync.synchronize();
  await openPatientDetail(app);

  await tapButton('Delete patient');
  await tapButton('Delete');

  expect(
    await screen.findByText('No patients yet – add one'),
  ).toBeOnTheScreen();
  await tapTab(/Claims/);
  await tapTab('Sent');
  expect(await screen.findByText('Odette Marchand')).toBeOnTheScreen();
});
