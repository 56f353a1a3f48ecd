import { listPaidLines } from '../../../dev/factories/scoring';
import { loadTariffTable } from '../../../dev/loadTariffTable';
import { addLocalDays } from '../dates';
import { isPublicHoliday } from './holidays';

const NIGHT = ['NIGHT = 915'];
const DEEP_NIGHT = ['DEEP_NIGHT = 1830'];
const SUNDAY = ['SUNDAY = 850'];

const listSurcharges = (performedAt, prescription, actCodes = ['enema']) =>
  listPaidLines('surcharge', { performedAt, prescription, actCodes });

test.each([
  ['19:59', []],
  ['20:00', NIGHT],
  ['22:59', NIGHT],
  ['23:00', DEEP_NIGHT],
  ['00:00', DEEP_NIGHT],
  ['04:59', DEEP_NIGHT],
  ['05:00', NIGHT],
  ['07:59', NIGHT],
  ['08:00', []],
])('prescribed night care at %s earns %j', (time, expected) => {
  expect(
    listSurcharges(`2027-01-08T${time}`, { requiresNightCare: true }),
  ).toEqual(expected);
});

test.each([
  ['Friday at 10:00', '2027-01-08T10:00', []],
  ['Saturday at 07:59', '2027-01-09T07:59', NIGHT],
  ['Saturday at 08:00', '2027-01-09T08:00', SUNDAY],
  ['Sunday at 10:00', '2027-01-10T10:00', SUNDAY],
  ['Sunday at 20:00', '2027-01-10T20:00', NIGHT],
])('scores an urgent call on %s', (_label, performedAt, expected) => {
  expect(listSurcharges(performedAt, { isUrgent: true })).toEqual(expected);
});

test('daily care earns nothing on Saturday', () => {
  expect(
    listSurcharges('2027-01-09T10:00', { requiresDailyCare: true }),
  ).toEqual([]);
});

test('Sunday earns nothing without daily care', () => {
  expect(
    listSurcharges('2027-01-10T10:00', { requiresNightCare: true }),
  ).toEqual([]);
});

test('a Sunday night without night care earns the Sunday surcharge', () => {
  expect(
    listSurcharges('2027-01-10T06:00', { requiresDailyCare: true }),
  ).toEqual(SUNDAY);
});

test.each([
  'infusion_coordination',
  'oncology_infusion_coordination',
  'heart_failure_copd_monitoring',
])('%s earns no surcharge', actCode => {
  expect(
    listSurcharges('2027-01-10T21:00', { isUrgent: true }, [actCode]),
  ).toEqual([]);
});

test('another act of the visit still earns the surcharge', () => {
  expect(
    listSurcharges('2027-01-10T10:00', { isUrgent: true }, [
      'infusion_coordination',
      'enema',
    ]),
  ).toEqual(SUNDAY);
});

describe('public holidays', () => {
  const { holidays } = loadTariffTable('2027-01-08');

  test('are the eleven national ones', () => {
    const dates = Array.from({ length: 365 }, (_, index) =>
      addLocalDays('2027-01-01', index),
    );

    expect(
      dates
        .filter(date => isPublicHoliday(holidays, date))
        .map(date => date.slice(5)),
    ).toEqual([
      '01-01',
      '03-29',
      '05-01',
      '05-06',
      '05-08',
      '05-17',
      '07-14',
      '08-15',
      '11-01',
      '11-11',
      '12-25',
    ]);
  });

  test.each([
    '2024-04-01',
    '2025-04-21',
    '2026-04-06',
    '2028-04-17',
    '2038-04-26',
    '2049-04-19',
    '2076-04-20',
  ])('include Easter Monday on %s', date => {
    expect(isPublicHoliday(holidays, date)).toBe(true);
  });
});
