import { expect } from '@playwright/test';
import { seedPractice } from '../../dev/seed/seedPractice';
import { runSql } from '../../dev/stack/postgres';
import { test } from './fixtures';

test.use({ viewport: { width: 1200, height: 920 }, locale: 'fr-FR' });

let nurse;

test.beforeAll(async ({ backend }) => {
  nurse = await seedPractice(backend);
});

test('the sample practice has claims in every state', async ({ backend }) => {
  const statuses = await runSql(
    backend.databaseUrl,
    `SELECT DISTINCT status FROM invoices WHERE nurse_id = '${nurse.id}' ORDER BY status`,
  );

  expect(statuses.split('\n')).toEqual([
    'acknowledged',
    'draft',
    'paid',
    'queued',
    'rejected',
    'sent',
  ]);
});

test('the control beside the phone takes the app offline', async ({
  page,
  preview,
}) => {
  await page.goto(preview.url);
  const phone = page.frameLocator('iframe');
  const signInButton = phone
    .getByRole('button', { name: 'Se connecter' })
    .last();
  await signInButton.click();
  await phone.getByLabel('E-mail', { exact: true }).fill(nurse.email);
  await phone.getByLabel('Mot de passe', { exact: true }).fill(nurse.password);
  await signInButton.click();
  await expect(phone.getByText('Prochain passage')).toBeVisible();

  await page.getByLabel('Offline').check();

  await expect(phone.getByText(/Hors ligne/)).toBeVisible();
});
