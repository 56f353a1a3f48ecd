import { act, screen } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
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

const backend = setUpBackend();
const backHandlers = new Set();

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
});

/** Android calls the latest handler first, and stops at the first that returns true. */
async function pressBackButton() {
  await act(async () => [...backHandlers].reverse().some(handler => handler()));
}

async function showRound() {
  const app = await openApp(await signUpNurse(backend.url), {
    now: '2027-01-08T09:00',
    authenticationResult: 'failed',
  });
  const patient = buildPatient();
  await app.runtime.runAction(createPatient, patient);
  await app.runtime.runAction(
    createPrescription,
    buildPrescription(patient.id),
  );
  await showScreens(app);
  return app;
}

async function runWhileLocked(app, performGesture) {
  setFakeTime(app.device, '2027-01-08T10:30');
  await screen.findByText('Chevet is locked');
  await act(async () => {});
  await performGesture();
  app.device.setState({ authenticationResult: 'authenticated' });
  await tapButton('Unlock');
}

test('back returns to the previous step of Quick bill', async () => {
  await showRound();
  await tapButton('Quick bill');
  await tapControl('radio', /Odette Marchand/);
  await screen.findByRole('button', { name: 'Back' });

  await pressBackButton();

  expect(await screen.findByText('New patient')).toBeOnTheScreen();
});

test('back closes no screen behind the lock', async () => {
  const app = await showRound();
  await tapButton(/^Odette Marchand/);
  await screen.findByText(/^Note on this visit/);

  await runWhileLocked(app, pressBackButton);

  expect(await screen.findByText(/^Note on this visit/)).toBeOnTheScreen();
});

test('back closes no sheet behind the lock', async () => {
  const app = await showRound();
  await tapButton(/^Odette Marchand/);
  await tapButton(/^Note on this visit/);
  await fillField('Note', 'Plaie propre');

  await runWhileLocked(app, () =>
    screen.UNSAFE_getByType(Modal).props.onRequestClose(),
  );

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Plaie propre',
  );
});
