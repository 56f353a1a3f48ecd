import { assignDatabaseOwner } from '../actions/profile/assignDatabaseOwner';
import { createApiClient } from '../api/createApiClient';
import type {
  Credentials,
  PasswordResetCompletion,
  SessionGrant,
} from '../api/schema';
import type { Services } from '../services/Services';
import type { Runtime } from './Runtime';
import { saveSession } from './sessionStorage';

const MAX_DEVICE_NAME_LENGTH = 100;
const REVOCATION_TIMEOUT_MS = 3_000;

/** Never rejects: a token that the phone has discarded expires by itself. */
export async function revokeToken(
  services: Services,
  token: string,
): Promise<void> {
  await createApiClient(services.transport, () => token)
    .post('/auth/logout', undefined, { timeout: REVOCATION_TIMEOUT_MS })
    .catch(() => {});
}

async function openSession(
  runtime: Runtime,
  path: string,
  body: Credentials | PasswordResetCompletion,
): Promise<void> {
  const deviceName = runtime.services.deviceInfo
    .getDeviceName()
    .slice(0, MAX_DEVICE_NAME_LENGTH);
  const { data: grant } = await runtime.api.post<SessionGrant>(path, {
    ...body,
    deviceName,
  });
  try {
    await runtime.runAction(assignDatabaseOwner, grant.account);
  } catch (error) {
    await revokeToken(runtime.services, grant.token);
    throw error;
  }
  await runtime.appLock.unlock();
  await saveSession(runtime, grant);
}

export function signIn(
  runtime: Runtime,
  { email, password }: Credentials,
): Promise<void> {
  return openSession(runtime, '/auth/login', { email, password });
}

export function signUp(
  runtime: Runtime,
  { email, password }: Credentials,
): Promise<void> {
  return openSession(runtime, '/auth/signup', { email, password });
}

export function completePasswordReset(
  runtime: Runtime,
  completion: PasswordResetCompletion,
): Promise<void> {
  return openSession(runtime, '/auth/password-reset/complete', completion);
}

export async function requestResetCode(
  { api, i18n }: Runtime,
  email: string,
): Promise<void> {
  await api.post('/auth/password-reset', { email, language: i18n.language });
}
