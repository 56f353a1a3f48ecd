import type { LocalTime } from '../dates';

const MORNING_TIME = '08:00';
const LATER_TIMES = ['18:00', '12:00', '15:00', '10:00', '19:30'];

/** Returns the time to offer for one more occurrence a day: morning, then evening, then noon. */
export function suggestTime(times: LocalTime[]): LocalTime {
  const hasMorningTime = times.some(time => time < '12:00');
  const laterTime = LATER_TIMES.find(time => !times.includes(time));
  return hasMorningTime && laterTime ? laterTime : MORNING_TIME;
}
