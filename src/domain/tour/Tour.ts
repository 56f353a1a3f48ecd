import type { CareKind, Coordinates, Patient } from '../../api/schema';
import type { LocalDate, LocalDateTime } from '../dates';
import type { TimeWindow } from '../routing/RouteProblem';
import type { RoundPeriod } from '../visits/roundPeriod';

// Times are minutes since the midnight that starts the tour's date.

export interface TourVisit {
  id: string;
  patient: Pick<
    Patient,
    'id' | 'firstName' | 'lastName' | 'address' | 'coordinates' | 'householdId'
  >;
  plannedMinute: number;
  /** The time before any optimization. */
  usualMinute: number;
  /** When the care may start. */
  window: TimeWindow;
  durationMinutes: number;
  /** The kind of care with the narrowest window. */
  kind: CareKind;
  /** Why the visit keeps its time, if it does. */
  fixedBy: 'pin' | 'teleconsultation' | 'unknown_position' | null;
  isAtPractice: boolean;
  coordinates: Coordinates | null;
}

/** The consecutive visits of one home, which move together. Its times are those of the first one. */
export interface TourStop extends Pick<
  TourVisit,
  | 'id'
  | 'plannedMinute'
  | 'usualMinute'
  | 'window'
  | 'durationMinutes'
  | 'coordinates'
> {
  visits: TourVisit[];
}

/** The morning's or the evening's remaining stops, in their usual order. */
export interface Tour {
  date: LocalDate;
  period: RoundPeriod;
  stops: TourStop[];
  /** The last home visited, or else the home base. */
  origin: Coordinates | null;
  homeBase: Coordinates | null;
  /** The current time, or 0 for a later day. */
  earliestMinute: number;
}

export interface VisitMove {
  visitId: string;
  fromAt: LocalDateTime;
  toAt: LocalDateTime;
}
