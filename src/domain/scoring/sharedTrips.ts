import type { InvoiceLine, LineReason, Visit } from '../../api/schema';
import { compareText } from '../compareText';
import { countMinutesBetween } from '../dates';
import { groupBy } from '../groupBy';
import { getVisitTravel } from '../visits/careEntries';
import { isOnSchedule } from './performedTime';
import { canBillTravel, isSiteAct } from './travel';
import type { VisitFacts } from './VisitFacts';

/** The lines of the visits whose billing can no longer change, by visit id. */
export type FrozenLines = ReadonlyMap<string, InvoiceLine[]>;

const CARRIER_REASONS: LineReason[] = [
  'home_visit',
  'dependent_patient_visit',
  'allowance_limit_reached',
];

const SITE_DESTINATION = 'teleconsultation_site';

function carriesTrip(lines: InvoiceLine[] = []): boolean {
  return lines.some(line => CARRIER_REASONS.includes(line.reason));
}

function isAtSite({ acts }: VisitFacts): boolean {
  return acts.some(({ act }) => isSiteAct(act));
}

export function countSiteTrips(
  dayVisits: VisitFacts[],
  billedLines: ReadonlyMap<string, InvoiceLine[]>,
): number {
  return dayVisits.filter(
    facts => isAtSite(facts) && carriesTrip(billedLines.get(facts.visit.id)),
  ).length;
}

/** NGAP articles 13D and 14.9.5. Returns null for a visit that shares no trip. */
function findSharedDestination(facts: VisitFacts): string | null {
  const { visit, patient } = facts;
  if (isAtSite(facts)) {
    return visit.status === 'validated' ? SITE_DESTINATION : null;
  }
  return visit.careLocation === 'home' ? patient.householdId : null;
}

// Planned times count too, because a late validation shifts a performed time by up to two hours.
function areConsecutive(earlier: VisitFacts, later: VisitFacts): boolean {
  const { sharedTripGapMinutes } = later.table.travel;
  const performedGap = countMinutesBetween(
    earlier.performedAt,
    later.performedAt,
  );
  const plannedGap = Math.abs(
    countMinutesBetween(earlier.visit.plannedAt, later.visit.plannedAt),
  );
  const areOnSchedule = [earlier, later].every(({ visit, performedAt }) =>
    isOnSchedule(visit.plannedAt, performedAt),
  );
  return (
    performedGap <= sharedTripGapMinutes ||
    (areOnSchedule && plannedGap <= sharedTripGapMinutes)
  );
}

function continuesTrip(trip: VisitFacts[], facts: VisitFacts): boolean {
  return (
    trip.some(member => areConsecutive(member, facts)) &&
    trip.every(member => member.patient.id !== facts.patient.id)
  );
}

function splitIntoTrips(destinationVisits: VisitFacts[]): VisitFacts[][] {
  const trips: VisitFacts[][] = [];
  for (const facts of destinationVisits) {
    const currentTrip = trips[trips.length - 1];
    if (currentTrip && continuesTrip(currentTrip, facts)) {
      currentTrip.push(facts);
    } else {
      trips.push([facts]);
    }
  }
  return trips;
}

function canCarryTravel({ visit, patient, acts }: VisitFacts): boolean {
  return (
    getVisitTravel(visit, patient) !== null &&
    canBillTravel(
      acts.map(({ act }) => act),
      visit.careLocation,
    )
  );
}

// NGAP article 13D: a dependent patient carries the travel if there is one.
function findCarrier(
  trip: VisitFacts[],
  frozenLines: FrozenLines,
): VisitFacts | undefined {
  const frozenCarrier = trip.find(({ visit }) =>
    carriesTrip(frozenLines.get(visit.id)),
  );
  const candidates = trip
    .filter(facts => !frozenLines.has(facts.visit.id) && canCarryTravel(facts))
    .sort(
      ({ visit: left }, { visit: right }) =>
        compareText(left.plannedAt, right.plannedAt) ||
        compareText(left.patientId, right.patientId),
    );
  return (
    frozenCarrier ??
    candidates.find(facts => facts.isDailyFeeDay) ??
    candidates[0]
  );
}

/**
 * Maps the id of each visit that shares a trip to the visit that bills it.
 * dayVisits is in time order, and includes the visits not validated yet, so that the order of
 * validation decides nothing.
 */
export function mapTripCarriers(
  dayVisits: VisitFacts[],
  frozenLines: FrozenLines,
): Map<string, Visit> {
  const trips = [...groupBy(dayVisits, findSharedDestination)].flatMap(
    ([destination, visits]) =>
      destination === null ? [] : splitIntoTrips(visits),
  );
  const carriers = new Map<string, Visit>();
  for (const trip of trips) {
    const carrier = findCarrier(trip, frozenLines);
    for (const facts of trip) {
      if (carrier !== undefined && facts !== carrier) {
        carriers.set(facts.visit.id, carrier.visit);
      }
    }
  }
  return carriers;
}
