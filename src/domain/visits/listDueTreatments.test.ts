import { buildPrescription } from '../../../dev/factories/patients';
import { buildTreatment, buildVisit } from '../../../dev/factories/visits';
import { listDueTreatments } from './listDueTreatments';

const MORNING = buildVisit('patient', { plannedAt: '2027-01-08T08:00' });
const EVENING = buildVisit('patient', { plannedAt: '2027-01-08T18:00' });

function countPerVisit(visits, treatment, prescription = {}) {
  const prescriptions = [
    buildPrescription('patient', {
      treatments: [buildTreatment(treatment)],
      ...prescription,
    }),
  ];
  return visits.map(
    visit => listDueTreatments(visit, visits, prescriptions).length,
  );
}

test('a treatment without times is due at every visit', () => {
  expect(countPerVisit([MORNING, EVENING], { times: [] })).toEqual([1, 1]);
});

test('a dose is due at the nearest visit', () => {
  expect(countPerVisit([MORNING, EVENING], { times: ['20:00'] })).toEqual([
    0, 1,
  ]);
});

test('a dose halfway between two visits is due once', () => {
  expect(countPerVisit([MORNING, EVENING], { times: ['13:00'] })).toEqual([
    1, 0,
  ]);
});

test('a visit moved within the day keeps its dose', () => {
  const moved = {
    ...MORNING,
    slotAt: '2027-01-08T08:00',
    plannedAt: '2027-01-08T19:00',
  };
  expect(countPerVisit([moved, EVENING], { times: ['08:00'] })).toEqual([1, 0]);
});

test.each([
  ['2027-01-08', 1],
  ['2027-01-07', 0],
])('a treatment that ends on %s is due %i time', (endOn, expected) => {
  expect(countPerVisit([MORNING], { endOn })).toEqual([expected]);
});

test.each([
  ['has not started', { startOn: '2027-01-09' }],
  ['was ended', { endedOn: '2027-01-08' }],
  [
    'is suspended',
    { suspensions: [{ startOn: '2027-01-08', endOn: '2027-01-09' }] },
  ],
])('nothing is due when the prescription %s', (_state, prescription) => {
  expect(countPerVisit([MORNING], {}, prescription)).toEqual([0]);
});
