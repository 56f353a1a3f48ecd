import {
  buildPrescribedAct,
  buildPrescription,
  buildTreatment,
} from '../../../dev/factories/patients';
import { createRenewalInput } from './createRenewalInput';

const previous = buildPrescription('patient', {
  startOn: '2027-01-01',
  durationDays: 10,
  photoIds: ['photo'],
});

test('starts on the day after the last day of care', () => {
  expect(createRenewalInput(previous, '2027-01-08')).toMatchObject({
    issuedOn: '2027-01-08',
    startOn: '2027-01-11',
  });
});

test('starts today when the prescription has already ended', () => {
  expect(createRenewalInput(previous, '2027-02-01').startOn).toBe('2027-02-01');
});

test('keeps the interval of an act given every 7 days', () => {
  const acts = [buildPrescribedAct({ intervalDays: 7 })];

  expect(createRenewalInput({ ...previous, acts }, '2027-01-08').startOn).toBe(
    '2027-01-15',
  );
});

test('does not copy the prior agreement of the old document', () => {
  expect(
    createRenewalInput({ ...previous, hasPriorAgreement: true }, '2027-01-08'),
  ).toMatchObject({ hasPriorAgreement: false });
});

test('does not copy the photos of the old document', () => {
  expect(createRenewalInput(previous, '2027-01-08').photoIds).toEqual([]);
});

test('continues only the treatments that ran to the last day', () => {
  const treatments = [
    buildTreatment({ drug: 'Lantus', endOn: '2027-01-10' }),
    buildTreatment({ drug: 'Amoxicilline', endOn: '2027-01-06' }),
  ];

  expect(
    createRenewalInput({ ...previous, treatments }, '2027-01-08').treatments,
  ).toMatchObject([{ drug: 'Lantus', endOn: '2027-01-20' }]);
});
