import { screen } from '@testing-library/react-native';
import type { TestNurse } from '../../../dev/node/signUpNurse';
import { runSql } from '../../../dev/stack/postgres';
import type { Backend } from '../../../dev/stack/startBackend';
import { fillField, tapButton, tapTab } from '../harness/gestures';

export const findTodayTab = () => screen.findByRole('tab', { name: 'Today' });

export async function submitSignIn(email: string, password: string) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await tapButton('Sign in');
}

export async function signInFromWelcome({ email, password }: TestNurse) {
  await tapButton('Sign in');
  await submitSignIn(email, password);
}

export async function openSettingsEntry(name: string | RegExp) {
  await tapTab('More');
  await tapButton(/^Settings/);
  await tapButton(name);
}

export function expireSessions(backend: Backend, nurse: TestNurse) {
  return runSql(
    backend.databaseUrl,
    `UPDATE sessions SET expires_at = now() WHERE nurse_id = '${nurse.id}'`,
  );
}

/** Returns the last names of the nurse's patients on the server, one per line. */
export function listServerPatients(backend: Backend, nurse: TestNurse) {
  return runSql(
    backend.databaseUrl,
    `SELECT last_name FROM patients WHERE nurse_id = '${nurse.id}'`,
  );
}
