import type { Visit, VisitAct } from '../../api/schema';
import { compareText } from '../compareText';
import type { LocalDateTime } from '../dates';
import type { Occurrence } from './occurrences';

/** A visit that prescriptions generated. */
export type SlotVisit = Visit & { slotAt: LocalDateTime };

function isSameAct(left: VisitAct, right: VisitAct): boolean {
  return (
    left.actCode === right.actCode &&
    left.prescriptionId === right.prescriptionId
  );
}

function isHandledByNurse(visit: SlotVisit): boolean {
  return visit.status !== 'planned' || visit.plannedAt !== visit.slotAt;
}

/**
 * Maps one day's occurrences to the visits that already list them. A visit that the nurse
 * performed, skipped or moved keeps its acts when their prescribed time changes, so that
 * they are not planned a second time.
 */
export function assignOccurrences(
  occurrences: Occurrence[],
  visits: SlotVisit[],
): Map<Occurrence, SlotVisit> {
  const assignments = new Map<Occurrence, SlotVisit>();

  function assignAct(
    visit: SlotVisit,
    act: VisitAct,
    candidates: Occurrence[],
  ): boolean {
    const occurrence = candidates.find(
      candidate => !assignments.has(candidate) && isSameAct(candidate, act),
    );
    if (occurrence) {
      assignments.set(occurrence, visit);
    }
    return occurrence !== undefined;
  }

  const rescheduledActs: { visit: SlotVisit; act: VisitAct }[] = [];
  for (const visit of visits) {
    const slotOccurrences = occurrences.filter(
      ({ slotAt }) => slotAt === visit.slotAt,
    );
    for (const act of visit.plannedActs) {
      const isAssigned = assignAct(visit, act, slotOccurrences);
      if (!isAssigned && isHandledByNurse(visit)) {
        rescheduledActs.push({ visit, act });
      }
    }
  }
  const earliestFirst = [...occurrences].sort((left, right) =>
    compareText(left.slotAt, right.slotAt),
  );
  for (const { visit, act } of rescheduledActs) {
    assignAct(visit, act, earliestFirst);
  }
  return assignments;
}
