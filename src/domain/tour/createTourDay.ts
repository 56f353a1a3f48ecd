import type { Coordinates, TariffTable } from '../../api/schema';
import { countMinutesBetween, joinDateAndTime } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { groupBy } from '../groupBy';
import { sumBy } from '../sumBy';
import { EVENING_START_TIME, getRoundPeriod } from '../visits/roundPeriod';
import type { RoundPeriod } from '../visits/roundPeriod';
import { createStops } from './createStops';
import { createTourVisit } from './createTourVisit';
import type { TourSettings, TourVisitFacts } from './createTourVisit';
import { intersectWindows, MINUTES_PER_DAY, toMinuteOfDay } from './minutes';
import type { Tour, TourStop } from './Tour';

/** A tour starts at most this long before its usual first visit. */
const MAX_ADVANCE_MINUTES = 15;

export interface TourDayFacts {
  date: LocalDate;
  /** The day's visits in time order, whatever their status. */
  entries: TourVisitFacts[];
  settings: TourSettings;
  table: TariffTable;
  now: LocalDateTime;
}

export interface TourDay {
  tours: Tour[];
  /** The planned visits whose window has closed. They are left as they are. */
  overdueCount: number;
}

/** The nurse's own order is the only clue: a stop without a position is taken to be beside the one before it. */
function assumeMissingPositions(stops: TourStop[]): TourStop[] {
  let coordinates = stops.find(stop => stop.coordinates)?.coordinates ?? null;
  return stops.map(stop => {
    coordinates = stop.coordinates ?? coordinates;
    return { ...stop, coordinates };
  });
}

function limitAdvance(stops: TourStop[]): TourStop[] {
  const start = Math.min(
    stops[0]!.usualMinute - MAX_ADVANCE_MINUTES,
    ...stops.map(stop => stop.plannedMinute),
  );
  return stops.map(stop => ({
    ...stop,
    window: intersectWindows([stop.window, { start, end: MINUTES_PER_DAY }]),
  }));
}

function findOrigin(
  { entries, settings }: TourDayFacts,
  period: RoundPeriod,
): Coordinates | null {
  const last = entries
    .filter(
      ({ visit }) =>
        (visit.status === 'done' || visit.status === 'validated') &&
        getRoundPeriod(visit) === period,
    )
    .pop();
  const lastHome =
    last?.visit.careLocation === 'home' ? last.patient.coordinates : null;
  return lastHome ?? settings.homeBase;
}

/** The nurse goes back to her home base between the morning and the evening, so each is a tour of its own. */
export function createTourDay(facts: TourDayFacts): TourDay {
  const { date, entries, settings, table, now } = facts;
  const earliestMinute = Math.max(
    0,
    countMinutesBetween(joinDateAndTime(date, '00:00'), now),
  );
  const visits = entries
    .filter(({ visit }) => visit.status === 'planned')
    .map(entry => createTourVisit(entry, settings, table));
  const openStops = createStops(
    visits,
    table.travel.sharedTripGapMinutes,
  ).filter(stop => stop.window.end >= earliestMinute);
  const stopsByPeriod = groupBy(openStops, (stop): RoundPeriod =>
    stop.usualMinute < toMinuteOfDay(EVENING_START_TIME)
      ? 'morning'
      : 'evening',
  );
  return {
    tours: [...stopsByPeriod].map(([period, stops]) => ({
      date,
      period,
      stops: limitAdvance(assumeMissingPositions(stops)),
      origin: findOrigin(facts, period),
      homeBase: settings.homeBase,
      earliestMinute,
    })),
    overdueCount: visits.length - sumBy(openStops, stop => stop.visits.length),
  };
}
