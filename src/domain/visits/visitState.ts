import type { InvoiceStatus, Visit } from '../../api/schema';
import { addLocalMinutes } from '../dates';
import type { LocalDateTime } from '../dates';

export const LATE_AFTER_MINUTES = 30;

/** The time under which the round lists the visit. */
export function getVisitTime(
  visit: Pick<Visit, 'plannedAt' | 'performedAt'>,
): LocalDateTime {
  return visit.performedAt ?? visit.plannedAt;
}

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

/** invoiceStatus is null while the invoice has not been pulled; it may already be queued. */
export function isVisitFrozen(
  visit: Pick<Visit, 'invoiceId'>,
  invoiceStatus: InvoiceStatus | null,
): boolean {
  return visit.invoiceId !== null && invoiceStatus !== 'draft';
}

/** A merge can leave skipReason on a visit that another phone validated, so status is checked too. */
export function isSkippedForDayOff(visit: Visit): boolean {
  return visit.status === 'skipped' && visit.skipReason === 'day_off';
}
