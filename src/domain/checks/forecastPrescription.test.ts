import {
  buildPatient,
  buildPrescribedAct,
  buildPrescription,
} from '../../../dev/factories/patients';
import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { loadPrescriptionForecast } from '../../database/repositories/prescriptionForecast';

async function forecastAct(actCode, overrides = {}, patient = buildPatient()) {
  const { database } = await openBillingFixture();
  const prescription = buildPrescription(patient.id, {
    acts: [buildPrescribedAct({ actCode })],
    photoIds: ['photo'],
    requiresDailyCare: true,
    ...overrides,
  });
  return loadPrescriptionForecast(database.reader, patient, prescription);
}

const listCodes = forecast => forecast.findings.map(finding => finding.code);

test('gives the range of a visit, with Sundays and the usual travel', async () => {
  const patient = buildPatient({
    usualTravel: { zone: 'plain', roundTripKm: 10 },
  });

  expect((await forecastAct('enema', {}, patient)).amountsByTime).toEqual([
    { time: '09:00', minCents: 1490, maxCents: 2340 },
  ]);
});

test('totals a year with its 52 Sundays and 10 other holidays', async () => {
  const forecast = await forecastAct('enema', { durationDays: 365 });

  expect(forecast).toMatchObject({ visitCount: 365, totalCents: 419_525 });
});

test('follows a tariff change', async () => {
  const forecast = await forecastAct('enema', {
    startOn: '2026-10-07',
    durationDays: 40,
    requiresDailyCare: false,
  });

  expect(forecast.totalCents).toBe(38_400);
});

test.each([
  ['enema', {}, []],
  ['treatment_monitoring', { durationDays: 15 }, []],
  ['treatment_monitoring', { durationDays: 16 }, ['count_exceeded']],
  [
    'medication_administration',
    { durationDays: 90 },
    ['prior_agreement_needed'],
  ],
  ['iv_injection_child', {}, ['patient_too_old']],
  ['daily_fee_light', {}, ['bsi_missing']],
  ['enema', { requiresDailyCare: false }, ['sunday_not_prescribed']],
  [
    'enema',
    { issuedOn: '2024-01-20', startOn: '2024-01-20' },
    ['no_tariff_for_date'],
  ],
])('%s with %j gives %j', async (actCode, overrides, expected) => {
  expect(listCodes(await forecastAct(actCode, overrides))).toEqual(expected);
});

test('suggests night care for a visit before 08:00', async () => {
  const acts = [buildPrescribedAct({ times: ['07:00'] })];

  expect(listCodes(await forecastAct('sc_injection', { acts }))).toEqual([
    'night_not_prescribed',
  ]);
});
