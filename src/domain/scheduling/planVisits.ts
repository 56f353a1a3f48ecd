import { dequal } from 'dequal';
import type { Prescription, Visit } from '../../api/schema';
import { addLocalMinutes, getDatePart } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { groupBy } from '../groupBy';
import { matchTeleconsultationToCare } from '../teleconsultation/teleconsultationActs';
import { isVisitOpen } from '../visits/visitState';
import { assignOccurrences } from './assignOccurrences';
import type { SlotVisit } from './assignOccurrences';
import { createPlannedVisit } from './createPlannedVisit';
import { listOccurrences } from './occurrences';
import type { Occurrence } from './occurrences';

export interface PlanInput {
  patientId: string;
  /** All of the patient's prescriptions, in the same order on every phone. */
  prescriptions: Prescription[];
  /** The patient's generated visits from fromDate on, in slot order. */
  visits: SlotVisit[];
  fromDate: LocalDate;
  today: LocalDate;
}

type PlannedCare = Pick<Visit, 'plannedActs' | 'careLocation'>;

export interface PlanChanges {
  createdVisits: Visit[];
  updatedVisits: (PlannedCare & Pick<Visit, 'id'>)[];
  deletedVisitIds: string[];
}

function toPlannedCare(occurrences: Occurrence[]): PlannedCare {
  const isAtHome = occurrences.some(
    ({ careLocation }) => careLocation === 'home',
  );
  return {
    plannedActs: occurrences.map(({ actCode, prescriptionId }) => ({
      actCode,
      prescriptionId,
    })),
    careLocation: isAtHome ? 'home' : 'practice',
  };
}

function listPrescriptionIds(visits: Visit[]): (string | null)[] {
  return visits.flatMap(visit =>
    visit.plannedActs.map(act => act.prescriptionId),
  );
}

/** Maps each prescription id to the last day before today on which its care was validated. */
function findLastValidatedDates({
  visits,
  today,
}: PlanInput): Map<string | null, LocalDate> {
  const lastDates = new Map<string | null, LocalDate>();
  for (const visit of visits) {
    const date = getDatePart(visit.slotAt);
    if (visit.status === 'validated' && date < today) {
      visit.plannedActs.forEach(act => lastDates.set(act.prescriptionId, date));
    }
  }
  return lastDates;
}

function acceptsNewActs(visit: SlotVisit): boolean {
  return (
    isVisitOpen(visit) &&
    getDatePart(visit.plannedAt) === getDatePart(visit.slotAt)
  );
}

/** A slot has one visit. If that visit takes no more acts, a new act gets the next minute. */
function findOpenSlot(
  slotAt: LocalDateTime,
  visits: SlotVisit[],
): LocalDateTime {
  const visit = visits.find(candidate => candidate.slotAt === slotAt);
  return visit === undefined || acceptsNewActs(visit)
    ? slotAt
    : findOpenSlot(addLocalMinutes(slotAt, 1), visits);
}

/** Groups the prescribed occurrences by the slot of the visit that holds them. */
function fillSlots(input: PlanInput): Map<LocalDateTime, Occurrence[]> {
  const getSlotDate = ({ slotAt }: { slotAt: LocalDateTime }): LocalDate =>
    getDatePart(slotAt);
  const visitsByDate = groupBy(input.visits, getSlotDate);
  const lastValidatedDates = findLastValidatedDates(input);
  const prescribed = input.prescriptions.flatMap(prescription =>
    listOccurrences(prescription, input.fromDate),
  );

  const planned: Occurrence[] = [];
  for (const [date, occurrences] of groupBy(prescribed, getSlotDate)) {
    const visits = visitsByDate.get(date) ?? [];
    const assignments = assignOccurrences(occurrences, visits);
    const pendingIds = listPrescriptionIds(
      visits.filter(visit => visit.status === 'planned'),
    );
    for (const occurrence of occurrences) {
      const visit = assignments.get(occurrence);
      // An act added in the middle of a series is not planned on the days already completed.
      const isDayOpen =
        date > (lastValidatedDates.get(occurrence.prescriptionId) ?? '') ||
        pendingIds.includes(occurrence.prescriptionId);
      if (visit || isDayOpen) {
        const slotAt = visit?.slotAt ?? findOpenSlot(occurrence.slotAt, visits);
        planned.push({ ...occurrence, slotAt });
      }
    }
  }
  return groupBy(planned, occurrence => occurrence.slotAt);
}

/**
 * Returns the changes that make a patient's visits match their prescriptions. Acts at one
 * time make one visit. A validated or skipped visit never changes.
 */
export function planVisits(input: PlanInput): PlanChanges {
  const slots = fillSlots(input);
  const knownIds = new Set(input.prescriptions.map(({ id }) => id));
  const changes: PlanChanges = {
    createdVisits: [],
    updatedVisits: [],
    deletedVisitIds: [],
  };

  for (const visit of input.visits) {
    const { id, status, slotAt, plannedActs, careLocation } = visit;
    const care = toPlannedCare(slots.get(slotAt) ?? []);
    slots.delete(slotAt);
    // These acts need no prescription, or belong to one that has not been pulled yet.
    const otherActs = plannedActs.filter(
      ({ prescriptionId }) =>
        prescriptionId === null || !knownIds.has(prescriptionId),
    );
    care.plannedActs.push(...otherActs);
    if (otherActs.length > 0 || status === 'done') {
      care.careLocation = careLocation;
    }
    if (status === 'planned') {
      care.plannedActs = matchTeleconsultationToCare(care);
    }
    const isPrescribed = care.plannedActs.length > 0;
    const isChanged = !dequal(care, { plannedActs, careLocation });
    if (!isPrescribed && status === 'planned') {
      changes.deletedVisitIds.push(id);
    } else if (isPrescribed && isChanged && isVisitOpen(visit)) {
      changes.updatedVisits.push({ id, ...care });
    }
  }

  changes.createdVisits = [...slots].map(([slotAt, occurrences]) =>
    createPlannedVisit({
      patientId: input.patientId,
      slotAt,
      plannedAt: slotAt,
      ...toPlannedCare(occurrences),
    }),
  );
  return changes;
}
