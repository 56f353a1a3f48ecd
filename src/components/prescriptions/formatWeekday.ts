import { addLocalDays } from '../../domain/dates';
import type { Formatters } from '../../utils/formatters';

const REFERENCE_MONDAY = '2024-01-01';

/** Names an ISO weekday: EEE gives "lun." and EEEE "lundi". */
export function formatWeekday(
  formatters: Formatters,
  weekday: number,
  pattern: 'EEE' | 'EEEE',
): string {
  return formatters.formatDateAs(
    addLocalDays(REFERENCE_MONDAY, weekday - 1),
    pattern,
  );
}
