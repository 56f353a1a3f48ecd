import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  buildPatient,
  buildPrescription,
} from '../../../dev/factories/patients';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl } from '../harness/gestures';
import { findTodayTab, openSettingsEntry } from './accountSteps';

const backend = setUpBackend();

/** The phone's prompt fails until the test lets it succeed. */
async function openAppAtNine() {
  return openApp(await signUpNurse(backend.url), {
    now: '2027-01-08T09:00',
    authenticationResult: 'failed',
  });
}

async function lockDuringVisitNote() {
  const app = await openAppAtNine();
  const patient = buildPatient();
  await app.runtime.runAction(createPatient, patient);
  await app.runtime.runAction(
    createPrescription,
    buildPrescription(patient.id),
  );
  await showScreens(app);
  await tapButton(/^Odette Marchand/);
  await tapButton(/^Note on this visit/);
  await fillField('Note', 'Plaie propre');
  setFakeTime(app.device, '2027-01-08T10:30');
  await screen.findByText('Chevet is locked');
  return app;
}

test('the lock leaves only its own button, even with a sheet open', async () => {
  await lockDuringVisitNote();

  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  expect(screen.queryByText(/Marchand/)).toBeNull();
});

test('an open sheet, which the phone draws above the app, gets a lock cover of its own', async () => {
  await lockDuringVisitNote();

  const sheet = within(screen.UNSAFE_getByType(Modal));

  expect(
    sheet.getByText('Chevet is locked', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('unlocking returns to the visit with the text being typed', async () => {
  const app = await lockDuringVisitNote();
  app.device.setState({ authenticationResult: 'authenticated' });

  await tapButton('Unlock');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Plaie propre',
  );
});

test('a touch postpones the lock', async () => {
  const app = await openAppAtNine();
  await showScreens(app);
  const todayTab = await findTodayTab();
  setFakeTime(app.device, '2027-01-08T09:40');

  fireEvent(todayTab, 'touchStart');
  await act(async () => setFakeTime(app.device, '2027-01-08T10:20'));

  expect(screen.queryByText('Chevet is locked')).toBeNull();
});

test('the delay chosen in Security applies', async () => {
  const app = await openAppAtNine();
  await showScreens(app);
  await openSettingsEntry(/^Security/);

  await tapControl('radio', '15 min');
  setFakeTime(app.device, '2027-01-08T09:30');

  expect(await screen.findByText('Chevet is locked')).toBeVisible();
});

test('a phone without a passcode opens and asks her to set one', async () => {
  const app = await openAppAtNine();
  app.device.setState({ authenticationResult: 'unavailable' });
  setFakeTime(app.device, '2027-01-08T11:00');

  await showScreens(app);

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(await findTodayTab()).toBeVisible();
});

test('the app is covered while it is in the background', async () => {
  const app = await openAppAtNine();
  await showScreens(app);
  await findTodayTab();

  app.device.setState({ isInForeground: false });

  expect(await screen.findByTestId('logo-cover')).toBeVisible();
});
