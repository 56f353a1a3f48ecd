import { buildReminder } from '../../../dev/factories/visits';
import { addLocalMinutes } from '../dates';
import { planAlerts } from './planAlerts';

const NOW = '2027-01-08T06:00';

function buildSeries(kind, firstDueAt, reminderCount, intervalMinutes = 15) {
  return Array.from({ length: reminderCount }, (_, index) =>
    buildReminder({
      kind,
      subjectId: `subject${index}`,
      dueAt: addLocalMinutes(firstDueAt, index * intervalMinutes),
    }),
  );
}

function listFireTimes(reminders, now = NOW, lastDelayAt = null) {
  return planAlerts(reminders, now, lastDelayAt).map(alert => alert.fireAt);
}

test('a manual reminder fires at its time', () => {
  expect(listFireTimes([buildReminder({ dueAt: '2027-01-08T12:00' })])).toEqual(
    ['2027-01-08T12:00'],
  );
});

test('a manual reminder that is already due does not fire again', () => {
  expect(listFireTimes([buildReminder({ dueAt: NOW })])).toEqual([]);
});

test('twenty visits that one delay makes late raise one alert', () => {
  expect(
    listFireTimes(buildSeries('late_visit', '2027-01-08T07:00', 20, 8)),
  ).toEqual(['2027-01-08T07:00']);
});

test('the evening round has its own alert', () => {
  const reminders = [
    ...buildSeries('late_visit', '2027-01-08T07:00', 5),
    ...buildSeries('late_visit', '2027-01-08T17:30', 5),
  ];
  expect(listFireTimes(reminders)).toEqual([
    '2027-01-08T07:00',
    '2027-01-08T17:30',
  ]);
});

test('a visit that is already late silences the following ones', () => {
  expect(
    listFireTimes(
      buildSeries('late_visit', '2027-01-08T07:00', 5),
      '2027-01-08T07:05',
    ),
  ).toEqual([]);
});

test('a nurse who has just performed a late visit is not alerted again', () => {
  const reminders = buildSeries('late_visit', '2027-01-08T07:15', 5);
  expect(
    listFireTimes(reminders, '2027-01-08T07:05', '2027-01-08T07:04'),
  ).toEqual([]);
});

test('prescriptions that end together share one alert at 13:00', () => {
  expect(
    planAlerts(
      buildSeries('prescription_ending', '2027-01-08T00:00', 3, 0),
      NOW,
      null,
    ),
  ).toEqual([
    {
      id: 'prescription_ending/2027-01-08T13:00',
      kind: 'prescription_ending',
      fireAt: '2027-01-08T13:00',
      reminderCount: 3,
      subjectId: null,
    },
  ]);
});

test('a rejection received in the afternoon is notified the next day', () => {
  const reminders = buildSeries('invoice_rejected', '2027-01-08T15:00', 1);
  expect(listFireTimes(reminders, '2027-01-08T15:01')).toEqual([
    '2027-01-09T13:00',
  ]);
});

test('only the earliest twenty alerts are scheduled', () => {
  const fireTimes = listFireTimes(
    buildSeries('manual', '2027-01-08T07:00', 80, 1),
  );
  expect([fireTimes.length, fireTimes[19]]).toEqual([20, '2027-01-08T07:19']);
});
