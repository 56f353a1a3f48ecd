import { groupBy } from '../groupBy';
import type { TimeWindow } from '../routing/RouteProblem';
import { intersectWindows, MINUTES_PER_DAY } from './minutes';
import type { TourStop, TourVisit } from './Tour';

/** The longest pause for which the nurse stays in a home between two of its visits. */
const MAX_PAUSE_MINUTES = 15;
/** Each of a home's two stops may take this part of the interval between them, so that half of it remains. */
const INTERVAL_SHARE = 1 / 4;

function createStop(visits: TourVisit[]): TourStop {
  const { id, plannedMinute, usualMinute } = visits[0]!;
  const getOffset = (visit: TourVisit): number =>
    visit.plannedMinute - plannedMinute;
  const common = intersectWindows(
    visits.map(visit => ({
      start: visit.window.start - getOffset(visit),
      end: visit.window.end - getOffset(visit),
    })),
  );
  const window =
    common.start <= common.end
      ? common
      : { start: plannedMinute, end: plannedMinute };
  return {
    id,
    visits,
    plannedMinute,
    usualMinute: Math.min(Math.max(usualMinute, window.start), window.end),
    window,
    durationMinutes: visits.reduce(
      (end, visit) => Math.max(end, getOffset(visit)) + visit.durationMinutes,
      0,
    ),
    coordinates: visits.find(visit => visit.coordinates)?.coordinates ?? null,
  };
}

function groupConsecutiveVisits(homeVisits: TourVisit[]): TourStop[] {
  const stops: TourStop[] = [];
  for (const visit of homeVisits) {
    const last = stops[stops.length - 1];
    if (
      last &&
      visit.plannedMinute <=
        last.plannedMinute + last.durationMinutes + MAX_PAUSE_MINUTES
    ) {
      stops[stops.length - 1] = createStop([...last.visits, visit]);
    } else {
      stops.push(createStop([visit]));
    }
  }
  return stops;
}

/** Returns the times at which stop keeps its order with other, and is billed as the same number of trips. */
function getSpacingWindow(
  stop: TourStop,
  other: TourStop,
  sharedTripGapMinutes: number,
): TimeWindow {
  const { usualMinute } = stop;
  const spareMinutes =
    Math.abs(other.usualMinute - usualMinute) - sharedTripGapMinutes;
  if (spareMinutes <= 0) {
    return { start: usualMinute, end: usualMinute };
  }
  const slack = Math.floor(spareMinutes * INTERVAL_SHARE);
  return other.usualMinute > usualMinute
    ? { start: 0, end: usualMinute + slack }
    : { start: usualMinute - slack, end: MINUTES_PER_DAY };
}

/** visits is one day's, in time order. Returns its stops in their usual order. */
export function createStops(
  visits: TourVisit[],
  sharedTripGapMinutes: number,
): TourStop[] {
  const visitsByHome = groupBy(
    visits,
    ({ patient }) => patient.householdId ?? patient.id,
  );
  return [...visitsByHome.values()]
    .map(groupConsecutiveVisits)
    .flatMap(homeStops =>
      homeStops.map(stop => ({
        ...stop,
        window: intersectWindows(
          homeStops.map(other =>
            other === stop
              ? stop.window
              : getSpacingWindow(stop, other, sharedTripGapMinutes),
          ),
        ),
      })),
    )
    .sort(
      (left, right) =>
        left.usualMinute - right.usualMinute || left.id.localeCompare(right.id),
    );
}
