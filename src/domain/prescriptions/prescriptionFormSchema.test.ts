import { buildPrescription } from '../../../dev/factories/patients';
import {
  createActInput,
  prescriptionFormSchema,
  toPrescriptionFormInput,
} from './prescriptionFormSchema';

function parseForm(overrides) {
  return prescriptionFormSchema.safeParse({
    ...toPrescriptionFormInput(buildPrescription('patient')),
    ...overrides,
  });
}

function buildActs(overrides) {
  return [{ ...createActInput('sc_injection', '08:00'), ...overrides }];
}

test('derives the quantity per day from the sorted times', () => {
  const { data } = parseForm({
    acts: buildActs({ times: ['18:00', '08:00', '08:00'] }),
  });

  expect(data.acts).toMatchObject([
    { perDay: 3, times: ['08:00', '08:00', '18:00'] },
  ]);
});

test('accepts a prescriber number with a wrong check digit', () => {
  expect(parseForm({ prescriberId: '69 1 23456 2' }).data.prescriberId).toBe(
    '691234562',
  );
});

test.each([
  ['a duration of 0 days', { durationDays: '0' }, ['durationDays']],
  ['a duration of 366 days', { durationDays: '366' }, ['durationDays']],
  ['a short prescriber number', { prescriberId: '6912' }, ['prescriberId']],
  ['neither act nor treatment', { acts: [] }, ['acts']],
  [
    'an act on no weekday',
    { acts: buildActs({ weekdays: [] }) },
    ['acts', 0, 'weekdays'],
  ],
  [
    'an interval of 1 day',
    { acts: buildActs({ intervalDays: '1' }) },
    ['acts', 0, 'intervalDays'],
  ],
])('refuses %s', (_, overrides, path) => {
  expect(parseForm(overrides).error.issues).toMatchObject([{ path }]);
});

test('reports missing acts together with other errors', () => {
  const { error } = parseForm({ acts: [], durationDays: '' });

  expect(new Set(error.issues.map(issue => issue.path[0]))).toEqual(
    new Set(['durationDays', 'acts']),
  );
});
