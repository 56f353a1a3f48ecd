import type { Signal } from '../api/schema';
import { countUnsentItems } from '../database/repositories/unsentWork';
import { watchQuery } from '../database/watchQuery';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createSignalListener } from './createSignalListener';
import { getDatabaseId } from './syncCursor';
import type { SyncContext } from './SyncStep';
import { createTimer } from './timers';

/** Lets actions that follow each other share a request. */
const WRITE_DELAY_MS = 100;
/** Sent on each connection: any signal may have been missed until then. */
const SUBSCRIBED_TOPIC = 'subscribed';

interface TriggerHandlers {
  requestSync(): void;
  markDue(topic?: string): void;
}

function subscribeToWrites(
  { database, sync }: SyncContext,
  requestSync: () => void,
): Unsubscribe {
  const writeTimer = createTimer(() => {
    if (sync.store.getState().pendingCount > 0) {
      requestSync();
    }
  });
  const unwatch = watchQuery(database, countUnsentItems, {
    onData(counts) {
      sync.store.setState(counts);
      writeTimer.start(WRITE_DELAY_MS);
    },
    onError: () => sync.store.setState({ lastResult: 'failed' }),
  });
  return () => {
    unwatch();
    writeTimer.cancel();
  };
}

/** Requests a sync now, and after a write, a sign-in, a signal or the return of the network or of the app. */
export function subscribeToTriggers(
  context: SyncContext,
  { requestSync, markDue }: TriggerHandlers,
): Unsubscribe {
  const { services, database, authStore } = context;
  let isInForeground = true;

  async function handleSignal({ topic, origin }: Signal): Promise<void> {
    if (origin !== (await getDatabaseId(database.reader))) {
      markDue(topic === SUBSCRIBED_TOPIC ? undefined : topic);
      requestSync();
    }
  }

  const signalListener = createSignalListener(services.transport, signal =>
    handleSignal(signal).catch(requestSync),
  );

  function handleConditionChange(): void {
    const token = authStore.getState().session?.token ?? null;
    const canListen = isInForeground && services.network.isOnline();
    signalListener.setToken(canListen ? token : null);
    requestSync();
  }

  const subscriptions = [
    subscribeToWrites(context, requestSync),
    services.network.subscribe(handleConditionChange),
    services.appLifecycle.subscribe(isActive => {
      isInForeground = isActive;
      handleConditionChange();
    }),
    authStore.subscribe(({ session }, previous) => {
      if (session !== previous.session) {
        handleConditionChange();
      }
    }),
  ];
  handleConditionChange();

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    signalListener.setToken(null);
  };
}
