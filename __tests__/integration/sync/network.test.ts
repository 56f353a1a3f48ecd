import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { buildPatient } from '../../../dev/factories/patients';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { updatePatient } from '../../../src/actions/patients/updatePatient';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { countUnsentWork } from '../../../src/database/repositories/unsentWork';
import { getSyncStatus } from '../../../src/domain/syncStatus';
import { storeCapturedPhoto } from '../../../src/sync/photoFiles';
import { loadSyncCursor } from '../../../src/sync/syncCursor';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { startUnresponsiveServer } from '../harness/startUnresponsiveServer';
import {
  addRecords,
  interceptNextPush,
  pushAndLoseReply,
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

const createHttpError = (request, status) =>
  new AxiosError(`status ${status}`, undefined, request, null, { status });

const waitUntilSent = ({ runtime }) =>
  waitUntil(
    'the outbox is empty',
    async () => (await countUnsentWork(runtime.database.reader)) === 0,
  );

test('scenario 1: delivers an edit and a record made while a push is in flight', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  const latePatient = buildPatient({ lastName: 'Tardif' });
  interceptNextPush(phone, async (_, forwardRequest) => {
    const response = await forwardRequest();
    await phone.runtime.runAction(updatePatient, patient.id, {
      address: 'second edit',
    });
    await phone.runtime.runAction(createPatient, latePatient);
    return response;
  });

  await phone.runtime.runAction(updatePatient, patient.id, {
    address: 'first edit',
  });
  await synchronizeApps(phone);

  expect((await readServerSnapshot(nurse)).patient).toMatchObject({
    [patient.id]: { address: 'second edit' },
    [latePatient.id]: { lastName: 'Tardif' },
  });
});

test('scenario 2: applies a push once when its reply is lost, and keeps a later edit', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  const tablet = await openApp(nurse);
  setOnline(false, phone);
  await phone.runtime.runAction(updatePatient, patient.id, {
    address: 'from the phone',
  });
  await pushAndLoseReply(phone);
  await tablet.runtime.runAction(updatePatient, patient.id, {
    address: 'from the tablet',
  });
  await synchronizeApps(tablet);
  const cursorBeforeRetry = await loadSyncCursor(tablet.runtime);

  await synchronizeApps(phone);

  expect(await listPhoneRecords(phone, 'patient')).toMatchObject([
    { address: 'from the tablet' },
  ]);
  expect(await loadSyncCursor(phone.runtime)).toBe(cursorBeforeRetry);
});

test('scenario 8: drains a backlog above the body limit in batches, and its photo separately', async () => {
  const { nurse, phone, prescription } = await startPractice(backend);
  setOnline(false, phone);
  const longText = '€'.repeat(1000);
  await addRecords(
    phone,
    'patient',
    Array.from({ length: 700 }, () =>
      buildPatient({ accessNotes: longText, allergies: longText }),
    ),
  );
  const { temporaryUris } = await phone.services.camera.capturePhotos(
    'camera',
    1,
  );
  const photoId = await storeCapturedPhoto(phone.runtime, temporaryUris[0]);
  await phone.runtime.runAction(updatePrescription, prescription.id, {
    photoIds: [photoId],
  });
  // A proxy whose limit is below the app's usual batch.
  phone.services.transport.interceptRequests((request, forwardRequest) =>
    request.data?.length > 150_000
      ? Promise.reject(createHttpError(request, 413))
      : forwardRequest(),
  );

  await synchronizeApps(phone);

  expect(await listServerRecords(nurse, 'patient')).toHaveLength(701);
  expect(
    (await nurse.api.get(`/prescriptions/${prescription.id}/photos/${photoId}`))
      .status,
  ).toBe(200);
});

test('scenario 9: retries a failed push unprompted', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  // In the background the websocket is closed, so no signal can prompt the retry.
  phone.device.setState({ isInForeground: false });
  await synchronizeApps(phone);
  const failPush = jest.fn(request =>
    Promise.reject(createHttpError(request, 503)),
  );
  interceptNextPush(phone, failPush);

  await phone.runtime.runAction(updatePatient, patient.id, {
    address: '3 rue Neuve',
  });
  await waitUntilSent(phone);

  expect(failPush).toHaveBeenCalledTimes(1);
  expect(await listServerRecords(nurse, 'patient')).toMatchObject([
    { address: '3 rue Neuve' },
  ]);
});

test('scenario 10: times out on a server that never answers, and is up to date only after the retry', async () => {
  const { phone, patient } = await startPractice(backend);
  const unresponsive = await startUnresponsiveServer();
  interceptNextPush(phone, (request, forwardRequest) => {
    request.baseURL = unresponsive.url;
    request.timeout /= 100;
    return forwardRequest();
  });
  const { store } = phone.runtime.sync;
  const statuses = ['upToDate'];
  store.subscribe(state => {
    const status = getSyncStatus({ ...state, isOnline: true });
    if (status !== statuses.at(-1)) {
      statuses.push(status);
    }
  });

  await phone.runtime.runAction(updatePatient, patient.id, {
    address: '3 rue Neuve',
  });
  await waitUntilSent(phone);
  await waitUntil('the cycle has ended', () => !store.getState().isSyncing);
  unresponsive.server.close();

  expect(statuses).toEqual(['upToDate', 'waiting', 'failed', 'upToDate']);
});

test("keeps the outbox when a captive portal answers in the server's name", async () => {
  const { phone, patient } = await startPractice(backend);
  phone.services.transport.interceptRequests(async config => ({
    status: 200,
    data: '<html></html>',
    headers: {},
    config,
  }));
  await phone.runtime.runAction(updatePatient, patient.id, {
    address: '3 rue Neuve',
  });

  await expect(synchronizeApps(phone)).rejects.toThrow('has no cursor');

  expect(await countUnsentWork(phone.runtime.database.reader)).toBe(1);
});

test('an idle sync is one request', async () => {
  const { phone } = await startPractice(backend);
  phone.device.setState({ isInForeground: false });
  await synchronizeApps(phone, phone);
  const urls = [];
  phone.services.transport.interceptRequests((request, forwardRequest) => {
    urls.push(request.url);
    return forwardRequest();
  });

  await synchronizeApps(phone);

  expect(urls).toEqual(['/sync']);
});

test('the return of the app starts a sync, even without a websocket', async () => {
  const { nurse, phone } = await startPractice(backend);
  const tablet = await openApp(nurse);
  tablet.device.setState({ isInForeground: false });
  tablet.services.transport.openSocket = () => ({ close() {} });
  await synchronizeApps(tablet);
  await addRecords(phone, 'patient', [buildPatient()]);
  await synchronizeApps(phone);

  tablet.device.setState({ isInForeground: true });

  await waitFor(async () =>
    expect(await listPhoneRecords(tablet, 'patient')).toHaveLength(2),
  );
});

test('an edit reaches a phone on another server instance unprompted', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  const secondInstance = await backend.startInstance();
  const tablet = await openApp({ ...nurse, serverUrl: secondInstance.url });

  // The first edit could also arrive through the sync that follows each connection.
  for (const address of ['first edit', 'second edit']) {
    await phone.runtime.runAction(updatePatient, patient.id, { address });
    await waitUntil(
      'the tablet has the edit',
      async () =>
        (await listPhoneRecords(tablet, 'patient'))[0].address === address,
    );
  }

  expect(await listPhoneRecords(tablet, 'patient')).toMatchObject([
    { address: 'second edit' },
  ]);
});
