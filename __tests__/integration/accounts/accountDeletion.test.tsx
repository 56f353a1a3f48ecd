import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../dev/fakes/createFakeTransport';
import { deleteAccount } from '../../../src/runtime/deleteAccount';
import { openPractice, queueClaim } from '../claims/claimFixtures';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import { listServerPatients, openSettingsEntry } from './accountSteps';

const backend = setUpBackend();

afterEach(() => backend.gateway.updateSettings({ availability: 'up' }));

async function showAccountDeletion() {
  const { nurse, app } = await openPractice(backend);
  await showScreens(app);
  await openSettingsEntry(/^Delete my account/);
  return nurse;
}

async function submitDeletion(password) {
  await fillField('Current password', password);
  await tapButton('Delete for good');
}

function dropSyncRequests(app) {
  app.services.transport.interceptRequests((request, forwardRequest) =>
    request.url === '/sync'
      ? Promise.reject(createNetworkError(request))
      : forwardRequest(),
  );
}

async function expectDeletionRefused(app, nurse) {
  await expect(
    deleteAccount(app.runtime, { currentPassword: nurse.password }),
  ).rejects.toMatchObject({ messageKey: 'auth:accountDeletion.undelivered' });
  expect(await listServerPatients(backend, nurse)).toBe('Marchand');
}

test('a deletion erases the practice from the server and the phone', async () => {
  const nurse = await showAccountDeletion();

  await submitDeletion(nurse.password);

  // A phone that still held her data would open on "Sign in again".
  expect(await screen.findByText('Create an account')).toBeOnTheScreen();
  expect(await listServerPatients(backend, nurse)).toBe('');
});

test('a wrong password is refused beside its field', async () => {
  await showAccountDeletion();

  await submitDeletion('wrong-password');

  expect(
    await screen.findByText('This is not your current password.'),
  ).toBeVisible();
});

test('the export is offered before the deletion', async () => {
  await showAccountDeletion();

  await tapButton('Export my data');

  expect(await screen.findByText('Full archive')).toBeOnTheScreen();
});

test('a claim that has not left the phone prevents the deletion', async () => {
  const { nurse, app } = await openPractice(backend);
  dropSyncRequests(app);

  await queueClaim(app);

  await expectDeletionRefused(app, nurse);
});

test('another phone’s claim that waits for the gateway prevents the deletion', async () => {
  const { nurse, app } = await openPractice(backend);
  const tablet = await openApp(nurse);
  dropSyncRequests(app);
  backend.gateway.updateSettings({ availability: 'down' });

  await queueClaim(tablet);
  await tablet.runtime.sync.synchronize();

  await expectDeletionRefused(app, nurse);
});
