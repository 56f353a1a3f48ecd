import { screen } from '@testing-library/react-native';
import { createNodePhone } from '../../../dev/node/createNodePhone';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { closeApp, openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import { renderApp } from '../harness/renderApp';
import { findTodayTab, signInFromWelcome } from './accountSteps';

const backend = setUpBackend();

async function requestResetMail(email) {
  renderApp(createNodePhone(backend.url));
  await tapButton('Sign in');
  await fillField('E-mail', email);
  await tapButton('Forgot your password?');
  await tapButton('Send the code');
  const findMail = () => backend.smtpSink.mails.find(({ to }) => to === email);
  await waitUntil('the mail arrives', () => findMail() !== undefined);
  return findMail();
}

test('a nurse with a profile goes straight to Today', async () => {
  renderApp(createNodePhone(backend.url));

  await signInFromWelcome(await signUpNurse(backend.url));

  expect(await findTodayTab()).toBeSelected();
});

test('a wrong password is refused and the form keeps the e-mail', async () => {
  const nurse = await signUpNurse(backend.url);
  renderApp(createNodePhone(backend.url));

  await signInFromWelcome({ ...nurse, password: 'wrong-password' });

  expect(await screen.findByText('Wrong e-mail or password.')).toBeVisible();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(nurse.email);
});

test('the stored sign-in works offline', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  app.device.setState({ isOnline: false });

  await showScreens(app);

  expect(await findTodayTab()).toBeSelected();
});

test('a token that the keychain kept through a reinstall is discarded', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  await closeApp(app);
  await app.services.databaseStorage.deleteDatabase();

  await showScreens(app);

  expect(await screen.findByText('Create an account')).toBeVisible();
  expect(await app.services.secureStorage.getItem('session')).toBeNull();
});

test('a database that cannot be opened can be tried again', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  jest
    .spyOn(app.services.databaseStorage, 'openConnection')
    .mockRejectedValueOnce(new Error('the keychain is locked'));
  await showScreens(app);
  await screen.findByText('Chevet could not open your data');

  await tapButton('Try again');

  expect(await findTodayTab()).toBeSelected();
});

test('the mailed code sets a new password and signs her in', async () => {
  const { email } = await signUpNurse(backend.url);
  const mail = await requestResetMail(email);

  await fillField('Code', mail.text.match(/\d{8}/)[0]);
  await tapButton('Continue');
  await fillField('New password', 'tournee-du-soir');
  await tapButton('Save and sign in');

  expect(await findTodayTab()).toBeSelected();
});

test('the reset mail is in the language of the app', async () => {
  const { email } = await signUpNurse(backend.url);

  expect((await requestResetMail(email)).subject).toBe('Your Chevet code');
});

test('a wrong code is refused before the new password is asked for', async () => {
  await requestResetMail((await signUpNurse(backend.url)).email);

  await fillField('Code', '00000000');
  await tapButton('Continue');

  expect(await screen.findByText(/This code is wrong/)).toBeVisible();
});
