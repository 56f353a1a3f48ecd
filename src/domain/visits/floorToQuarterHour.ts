import { addLocalMinutes } from '../dates';
import type { LocalDateTime } from '../dates';

export function floorToQuarterHour(dateTime: LocalDateTime): LocalDateTime {
  return addLocalMinutes(dateTime, -(Number(dateTime.slice(-2)) % 15));
}
