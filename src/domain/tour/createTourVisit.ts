import type {
  CareTiming,
  Coordinates,
  Patient,
  TariffTable,
  Visit,
} from '../../api/schema';
import { getTimePart } from '../dates';
import type { TimeWindow } from '../routing/RouteProblem';
import { sumBy } from '../sumBy';
import { isTeleconsultationAct } from '../teleconsultation/teleconsultationActs';
import { EVENING_START_TIME } from '../visits/roundPeriod';
import { getCareKind } from './careTimings';
import { getUsualTime } from './getUsualTime';
import { intersectWindows, MINUTES_PER_DAY, toMinuteOfDay } from './minutes';
import type { TourVisit } from './Tour';

const TELECONSULTATION_MINUTES = 20;

export interface TourVisitFacts {
  visit: Visit;
  patient: Patient;
  hasTreatment: boolean;
  /** True when a prescription asks for night care. */
  canEarnNightSurcharge: boolean;
}

export interface TourSettings {
  careTimings: CareTiming[];
  homeBase: Coordinates | null;
}

/** Returns the times around minute that are in the same half of the day and earn the same night surcharge. */
function getStableWindow(
  minute: number,
  facts: TourVisitFacts,
  table: TariffTable,
): TimeWindow {
  const { night, deepNight } = table.surcharges;
  const nightLimits = facts.canEarnNightSurcharge
    ? [night.start, night.end, deepNight.start, deepNight.end]
    : [];
  const limits = [EVENING_START_TIME, ...nightLimits].map(toMinuteOfDay);
  return {
    start: Math.max(0, ...limits.filter(limit => limit <= minute)),
    end:
      Math.min(MINUTES_PER_DAY, ...limits.filter(limit => limit > minute)) - 1,
  };
}

/** Narrowest window first. */
function listTimings(
  { visit, hasTreatment }: TourVisitFacts,
  { careTimings }: TourSettings,
  table: TariffTable,
): CareTiming[] {
  const kinds = visit.plannedActs
    .filter(plannedAct => !isTeleconsultationAct(plannedAct))
    .map(({ actCode }) => getCareKind(actCode, table.acts));
  // The treatment of an insulin visit is the insulin itself.
  if (hasTreatment && !kinds.includes('insulin')) {
    kinds.push('medication');
  }
  return careTimings
    .filter(({ kind }) => kinds.includes(kind))
    .sort(
      (left, right) =>
        left.earlyMinutes +
        left.lateMinutes -
        (right.earlyMinutes + right.lateMinutes),
    );
}

function findFixedReason(
  visit: Visit,
  coordinates: Coordinates | null,
): TourVisit['fixedBy'] {
  if (visit.plannedActs.some(isTeleconsultationAct)) {
    return 'teleconsultation';
  }
  if (coordinates === null) {
    return 'unknown_position';
  }
  return visit.isPinned ? 'pin' : null;
}

export function createTourVisit(
  facts: TourVisitFacts,
  settings: TourSettings,
  table: TariffTable,
): TourVisit {
  const { visit, patient } = facts;
  const isAtPractice = visit.careLocation === 'practice';
  const coordinates = isAtPractice ? settings.homeBase : patient.coordinates;
  const fixedBy = findFixedReason(visit, coordinates);
  const timings = listTimings(facts, settings, table);
  const plannedMinute = toMinuteOfDay(getTimePart(visit.plannedAt));
  const usualMinute = fixedBy
    ? plannedMinute
    : toMinuteOfDay(getTimePart(getUsualTime(visit)));
  const careWindows = timings.map(({ earlyMinutes, lateMinutes }) => ({
    start: usualMinute - earlyMinutes,
    end: usualMinute + lateMinutes,
  }));
  return {
    id: visit.id,
    patient,
    plannedMinute,
    usualMinute,
    window: fixedBy
      ? { start: plannedMinute, end: plannedMinute }
      : intersectWindows([
          getStableWindow(usualMinute, facts, table),
          ...careWindows,
        ]),
    durationMinutes:
      sumBy(timings, timing => timing.durationMinutes) +
      (fixedBy === 'teleconsultation' ? TELECONSULTATION_MINUTES : 0),
    kind: timings[0]?.kind ?? 'other',
    fixedBy,
    isAtPractice,
    coordinates,
  };
}
