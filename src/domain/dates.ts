import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** YYYY-MM-DD. Values compare correctly as strings. */
export type LocalDate = string;
/** Wall-clock time, YYYY-MM-DDTHH:mm. Values compare correctly as strings. */
export type LocalDateTime = string;
/** HH:mm. */
export type LocalTime = string;

const MILLISECONDS_PER_MINUTE = 60_000;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function toLocalDateTime(instant: Date): LocalDateTime {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Returns the instant at which the phone's clock shows `value`. */
export function toInstant(value: LocalDate | LocalDateTime): Date {
  return parseISO(value);
}

export function getDatePart(dateTime: LocalDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: LocalDateTime): LocalTime {
  return dateTime.slice(11, 16);
}

export function joinDateAndTime(
  date: LocalDate,
  time: LocalTime,
): LocalDateTime {
  return `${date}T${time}`;
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function addLocalMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

// Wall-clock arithmetic is done in UTC, which has no daylight saving.
function parseAsUtc(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}:00Z`);
}

export function addLocalMinutes(
  dateTime: LocalDateTime,
  minuteCount: number,
): LocalDateTime {
  const milliseconds =
    parseAsUtc(dateTime) + minuteCount * MILLISECONDS_PER_MINUTE;
  return new Date(milliseconds).toISOString().slice(0, 16);
}

/** Negative when `end` is before `start`. */
export function countMinutesBetween(
  start: LocalDateTime,
  end: LocalDateTime,
): number {
  return (parseAsUtc(end) - parseAsUtc(start)) / MILLISECONDS_PER_MINUTE;
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(date: LocalDate): number {
  return getISODay(parseISO(date));
}

export function getAgeInYears(birthDate: LocalDate, date: LocalDate): number {
  return differenceInYears(parseISO(date), parseISO(birthDate));
}
