import { buildPrescription } from '../../../dev/factories/patients';
import { getPrescriptionState } from './prescriptionState';

const prescription = buildPrescription('patient', {
  startOn: '2027-01-01',
  durationDays: 10,
  suspensions: [{ startOn: '2027-01-03', endOn: '2027-01-04' }],
});

test.each([
  ['upcoming', '2026-12-31'],
  ['active', '2027-01-01'],
  ['suspended', '2027-01-04'],
  ['active', '2027-01-06'],
  ['endingSoon', '2027-01-07'],
  ['endingSoon', '2027-01-10'],
  ['ended', '2027-01-11'],
])('is %s on %s', (expected, today) => {
  expect(getPrescriptionState(prescription, today)).toBe(expected);
});
