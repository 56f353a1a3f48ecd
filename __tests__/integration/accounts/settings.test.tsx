import { screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/factories/profiles';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { updateProfile } from '../../../src/actions/profile/saveProfile';
import { findProfile } from '../../../src/database/repositories/profiles';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import { openSettingsEntry } from './accountSteps';

const backend = setUpBackend();

async function submitPasswordChange(nurse, currentPassword) {
  await showScreens(await openApp(nurse));
  await openSettingsEntry(/^Security/);
  await tapButton(/^Change password/);
  await fillField('Current password', currentPassword);
  await fillField('New password', 'tournee-du-soir');
  await tapButton('Save');
}

test('a profile edited offline reaches the server when the network returns', async () => {
  const nurse = await signUpNurse(backend.url);
  const app = await openApp(nurse);
  app.device.setState({ isOnline: false });
  await showScreens(app);
  await openSettingsEntry(/^Profile/);
  await fillField('Last name', 'Roussel-Faure');
  await tapButton('Save');
  await screen.findByText('Profile saved');

  app.device.setState({ isOnline: true });

  await waitFor(async () =>
    expect((await nurse.api.get('/me')).data.profile.lastName).toBe(
      'Roussel-Faure',
    ),
  );
});

test('saving the profile keeps a field that another phone changed meanwhile', async () => {
  const nurse = await signUpNurse(backend.url);
  const { runtime } = await openApp(nurse);
  const original = buildProfile(nurse.id);
  await nurse.api.put('/me', { ...original, zone: 'mountain' });
  await runtime.sync.synchronize();

  await runtime.runAction(updateProfile, original, {
    ...original,
    billingId: 'CAB-2',
  });

  expect(await findProfile(runtime.database.reader)).toMatchObject({
    zone: 'mountain',
    billingId: 'CAB-2',
  });
});

test('a changed password signs in', async () => {
  const nurse = await signUpNurse(backend.url);
  await submitPasswordChange(nurse, nurse.password);
  await screen.findByText('Password changed');

  const response = await nurse.api.post('/auth/login', {
    email: nurse.email,
    password: 'tournee-du-soir',
  });

  expect(response.status).toBe(200);
});

test('a wrong current password is refused beside its field', async () => {
  await submitPasswordChange(await signUpNurse(backend.url), 'wrong-password');

  expect(
    await screen.findByText('This is not your current password.'),
  ).toBeVisible();
});

test('a device signed out from the list loses its access', async () => {
  const nurse = await signUpNurse(backend.url);
  await showScreens(await openApp(nurse));
  await openSettingsEntry(/^Security/);

  await tapButton('Sign out Unknown device');
  await tapButton('Sign out this device');
  await screen.findByText('Device signed out');

  await expect(nurse.api.get('/me')).rejects.toMatchObject({ status: 401 });
});
