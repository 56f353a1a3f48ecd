import { countDaysBetween } from '../dates';
import type { LocalDate } from '../dates';

/** Takes each item in turn, one a day. */
export function selectItemOfDay<Item>(
  items: readonly Item[],
  date: LocalDate,
): Item | null {
  return items[countDaysBetween('1970-01-01', date) % items.length] ?? null;
}
