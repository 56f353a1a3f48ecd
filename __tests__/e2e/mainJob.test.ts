import { expect } from '@playwright/test';
import { runSql } from '../../dev/stack/postgres';
import { test } from './fixtures';

function tapControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).last().click();
}

function tapButton(page, name) {
  return tapControl(page, 'button', name);
}

async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByLabel(name, { exact: true }).last().fill(text);
  }
}

async function signUp(page) {
  await tapButton(page, 'Create an account');
  await fillFields(page, {
    'E-mail': 'ines@chevet.example',
    Password: 'tournee-du-soir',
  });
  await tapButton(page, 'Sign up');
  await fillFields(page, {
    'First name': 'Inès',
    'Last name': 'Lambert',
    'Professional ID number': '696012343',
    'Billing ID': '696012343',
    'Home-base postcode': '69400',
  });
  await tapControl(page, 'radio', 'Plain');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Skip');
  await tapButton(page, 'Finish');
}

async function addPatient(page) {
  await tapControl(page, 'tab', 'Patients');
  await tapButton(page, 'Add');
  await fillFields(page, {
    'Last name': 'Marchand',
    'First name': 'Odette',
    'Birth date': '14031948',
    'Social security number': '2 48 03 69 123 045 49',
    'Insurance fund code': '016910000',
    Address: '12 rue des Tilleuls, 69400 Gleizé',
  });
  await tapButton(page, 'Save');
}

async function recordPrescription(page) {
  await tapButton(page, 'Add a prescription');
  await tapButton(page, 'Add an act');
  await fillFields(page, { 'Search for an act': 'stomie' });
  await tapControl(page, 'checkbox', /^Stoma/);
  await tapButton(page, '10 days');
  await fillFields(page, { 'Prescriber ID': '691234561' });
  await tapButton(page, 'Save');
  await expect(page.getByText('Day 1 of 10')).toBeVisible();
  await tapButton(page, 'Back');
}

test('a new nurse bills her first visit, and the gateway receives it once', async ({
  page,
  backend,
  preview,
}) => {
  await page.goto(`${preview.url}/phone.html`);
  await signUp(page);
  await page.evaluate(
    "fakeDevice.setState({ clockOffsetMs: new Date('2027-01-08T09:00') - Date.now() })",
  );
  await addPatient(page);
  await recordPrescription(page);

  await tapControl(page, 'tab', 'Today');
  await tapButton(page, /^Odette Marchand/);
  await tapButton(page, 'All done');
  await tapButton(page, 'Validate care');
  await tapButton(page, 'Send');
  await tapControl(page, 'tab', 'Claims');
  await tapControl(page, 'tab', 'Sent');

  await expect(
    page.getByRole('button', { name: /Odette Marchand.*€10\.05.*Sent/ }),
  ).toBeVisible();
  const [nurseId, ...invoice] = (
    await runSql(
      backend.databaseUrl,
      'SELECT nurse_id, number, status, total_cents FROM invoices',
    )
  ).split('|');
  expect(invoice).toEqual(['1', 'sent', '1005']);
  expect(backend.gateway.countCalls(nurseId)).toBe(1);
});
