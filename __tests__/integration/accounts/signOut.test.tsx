import { screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { buildPatient } from '../../../dev/factories/patients';
import samplePhoto from '../../../dev/fakes/samplePhoto.json';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { storeCapturedPhoto } from '../../../src/sync/photoFiles';
import { getDatabaseId } from '../../../src/sync/syncCursor';
import { signOut } from '../../../src/runtime/signOut';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapTab } from '../harness/gestures';
import { stallRequests } from '../harness/stallRequests';
import { startUnresponsiveServer } from '../harness/startUnresponsiveServer';
import { arrangePrescription } from '../patients/patientSteps';
import {
  listServerPatients,
  openSettingsEntry,
  signInFromWelcome,
} from './accountSteps';

const backend = setUpBackend();

test('scenario 21: a sign-out during a sync warns first, and the next nurse sees and sends nothing of it', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  const stalledRequests = stallRequests(app);
  await app.runtime.runAction(createPatient, buildPatient());
  await showScreens(app);
  await waitUntil('a sync is in flight', () =>
    stalledRequests.some(({ signal }) => !signal.aborted),
  );
  const nextNurse = await signUpNurse(backend.url);

  await openSettingsEntry('Sign out');
  expect(
    await screen.findByText('1 change has not been sent'),
  ).toBeOnTheScreen();
  app.services.transport.interceptRequests(null);
  await tapButton('Sign out anyway');
  await signInFromWelcome(nextNurse);
  await tapTab('Patients');

  expect(await screen.findByText('No patients yet – add one')).toBeVisible();
  await createPatientOnAnotherPhone(nextNurse, 'Perrin');
  await screen.findByText(/Perrin/i);
  expect(await listServerPatients(backend, nextNurse)).toBe('Perrin');
});

/** Its arrival on the first phone shows that this phone has synced. */
async function createPatientOnAnotherPhone(nurse, lastName) {
  const { runtime } = await openApp(nurse);
  await runtime.runAction(createPatient, buildPatient({ lastName }));
  await runtime.sync.synchronize();
}

test('the warning goes once the work has been sent', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  app.device.setState({ isOnline: false });
  await app.runtime.runAction(createPatient, buildPatient());
  await showScreens(app);
  await openSettingsEntry('Sign out');
  await screen.findByText('1 change has not been sent');

  app.device.setState({ isOnline: true });

  expect(await screen.findByText('Erase and sign out')).toBeOnTheScreen();
});

test('an offline sign-out erases the token, cursor, photos and notifications', async () => {
  const { runtime, services, device } = await openApp(
    await signUpNurse(backend.url),
  );
  const cursorKey = `syncCursor/${await getDatabaseId(runtime.database.reader)}`;
  expect(await services.keyValueStorage.getItem(cursorKey)).not.toBeNull();
  await storeCapturedPhoto(runtime, samplePhoto.dataUri);
  const notification = {
    id: 'late',
    title: 'Reminder',
    body: '',
    fireAt: new Date(),
    data: {},
  };
  device.setState({ isOnline: false, scheduledNotifications: [notification] });

  await signOut(runtime);

  expect(await services.secureStorage.getItem('session')).toBeNull();
  expect(await services.keyValueStorage.getItem(cursorKey)).toBeNull();
  expect(await services.photoStorage.listPhotoIds()).toEqual([]);
  expect(device.getState().scheduledNotifications).toEqual([]);
});

test('a sign-out does not wait for a photo upload that gets no answer', async () => {
  const { app, prescription } = await arrangePrescription(backend);
  const { photoStorage } = app.services;
  const { uploadPhoto } = photoStorage;
  const { server, url } = await startUnresponsiveServer();
  photoStorage.uploadPhoto = transfer => uploadPhoto({ ...transfer, url });
  const connection = once(server, 'connection');
  await app.runtime.runAction(updatePrescription, prescription.id, {
    photoIds: [await storeCapturedPhoto(app.runtime, samplePhoto.dataUri)],
  });
  await connection;

  await signOut(app.runtime);
  server.close();

  expect(await photoStorage.listPhotoIds()).toEqual([]);
});

test('a sign-out revokes the token', async () => {
  const { runtime } = await openApp(await signUpNurse(backend.url));
  const headers = {
    Authorization: `Bearer ${runtime.authStore.getState().session.token}`,
  };

  await signOut(runtime);

  expect((await fetch(`${backend.url}/me`, { headers })).status).toBe(401);
});
