import { openBillingFixture } from '../../../dev/node/openBillingFixture';

let fixture;

beforeEach(async () => {
  fixture = await openBillingFixture();
});

const prescribeFrom = (startOn, overrides = {}) =>
  fixture.addPrescription(['enema'], {
    startOn,
    issuedOn: startOn,
    ...overrides,
  });

test.each([
  ['2027-01-08T23:59', []],
  ['2027-01-09T00:00', ['future_visit']],
])('on 8 January, a visit at %s gives %j', async (plannedAt, expected) => {
  const invoiceId = await fixture.billVisit(await prescribeFrom('2027-01-08'), {
    plannedAt,
  });

  expect(await fixture.listFindingCodes(invoiceId)).toEqual(expected);
});

test.each([
  ['2026-12-28', []],
  ['2026-12-27', ['claim_late']],
])(
  'on 8 January, counting no weekend or holiday, a visit of %s gives %j',
  async (date, expected) => {
    const invoiceId = await fixture.billVisit(await prescribeFrom(date), {
      plannedAt: `${date}T09:00`,
    });

    expect(await fixture.listFindingCodes(invoiceId)).toEqual(expected);
  },
);

test.each([
  [100, []],
  [100.5, ['advisory distance_high']],
])('a round trip of %d km gives %j', async (roundTripKm, expected) => {
  const travel = { zone: 'plain', roundTripKm };

  expect(
    await fixture.checkVisit(await prescribeFrom('2027-01-08'), { travel }),
  ).toEqual(expected);
});

test('blocks a visit before the first tariff', async () => {
  expect(
    await fixture.checkVisit(await prescribeFrom('2024-01-27'), {
      plannedAt: '2024-01-27T09:00',
    }),
  ).toEqual(['blocking no_tariff_for_date']);
});

test('blocks an overseas practice and bills it no metropolitan rate', async () => {
  fixture = await openBillingFixture({ postcode: '97400' });

  const review = await fixture.reviewInvoice(
    await fixture.billVisit(await prescribeFrom('2027-01-08')),
  );

  expect(review).toMatchObject({
    canSend: false,
    invoice: { lines: [] },
    findings: [{ code: 'no_tariff_for_territory' }],
  });
});

test.each([
  ['planned', '2027-01-08T09:00', []],
  ['skipped', '2027-01-08T09:00', ['daily_fee_unbilled']],
  ['planned', '2027-01-09T09:00', ['daily_fee_unbilled']],
])(
  'with the visit of the daily fee %s, another one reviewed at %s gives %j',
  async (status, now, expected) => {
    const injection = await fixture.addPrescription(['sc_injection']);
    const dailyFee = await fixture.addPrescription(['daily_fee_light'], {
      patientId: injection.patientId,
    });
    await fixture.planVisit(dailyFee, {
      plannedAt: '2027-01-08T18:00',
      status,
    });
    fixture.now = now;

    expect(
      await fixture.listFindingCodes(await fixture.billVisit(injection)),
    ).toEqual(expected);
  },
);

test.each([
  ['10:00', ['advisory visits_close']],
  ['10:01', []],
])(
  'a visit at 09:00 to a patient planned again at %s gives %j',
  async (time, expected) => {
    const enema = await fixture.addPrescription(['enema']);
    const injection = await fixture.addPrescription(['sc_injection'], {
      patientId: enema.patientId,
    });
    await fixture.planVisit(injection, { plannedAt: `2027-01-08T${time}` });

    expect(await fixture.checkVisit(enema)).toEqual(expected);
  },
);

describe('money within reach', () => {
  async function reviewVisit(overrides) {
    const prescription = await prescribeFrom('2027-01-03', {
      requiresDailyCare: false,
    });
    return fixture.reviewInvoice(
      await fixture.billVisit(prescription, overrides),
    );
  }

  test('missing travel is suggested and not billed', async () => {
    expect(await reviewVisit({ travel: null })).toMatchObject({
      invoice: { totalCents: 1005 },
      findings: [{ code: 'travel_missing', values: { amountCents: 275 } }],
    });
  });

  test('travel is not suggested at the practice', async () => {
    expect(
      (await reviewVisit({ travel: null, careLocation: 'practice' })).findings,
    ).toEqual([]);
  });

  test('a Sunday without daily care is suggested and not billed', async () => {
    expect(await reviewVisit({ plannedAt: '2027-01-03T09:00' })).toMatchObject({
      invoice: { totalCents: 1280 },
      findings: [
        { code: 'sunday_not_prescribed', values: { amountCents: 850 } },
      ],
    });
  });
});
