import { screen, waitFor } from '@testing-library/react-native';
import { buildPatient } from '../../../dev/factories/patients';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { runSql } from '../../../dev/stack/postgres';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { signIn } from '../../../src/runtime/session';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton } from '../harness/gestures';
import {
  expireSessions,
  listServerPatients,
  submitSignIn,
} from './accountSteps';

const backend = setUpBackend();

async function expireSessionWithUnsentPatient() {
  const nurse = await signUpNurse(backend.url);
  const app = await openApp(nurse);
  app.device.setState({ isOnline: false });
  await app.runtime.runAction(createPatient, buildPatient());
  await expireSessions(backend, nurse);
  await showScreens(app);
  app.device.setState({ isOnline: true });
  await screen.findByText('Sign in again');
  return nurse;
}

test('scenario 20: an expired token leads to Sign-in, after which unsent work is sent', async () => {
  const nurse = await expireSessionWithUnsentPatient();

  await submitSignIn(nurse.email, nurse.password);

  await waitFor(async () =>
    expect(await listServerPatients(backend, nurse)).toBe('Marchand'),
  );
});

test('another nurse cannot sign in over the data of an expired session', async () => {
  await expireSessionWithUnsentPatient();
  const otherNurse = await signUpNurse(backend.url);

  await submitSignIn(otherNurse.email, otherNurse.password);

  expect(
    await screen.findByText(/This phone holds the data of/),
  ).toBeOnTheScreen();
  expect(await listServerPatients(backend, otherNurse)).toBe('');
});

test('changing account after an expired session warns of unsent work', async () => {
  await expireSessionWithUnsentPatient();

  await tapButton('Use another account');

  expect(
    await screen.findByText('1 change has not been sent'),
  ).toBeOnTheScreen();
});

test('the first sync of the next day extends the session', async () => {
  const nurse = await signUpNurse(backend.url);
  const app = await openApp(nurse, { now: '2027-01-08T09:00' });
  const phoneSession = `nurse_id = '${nurse.id}' AND device_name = 'Pixel 9'`;
  await runSql(
    backend.databaseUrl,
    `UPDATE sessions SET expires_at = now() + interval '1 day' WHERE ${phoneSession}`,
  );

  setFakeTime(app.device, '2027-01-09T10:00');
  await app.runtime.sync.synchronize();

  const query = `SELECT extract(day FROM expires_at - now()) FROM sessions WHERE ${phoneSession}`;
  await waitFor(async () =>
    expect(await runSql(backend.databaseUrl, query)).toBe('29'),
  );
});

test('a late 401 for an earlier token leaves the new session open', async () => {
  const nurse = await signUpNurse(backend.url);
  const { runtime, services } = await openApp(nurse);
  await runtime.sync.stop();
  await expireSessions(backend, nurse);
  services.transport.interceptRequests(async (request, forwardRequest) => {
    if (request.url === '/me') {
      await signIn(runtime, nurse);
    }
    return forwardRequest();
  });

  await expect(runtime.api.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(runtime.authStore.getState().session).not.toBeNull();
});
