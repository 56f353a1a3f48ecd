import { useSyncExternalStore } from 'react';
import { toLocalDate, toLocalDateTime } from '../domain/dates';
import type { LocalDate, LocalDateTime } from '../domain/dates';
import { useServices } from './useRuntime';

/** Renders again every minute. */
export function useNow(): LocalDateTime {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () =>
    toLocalDateTime(clock.getNow()),
  );
}

/** Renders again at midnight. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () =>
    toLocalDate(clock.getNow()),
  );
}
