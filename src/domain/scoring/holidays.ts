import type { HolidayRules } from '../../api/schema';
import { addLocalDays, countDaysBetween, getIsoWeekday } from '../dates';
import type { LocalDate } from '../dates';

export const SATURDAY = 6;
const SUNDAY = 7;

/** Gauss's Easter formula for the Gregorian calendar, in Lichtenberg's form. */
function getEasterDate(year: number): LocalDate {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const lunarCycleYear = year % 19;
  const moonOffset = (19 * lunarCycleYear + lunarShift) % 30;
  const moonCorrection = Math.floor(
    (moonOffset + Math.floor(lunarCycleYear / 11)) / 29,
  );
  // Both are days of March, where 32 is 1 April.
  const fullMoonDay = 21 + moonOffset - moonCorrection;
  const firstSundayDay =
    7 - ((year + Math.floor(year / 4) + 2 - solarCorrection) % 7);
  const easterDay = fullMoonDay + 7 - ((fullMoonDay - firstSundayDay) % 7);
  return addLocalDays(`${year}-03-01`, easterDay - 1);
}

export function isPublicHoliday(
  holidays: HolidayRules,
  date: LocalDate,
): boolean {
  const easterDate = getEasterDate(Number(date.slice(0, 4)));
  return (
    holidays.fixedDates.includes(date.slice(5)) ||
    holidays.daysAfterEaster.includes(countDaysBetween(easterDate, date))
  );
}

export function isSundayOrHoliday(
  holidays: HolidayRules,
  date: LocalDate,
): boolean {
  return getIsoWeekday(date) === SUNDAY || isPublicHoliday(holidays, date);
}

/** Counts Monday to Friday, without public holidays. */
export function addWorkingDays(
  holidays: HolidayRules,
  start: LocalDate,
  dayCount: number,
): LocalDate {
  let date = start;
  let remainingCount = dayCount;
  while (remainingCount > 0) {
    date = addLocalDays(date, 1);
    if (getIsoWeekday(date) < SATURDAY && !isPublicHoliday(holidays, date)) {
      remainingCount -= 1;
    }
  }
  return date;
}
