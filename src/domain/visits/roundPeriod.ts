import type { Visit } from '../../api/schema';
import { getTimePart } from '../dates';
import { getVisitTime } from './visitState';

export type RoundPeriod = 'morning' | 'evening';

// A morning round runs past noon, for the lunchtime insulin.
export const EVENING_START_TIME = '14:00';

export function getRoundPeriod(visit: Visit): RoundPeriod {
  return getTimePart(getVisitTime(visit)) < EVENING_START_TIME
    ? 'morning'
    : 'evening';
}
