import { findRecord } from '../../database/readRecords';
import { listOptimizedVisits } from '../../database/repositories/tours';
import { updateRecord } from '../../database/writeRecords';
import { getDatePart } from '../../domain/dates';
import type { LocalDate, LocalDateTime } from '../../domain/dates';
import { getUsualTime } from '../../domain/tour/getUsualTime';
import type { VisitMove } from '../../domain/tour/Tour';
import { UserFacingError } from '../../localization/Message';
import type { ActionContext } from '../Action';
import { rescoreDates } from '../billing/rescoreDrafts';

// The order of a day's visits decides which of them carry the travel and the daily fee.
function rescoreMovedDays(
  context: ActionContext,
  times: LocalDateTime[],
): Promise<void> {
  return rescoreDates(context, [...new Set(times.map(getDatePart))]);
}

/** Applies every move, or none if one of the visits has changed since the moves were computed. */
export async function applyTourMoves(
  context: ActionContext,
  moves: VisitMove[],
): Promise<void> {
  for (const { visitId, fromAt, toAt } of moves) {
    const visit = await findRecord(context.transaction, 'visit', visitId);
    if (
      visit?.status !== 'planned' ||
      visit.plannedAt !== fromAt ||
      visit.isPinned
    ) {
      throw new UserFacingError('tour:errors.outdated');
    }
    await updateRecord(context.transaction, 'visit', visitId, {
      plannedAt: toAt,
      tourMove: { fromAt: getUsualTime(visit), toAt },
    });
  }
  await rescoreMovedDays(
    context,
    moves.map(move => move.toAt),
  );
}

export type UndoScope = 'day' | 'followingDays';

/** Puts the optimized visits of date back at their usual times. `followingDays` includes every later day. */
export async function undoTourMoves(
  context: ActionContext,
  date: LocalDate,
  scope: UndoScope,
): Promise<void> {
  const visits = (await listOptimizedVisits(context.transaction, date)).filter(
    visit => scope === 'followingDays' || getDatePart(visit.plannedAt) === date,
  );
  for (const visit of visits) {
    await updateRecord(context.transaction, 'visit', visit.id, {
      plannedAt: getUsualTime(visit),
      tourMove: null,
    });
  }
  await rescoreMovedDays(
    context,
    visits.map(visit => visit.plannedAt),
  );
}
