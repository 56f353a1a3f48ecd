import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';

export const LOCK_TIMEOUTS_MINUTES = [5, 15, 30, 60, 240];

const DEFAULT_TIMEOUT_MINUTES = 60;
const MINUTE_MS = 60_000;
const STORAGE_KEY = 'appLock';

export interface AppLockState {
  isLocked: boolean;
  isInForeground: boolean;
  timeoutMinutes: number;
}

interface StoredAppLock {
  isLocked: boolean;
  timeoutMinutes: number;
  lastActivityAtMs: number;
}

/** Locks the app after a period without a touch, also across restarts. */
export class AppLock {
  readonly store: StoreApi<AppLockState>;
  private lastActivityAtMs: number;

  constructor(
    private readonly services: Services,
    { lastActivityAtMs, ...state }: StoredAppLock,
  ) {
    this.store = createStore<AppLockState>(() => ({
      ...state,
      isInForeground: true,
    }));
    this.lastActivityAtMs = lastActivityAtMs;
    this.lockIfInactive();
  }

  recordActivity(): void {
    this.lockIfInactive();
    this.lastActivityAtMs = this.services.clock.getNow().getTime();
  }

  /** The caller has authenticated the nurse. */
  async unlock(): Promise<void> {
    this.lastActivityAtMs = this.services.clock.getNow().getTime();
    this.store.setState({ isLocked: false });
    await this.saveState();
  }

  async setTimeoutMinutes(timeoutMinutes: number): Promise<void> {
    this.recordActivity();
    this.store.setState({ timeoutMinutes });
    await this.saveState();
  }

  /** Checks every minute, and when the app enters or leaves the foreground. */
  watchInactivity(): Unsubscribe {
    const checkInactivity = (): void => {
      this.lockIfInactive();
      // After a failed write the stored activity is older, so the app only locks sooner.
      this.saveState().catch(() => {});
    };
    const unsubscribeFromClock = this.services.clock.subscribe(checkInactivity);
    const unsubscribeFromLifecycle = this.services.appLifecycle.subscribe(
      isInForeground => {
        checkInactivity();
        this.store.setState({ isInForeground });
      },
    );
    return () => {
      unsubscribeFromClock();
      unsubscribeFromLifecycle();
    };
  }

  private lockIfInactive(): void {
    const inactiveMs =
      this.services.clock.getNow().getTime() - this.lastActivityAtMs;
    const wasClockSetBack = inactiveMs < -MINUTE_MS;
    if (
      wasClockSetBack ||
      inactiveMs >= this.store.getState().timeoutMinutes * MINUTE_MS
    ) {
      this.store.setState({ isLocked: true });
    }
  }

  private saveState(): Promise<void> {
    const { isLocked, timeoutMinutes } = this.store.getState();
    const stored: StoredAppLock = {
      isLocked,
      timeoutMinutes,
      lastActivityAtMs: this.lastActivityAtMs,
    };
    return this.services.keyValueStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(stored),
    );
  }
}

export async function loadAppLock(services: Services): Promise<AppLock> {
  const stored = await services.keyValueStorage.getItem(STORAGE_KEY);
  return new AppLock(
    services,
    stored === null
      ? {
          isLocked: true,
          timeoutMinutes: DEFAULT_TIMEOUT_MINUTES,
          lastActivityAtMs: 0,
        }
      : JSON.parse(stored),
  );
}

export function deleteAppLock(services: Services): Promise<void> {
  return services.keyValueStorage.removeItem(STORAGE_KEY);
}
