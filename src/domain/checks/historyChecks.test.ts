import { openBillingFixture } from '../../../dev/node/openBillingFixture';

const COUNT_EXCEEDED = ['advisory count_exceeded'];
const AGREEMENT_NEEDED = ['advisory prior_agreement_needed'];

let fixture;
let patientId;

beforeEach(async () => {
  fixture = await openBillingFixture();
  patientId = (await fixture.addPatient()).id;
});

const prescribeFrom = (startOn, actCodes, overrides = {}) =>
  fixture.addPrescription(actCodes, {
    patientId,
    startOn,
    issuedOn: startOn,
    durationDays: 365,
    ...overrides,
  });

/** Bills a visit on each date, and returns the findings of the last one. */
async function checkSeries(prescription, ...dates) {
  let findings;
  for (const date of dates) {
    findings = await fixture.checkVisit(prescription, {
      plannedAt: `${date}T09:00`,
    });
  }
  return findings;
}

test.each([
  [2, []],
  [3, COUNT_EXCEEDED],
])('%d varicose dressings in one visit give %j', async (actCount, expected) => {
  const prescription = await prescribeFrom(
    '2027-01-08',
    Array(actCount).fill('varicose_surgery_dressing'),
  );

  expect(await checkSeries(prescription, '2027-01-08')).toEqual(expected);
});

test.each([
  ['diabetic_weekly_monitoring', ['2027-01-04', '2027-01-10'], COUNT_EXCEEDED],
  ['diabetic_weekly_monitoring', ['2027-01-05', '2027-01-11'], []],
  [
    'remote_dressing_check',
    ['2027-01-01', '2027-01-08', '2027-01-15', '2027-01-22', '2027-01-31'],
    COUNT_EXCEEDED,
  ],
  [
    'remote_dressing_check',
    ['2027-01-01', '2027-01-08', '2027-01-15', '2027-01-22', '2027-02-01'],
    [],
  ],
  ['drain_monitoring', ['2027-01-08', '2027-01-09'], []],
  [
    'drain_monitoring',
    ['2027-01-08', '2027-01-09', '2027-01-10'],
    COUNT_EXCEEDED,
  ],
  ['bsi_interim', ['2026-02-01', '2026-06-01', '2027-01-08'], COUNT_EXCEEDED],
  ['postoperative_monitoring', ['2027-01-08', '2027-01-14'], []],
  [
    'postoperative_monitoring',
    ['2027-01-08', '2027-01-15'],
    ['advisory series_too_long'],
  ],
  ['wound_assessment', ['2026-11-09', '2027-01-08'], COUNT_EXCEEDED],
  ['wound_assessment', ['2026-11-08', '2027-01-08'], []],
  ['epidural_analgesic_injection', ['2027-01-08'], AGREEMENT_NEEDED],
  ['medication_administration', ['2026-12-08', '2027-01-07'], []],
  ['medication_administration', ['2026-12-08', '2027-01-08'], AGREEMENT_NEEDED],
])('%s on %j gives %j', async (actCode, dates, expected) => {
  expect(
    await checkSeries(await prescribeFrom(dates[0], [actCode]), ...dates),
  ).toEqual(expected);
});

test('dressings keep a wound episode open between two assessments', async () => {
  const assessment = await prescribeFrom('2026-09-01', ['wound_assessment']);
  await checkSeries(
    await prescribeFrom('2026-09-01', ['burn_dressing']),
    '2026-10-15',
    '2026-12-01',
  );

  expect(await checkSeries(assessment, '2026-09-01', '2027-01-08')).toEqual(
    COUNT_EXCEEDED,
  );
});

test('a renewal does not restart the month without prior agreement', async () => {
  const first = await prescribeFrom(
    '2026-12-01',
    ['medication_administration'],
    { durationDays: 31 },
  );
  await checkSeries(first, '2026-12-01', '2026-12-28');
  const renewal = await prescribeFrom('2027-01-01', [
    'medication_administration',
  ]);

  expect(await checkSeries(renewal, '2027-01-02')).toEqual(AGREEMENT_NEEDED);
});

test('a recorded prior agreement clears the advisory', async () => {
  const prescription = await prescribeFrom(
    '2027-01-08',
    ['epidural_analgesic_injection'],
    { hasPriorAgreement: true },
  );

  expect(await checkSeries(prescription, '2027-01-08')).toEqual([]);
});

describe('a daily fee on 8 January 2027', () => {
  const checkDailyFee = async () =>
    fixture.checkVisit(await prescribeFrom('2027-01-08', ['daily_fee_light']), {
      plannedAt: '2027-01-08T18:00',
    });

  test.each([
    ['2026-01-07', ['advisory bsi_missing']],
    ['2026-01-08', []],
    ['2027-01-08', []],
    ['2027-01-09', ['advisory bsi_missing']],
  ])('with a BSI billed on %s gives %j', async (date, expected) => {
    await checkSeries(await prescribeFrom(date, ['bsi_initial']), date);

    expect(await checkDailyFee()).toEqual(expected);
  });

  test('accepts a BSI recorded on the patient', async () => {
    await fixture.changeRecord('patient', patientId, {
      lastBsiOn: '2026-06-01',
    });

    expect(await checkDailyFee()).toEqual([]);
  });
});
