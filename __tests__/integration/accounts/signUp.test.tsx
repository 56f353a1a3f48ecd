import { screen, waitFor } from '@testing-library/react-native';
import { createNodePhone } from '../../../dev/node/createNodePhone';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { runSql } from '../../../dev/stack/postgres';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl } from '../harness/gestures';
import { renderApp } from '../harness/renderApp';
import { findTodayTab } from './accountSteps';

const backend = setUpBackend();

async function submitSignUp({
  email = `${createId()}@chevet.example`,
  password = 'tournee-du-matin',
} = {}) {
  const phone = createNodePhone(backend.url);
  renderApp(phone);
  await tapButton('Create an account');
  await fillField('E-mail', email);
  await fillField('Password', password);
  await tapButton('Sign up');
  return phone;
}

async function submitProfile({
  professionalId = '696012345',
  billingId = 'CAB-1',
} = {}) {
  await fillField('First name', 'Camille');
  await fillField('Last name', 'Roussel');
  await fillField('Professional ID number', professionalId);
  await fillField('Billing ID', billingId);
  await fillField('Home-base postcode', '69400');
  await tapControl('radio', 'Mountain');
  await tapButton('Continue');
}

test('a new nurse goes through her profile and Setup to Today', async () => {
  await submitSignUp();
  await submitProfile();
  await tapButton('Skip');
  await tapButton('Finish');

  expect(await findTodayTab()).toBeSelected();
});

test('the profile reaches the server without the separators that she typed', async () => {
  await submitSignUp();
  await submitProfile({ professionalId: '69 6 01234 5', billingId: 'CAB-2' });

  const query =
    "SELECT professional_id, zone FROM profiles WHERE billing_id = 'CAB-2'";
  await waitFor(async () =>
    expect(await runSql(backend.databaseUrl, query)).toBe('696012345|mountain'),
  );
});

test('a professional ID of eight digits is refused beside its field', async () => {
  await submitSignUp();
  await submitProfile({ professionalId: '69601234' });

  expect(await screen.findByText('Enter 9 digits.')).toBeVisible();
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Roussel');
});

test('an app killed before the profile is saved asks for it again', async () => {
  const phone = await submitSignUp();
  await screen.findByText('Your practice');

  screen.unmount();
  renderApp(phone);

  expect(await screen.findByText('Your practice')).toBeVisible();
});

test('Setup is not shown again after a restart', async () => {
  const phone = await submitSignUp();
  await submitProfile();
  await screen.findByText('Pair your card reader');

  screen.unmount();
  renderApp(phone);

  expect(await findTodayTab()).toBeSelected();
});

test('an e-mail that has an account is refused beside its field', async () => {
  const { email } = await signUpNurse(backend.url);

  await submitSignUp({ email });

  expect(await screen.findByText(/already has an account/)).toBeVisible();
});

test('a password of more than 72 bytes is refused by the form', async () => {
  await submitSignUp({ password: 'é'.repeat(37) });

  expect(await screen.findByText('This password is too long.')).toBeVisible();
});
