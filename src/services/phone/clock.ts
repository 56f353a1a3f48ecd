import type { Clock } from '../Clock';
import { appLifecycle } from './appLifecycle';

const MINUTE_MS = 60_000;

export const clock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    let timer = scheduleTick();

    function scheduleTick(): ReturnType<typeof setTimeout> {
      return setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function handleTick(): void {
      clearTimeout(timer);
      timer = scheduleTick();
      listener();
    }

    // Timers pause in the background.
    const unsubscribe = appLifecycle.subscribe(
      isActive => isActive && handleTick(),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  },
};
