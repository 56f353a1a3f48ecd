import type { Visit, VisitAct } from '../../api/schema';
import { compareText } from '../compareText';
import type { LocalDateTime } from '../dates';
import { buildActChecklist } from '../visits/actChecklist';
import type { Occurrence } from './occurrences';

/** A visit that prescriptions generated. */
export type SlotVisit = Visit & { slotAt: LocalDateTime };

/** An act that a visit plans, or that the nurse performed beyond its plan. */
interface ListedAct {
  visit: SlotVisit;
  act: VisitAct;
  isPlanned: boolean;
}

type Matcher = (occurrence: Occurrence, listed: ListedAct) => boolean;

function isSameAct(left: VisitAct, right: VisitAct): boolean {
  return (
    left.actCode === right.actCode &&
    left.prescriptionId === right.prescriptionId
  );
}

function isHandledByNurse(visit: SlotVisit): boolean {
  return visit.status !== 'planned' || visit.plannedAt !== visit.slotAt;
}

const isUnchanged: Matcher = (occurrence, { visit, act }) =>
  occurrence.slotAt === visit.slotAt && isSameAct(occurrence, act);

const isRescheduled: Matcher = (occurrence, { visit, act, isPlanned }) =>
  isPlanned && isHandledByNurse(visit) && isSameAct(occurrence, act);

const isPrescribedAfterwards: Matcher = (
  occurrence,
  { visit, act, isPlanned },
) =>
  !isPlanned &&
  occurrence.slotAt === visit.slotAt &&
  occurrence.actCode === act.actCode;

/** The prescription now names another act in place of the listed one. */
const isCorrected: Matcher = (occurrence, { visit, act, isPlanned }) =>
  isPlanned &&
  occurrence.slotAt === visit.slotAt &&
  occurrence.prescriptionId === act.prescriptionId;

/** In order of precedence. */
const MATCHERS = [
  isUnchanged,
  isRescheduled,
  isPrescribedAfterwards,
  isCorrected,
];

/** Maps one day's occurrences to the visits that already hold them, so that none is planned a second time. */
export function assignOccurrences(
  occurrences: Occurrence[],
  visits: SlotVisit[],
): Map<Occurrence, SlotVisit> {
  const earliestFirst = [...occurrences].sort((left, right) =>
    compareText(left.slotAt, right.slotAt),
  );
  const unmatchedActs = new Set(
    visits.flatMap(visit =>
      buildActChecklist(visit).map(item => ({ ...item, visit })),
    ),
  );
  const assignments = new Map<Occurrence, SlotVisit>();
  for (const isMatch of MATCHERS) {
    for (const listed of unmatchedActs) {
      const occurrence = earliestFirst.find(
        candidate => !assignments.has(candidate) && isMatch(candidate, listed),
      );
      if (occurrence) {
        assignments.set(occurrence, listed.visit);
        unmatchedActs.delete(listed);
      }
    }
  }
  return assignments;
}
