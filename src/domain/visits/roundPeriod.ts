import type { Visit } from '../../api/schema';
import { getTimePart } from '../dates';
import { getCareTime } from '../scoring/performedTime';

export type RoundPeriod = 'morning' | 'evening';

// A morning round runs past noon, for the lunchtime insulin.
export const EVENING_START_TIME = '14:00';

export function getRoundPeriod(visit: Visit): RoundPeriod {
  return getTimePart(getCareTime(visit)) < EVENING_START_TIME
    ? 'morning'
    : 'evening';
}
