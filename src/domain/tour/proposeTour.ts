import { joinDateAndTime } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { optimizeRoute } from '../routing/optimizeRoute';
import type { RouteProblem } from '../routing/RouteProblem';
import { sumBy } from '../sumBy';
import { createItinerary, getVisitMinute } from './createItinerary';
import type { Itinerary, TimedStop } from './createItinerary';
import { estimateTravel } from './estimateTravel';
import { formatMinuteOfDay, MINUTES_PER_DAY } from './minutes';
import type { Tour, TourStop, VisitMove } from './Tour';

export interface TourProposal {
  tour: Tour;
  current: Itinerary;
  /** Equals current when nothing better was found. */
  proposed: Itinerary;
  moves: VisitMove[];
}

function createRouteProblem({
  stops,
  origin,
  homeBase,
  earliestMinute,
}: Tour): RouteProblem {
  const departures = [{ coordinates: origin, durationMinutes: 0 }, ...stops];
  const destinations = [homeBase, ...stops.map(stop => stop.coordinates)];
  return {
    travelMinutes: departures.map(({ coordinates, durationMinutes }) =>
      destinations.map(
        destination =>
          durationMinutes + estimateTravel(coordinates, destination).minutes,
      ),
    ),
    // A late evening may end after midnight.
    timeWindows: [
      { start: earliestMinute, end: 2 * MINUTES_PER_DAY },
      ...stops.map(stop => stop.window),
    ],
  };
}

/** Returns, for each stop, the latest start that delays neither it nor a following stop past its usual time. */
function listPreferredMinutes(stops: TourStop[]): number[] {
  const minutes = stops.map(stop => stop.usualMinute);
  for (let index = stops.length - 2; index >= 0; index--) {
    const { coordinates, durationMinutes, usualMinute, window } = stops[index]!;
    const travel = estimateTravel(coordinates, stops[index + 1]!.coordinates);
    const latest = minutes[index + 1]! - travel.minutes - durationMinutes;
    minutes[index] = Math.max(window.start, Math.min(usualMinute, latest));
  }
  return minutes;
}

/** A stop that cannot be reached in time is still planned within its window. */
function scheduleStops(tour: Tour, stops: TourStop[]): TimedStop[] {
  const preferredMinutes = listPreferredMinutes(stops);
  let departure = tour.earliestMinute;
  let position = tour.origin;
  return stops.map((stop, index) => {
    const arrival =
      departure + estimateTravel(position, stop.coordinates).minutes;
    const start = Math.min(
      Math.max(arrival, stop.window.start, preferredMinutes[index]!),
      stop.window.end,
    );
    departure = start + stop.durationMinutes;
    position = stop.coordinates;
    return { stop, minute: Math.floor(start) };
  });
}

function isImprovement(current: Itinerary, candidate: Itinerary): boolean {
  // An earlier optimization may have used a window that the nurse has narrowed since.
  const isOutdated = current.stops.some(
    ({ stop, minute }) =>
      minute < stop.window.start || minute > stop.window.end,
  );
  return (
    isOutdated ||
    (candidate.lateMinutes - current.lateMinutes || candidate.km - current.km) <
      0
  );
}

function listMoves(date: LocalDate, { stops }: Itinerary): VisitMove[] {
  const toDateTime = (minute: number): LocalDateTime =>
    joinDateAndTime(date, formatMinuteOfDay(minute));
  return stops
    .flatMap(timedStop =>
      timedStop.stop.visits.map(visit => ({
        visitId: visit.id,
        fromAt: toDateTime(visit.plannedMinute),
        toAt: toDateTime(getVisitMinute(timedStop, visit)),
      })),
    )
    .filter(({ fromAt, toAt }) => fromAt !== toAt);
}

/** Meeting the windows comes first, and a shorter distance second. */
export async function proposeTour(
  tour: Tour,
  timeLimitMs?: number,
): Promise<TourProposal> {
  const order = await optimizeRoute({
    ...createRouteProblem(tour),
    timeLimitMs,
  });
  const orderedStops = order.map(stopNumber => tour.stops[stopNumber - 1]!);
  const candidate = createItinerary(tour, scheduleStops(tour, orderedStops));
  const current = createItinerary(
    tour,
    tour.stops.map(stop => ({ stop, minute: stop.plannedMinute })),
  );
  const proposed = isImprovement(current, candidate) ? candidate : current;
  return { tour, current, proposed, moves: listMoves(tour.date, proposed) };
}

/** A saving is negative when meeting the windows takes a longer route. */
export function sumSavings(proposals: TourProposal[]): {
  km: number;
  minutes: number;
} {
  return {
    km:
      sumBy(proposals, ({ current, proposed }) =>
        Math.round(10 * (current.km - proposed.km)),
      ) / 10,
    minutes: sumBy(
      proposals,
      ({ current, proposed }) =>
        current.drivingMinutes - proposed.drivingMinutes,
    ),
  };
}
