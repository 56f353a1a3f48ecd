import { createApiClient } from '../api/createApiClient';
import { openLocalDatabase } from '../database/LocalDatabase';
import { createI18n } from '../localization/createI18n';
import { loadLanguage } from '../localization/language';
import type { Services } from '../services/Services';
import { createAuthStore } from '../store/authStore';
import { createSyncEngine } from '../sync/createSyncEngine';
import type { Runtime } from './Runtime';
import { loadSession } from './session';

export async function createRuntime(services: Services): Promise<Runtime> {
  const database = await openLocalDatabase(
    await services.databaseStorage.openConnection(),
  );
  const authStore = createAuthStore();
  authStore.setState({ session: await loadSession(services) });
  const api = createApiClient(
    services.transport,
    () => authStore.getState().session?.token ?? null,
  );

  return {
    services,
    database,
    api,
    i18n: createI18n(await loadLanguage(services)),
    authStore,
    sync: createSyncEngine({ services, database, api, authStore }),
    runAction: (action, ...args) =>
      database.runTransaction(transaction =>
        action({ transaction, now: services.clock.getNow() }, ...args),
      ),
    close: () => database.close(),
  };
}
