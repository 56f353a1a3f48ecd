import { sumBy } from '../sumBy';
import { estimateTravel } from './estimateTravel';
import type { Tour, TourStop, TourVisit } from './Tour';

export interface TimedStop {
  stop: TourStop;
  minute: number;
}

export interface ItineraryStop extends TimedStop {
  /** How long after its window the nurse would arrive. */
  lateMinutes: number;
}

export interface Itinerary {
  stops: ItineraryStop[];
  /** Rounded to 100 m. */
  km: number;
  drivingMinutes: number;
  lateMinutes: number;
}

/** Follows the stops in the order in which Today would list them. */
export function createItinerary(
  tour: Tour,
  timedStops: TimedStop[],
): Itinerary {
  const ordered = [...timedStops].sort(
    (left, right) =>
      left.minute - right.minute || left.stop.id.localeCompare(right.stop.id),
  );
  const positions = [
    tour.origin,
    ...ordered.map(({ stop }) => stop.coordinates),
    tour.homeBase,
  ];
  const legs = positions
    .slice(1)
    .map((position, index) => estimateTravel(positions[index]!, position));
  let departure = tour.earliestMinute;
  const stops = ordered.map(({ stop, minute }, index) => {
    const start = Math.max(
      departure + legs[index]!.minutes,
      minute,
      stop.window.start,
    );
    departure = start + stop.durationMinutes;
    return {
      stop,
      minute,
      lateMinutes: Math.max(0, Math.round(start - stop.window.end)),
    };
  });
  return {
    stops,
    km: Math.round(10 * sumBy(legs, leg => leg.km)) / 10,
    drivingMinutes: Math.round(sumBy(legs, leg => leg.minutes)),
    lateMinutes: sumBy(stops, stop => stop.lateMinutes),
  };
}

/** The visits of a stop keep the intervals between them. */
export function getVisitMinute(
  { stop, minute }: TimedStop,
  visit: TourVisit,
): number {
  return minute + visit.plannedMinute - stop.plannedMinute;
}
