import { clearSyncCursor } from '../sync/syncCursor';
import { deleteAppLock } from './AppLock';
import type { Runtime } from './Runtime';
import { revokeToken } from './session';
import { clearSession } from './sessionStorage';

/**
 * Closes runtime and erases the nurse's data from the phone, unsent work included.
 * The database goes last: until then it names its owner, so after a crash no other account can reach what is left.
 */
async function eraseLocalData(runtime: Runtime): Promise<void> {
  const { services, i18n } = runtime;
  await clearSession(runtime);
  await runtime.sync.stop();
  await services.notifications.replaceSchedule([], i18n.t('reminders:title'));
  await services.photoStorage.deleteAllPhotos();
  await deleteAppLock(services);
  await clearSyncCursor(runtime);
  await runtime.close();
  await services.databaseStorage.deleteDatabase();
}

/** Works offline too. runtime cannot be used afterwards. */
export async function signOut(runtime: Runtime): Promise<void> {
  const { session } = runtime.authStore.getState();
  await Promise.all([
    eraseLocalData(runtime),
    session && revokeToken(runtime.services, session.token),
  ]);
}
