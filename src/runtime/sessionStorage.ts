import type { SessionGrant } from '../api/schema';
import { findDatabaseOwner } from '../database/repositories/databaseOwner';
import type { Reader } from '../database/schema';
import type { Services } from '../services/Services';
import type { AuthState, Session } from '../store/authStore';
import type { Runtime } from './Runtime';

const SESSION_KEY = 'session';

export async function loadAuthState(
  services: Services,
  reader: Reader,
): Promise<AuthState> {
  const owner = await findDatabaseOwner(reader);
  if (owner === null) {
    // The iOS keychain survives an uninstall, and may hold the previous installation's token.
    await services.secureStorage.removeItem(SESSION_KEY);
    return { session: null, ownerEmail: null };
  }
  const stored = await services.secureStorage.getItem(SESSION_KEY);
  return {
    session: stored === null ? null : (JSON.parse(stored) as Session),
    ownerEmail: owner.email,
  };
}

export async function saveSession(
  { services, authStore }: Runtime,
  { account, token }: SessionGrant,
): Promise<void> {
  const session = {
    nurseId: account.id,
    email: account.email,
    token,
    receivedAtMs: services.clock.getNow().getTime(),
  };
  authStore.setState({ session, ownerEmail: account.email });
  await services.secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

/** Leaves the local data, unsent work included. */
export async function clearSession({
  services,
  authStore,
}: Runtime): Promise<void> {
  authStore.setState({ session: null });
  await services.secureStorage.removeItem(SESSION_KEY);
}
