import type { Visit } from '../../api/schema';
import type { LocalDateTime } from '../dates';

/** Returns the time that the visit had before the optimizer moved it. A later move by the nurse replaces it. */
export function getUsualTime({
  plannedAt,
  tourMove,
}: Pick<Visit, 'plannedAt' | 'tourMove'>): LocalDateTime {
  return tourMove?.toAt === plannedAt ? tourMove.fromAt : plannedAt;
}
