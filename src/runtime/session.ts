import type { Credentials, SessionGrant } from '../api/schema';
import type { Services } from '../services/Services';
import type { Session } from '../store/authStore';
import type { Runtime } from './Runtime';

const SESSION_KEY = 'session';

export async function loadSession(services: Services): Promise<Session | null> {
  const stored = await services.secureStorage.getItem(SESSION_KEY);
  return stored === null ? null : (JSON.parse(stored) as Session);
}

export async function signIn(
  runtime: Runtime,
  { email, password }: Credentials,
): Promise<void> {
  const deviceName = runtime.services.deviceInfo.getDeviceName();
  const { data } = await runtime.api.post<SessionGrant>('/auth/login', {
    email,
    password,
    deviceName,
  });
  const session = {
    nurseId: data.account.id,
    email: data.account.email,
    token: data.token,
  };
  await runtime.services.secureStorage.setItem(
    SESSION_KEY,
    JSON.stringify(session),
  );
  runtime.authStore.setState({ session });
}
