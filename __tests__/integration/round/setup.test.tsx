import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/factories/profiles';
import { createNodePhone } from '../../../dev/node/createNodePhone';
import { createId } from '../../../src/domain/identifiers/recordIds';
import '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl, tapTab } from '../harness/gestures';
import { renderApp } from '../harness/renderApp';

const backend = setUpBackend();

async function openSetup(deviceState = {}) {
  const profile = buildProfile(createId());
  renderApp(createNodePhone(backend.url, deviceState));
  await tapButton('Create an account');
  await fillField('E-mail', `${createId()}@chevet.example`);
  await fillField('Password', 'tournee-du-matin');
  await tapButton('Sign up');
  await fillField('First name', profile.firstName);
  await fillField('Last name', profile.lastName);
  await fillField('Professional ID number', profile.professionalId);
  await fillField('Billing ID', profile.billingId);
  await fillField('Home-base postcode', '69400');
  await tapButton('Continue');
}

async function finishAndOpenSettings() {
  await tapButton('Finish');
  await tapTab('More');
  await tapButton(/^Settings/);
}

test('pairs a reader', async () => {
  await openSetup();

  await tapButton('Pair a reader');
  await finishAndOpenSettings();

  expect(await screen.findByText('Paired')).toBeOnTheScreen();
});

test('explains denied Bluetooth and continues in degraded mode', async () => {
  await openSetup({ deniedPermissions: ['bluetooth'] });

  await tapButton('Pair a reader');
  await screen.findByText('Bluetooth is not allowed');
  await tapButton('Skip');
  await finishAndOpenSettings();

  expect(
    await screen.findByText('Not paired: degraded mode'),
  ).toBeOnTheScreen();
});

test('shows only the chosen optional service afterwards', async () => {
  await openSetup();
  await tapButton('Skip');

  await tapControl('switch', 'Accounting');
  await tapButton('Finish');
  await tapTab('More');

  expect(await screen.findByText('Income and expenses')).toBeOnTheScreen();
  expect(screen.queryByText('Tour optimizer')).toBeNull();
});
