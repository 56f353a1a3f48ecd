import { createApiClient } from '../api/createApiClient';
import { openLocalDatabase } from '../database/LocalDatabase';
import { createI18n } from '../localization/createI18n';
import { loadLanguage } from '../localization/language';
import type { SqlConnection } from '../services/DatabaseStorage';
import type { Services } from '../services/Services';
import { createAuthStore } from '../store/authStore';
import { createSyncEngine } from '../sync/createSyncEngine';
import { loadAppLock } from './AppLock';
import { maintainSession } from './maintainSession';
import type { Runtime } from './Runtime';
import { loadAuthState } from './sessionStorage';

async function assembleRuntime(
  services: Services,
  connection: SqlConnection,
): Promise<Runtime> {
  const database = await openLocalDatabase(connection);
  const [authState, appLock, language] = await Promise.all([
    loadAuthState(services, database.reader),
    loadAppLock(services),
    loadLanguage(services),
  ]);
  const authStore = createAuthStore(authState);
  const api = createApiClient(
    services.transport,
    () => authStore.getState().session?.token ?? null,
  );
  const sync = createSyncEngine({ services, database, api, authStore });
  let closing: Promise<void> | null = null;

  const runtime: Runtime = {
    services,
    database,
    api,
    i18n: createI18n(language),
    authStore,
    appLock,
    sync,
    runAction: (action, ...args) =>
      database.runTransaction(transaction =>
        action({ transaction, now: services.clock.getNow() }, ...args),
      ),
    close() {
      closing ??= sync.stop().then(() => database.close());
      return closing;
    },
  };
  maintainSession(runtime);
  return runtime;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const connection = await services.databaseStorage.openConnection();
  try {
    return await assembleRuntime(services, connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
