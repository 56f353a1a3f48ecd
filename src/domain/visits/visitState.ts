import type { Invoice, Visit } from '../../api/schema';
import { addLocalMinutes } from '../dates';
import type { LocalDateTime } from '../dates';
import { hasFrozenLines } from '../scoring/BillingRecords';

export const LATE_AFTER_MINUTES = 30;

/** An open visit is neither validated nor skipped. */
export function isVisitOpen(visit: Pick<Visit, 'status'>): boolean {
  return visit.status === 'planned' || visit.status === 'done';
}

export function getLateTime(visit: Pick<Visit, 'plannedAt'>): LocalDateTime {
  return addLocalMinutes(visit.plannedAt, LATE_AFTER_MINUTES);
}

export function isVisitLate(visit: Visit, now: LocalDateTime): boolean {
  return visit.status === 'planned' && getLateTime(visit) <= now;
}

/** invoice is null while it has not been pulled; it may already be queued. */
export function isVisitFrozen(visit: Visit, invoice: Invoice | null): boolean {
  return invoice === null ? visit.invoiceId !== null : hasFrozenLines(invoice);
}

/** An invoice that has a number was sent once, and keeps its visits. */
export function canUndoValidation(
  visit: Visit,
  invoice: Invoice | null,
): boolean {
  return (
    visit.status === 'validated' &&
    !isVisitFrozen(visit, invoice) &&
    !invoice?.number
  );
}

/** A merge can leave skipReason on a visit that another phone validated, so status is checked too. */
export function isSkippedForDayOff(visit: Visit): boolean {
  return visit.status === 'skipped' && visit.skipReason === 'day_off';
}
