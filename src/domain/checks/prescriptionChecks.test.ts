import { openBillingFixture } from '../../../dev/node/openBillingFixture';

let fixture;

beforeEach(async () => {
  fixture = await openBillingFixture();
});

/** By default, the prescription is issued on 8 January for ten days from that date. */
async function checkVisitOn(date, overrides = {}) {
  const prescription = await fixture.addPrescription(['enema'], overrides);
  return fixture.checkVisit(prescription, { plannedAt: `${date}T09:00` });
}

test.each([
  [
    '2027-01-07',
    ['blocking before_prescription_start', 'advisory before_prescription_date'],
  ],
  ['2027-01-08', []],
  ['2027-01-17', []],
  ['2027-01-18', ['blocking after_prescription_end']],
])('ten days of care from 8 January, checked on %s', async (date, expected) => {
  expect(await checkVisitOn(date)).toEqual(expected);
});

test.each([
  ['2027-01-11', []],
  ['2027-01-12', ['blocking after_prescription_end']],
])('care ended from 12 January, checked on %s', async (date, expected) => {
  expect(
    await checkVisitOn(date, { status: 'ended', endedOn: '2027-01-12' }),
  ).toEqual(expected);
});

test.each([
  ['2027-01-10', []],
  ['2027-01-11', ['blocking during_suspension']],
  ['2027-01-12', ['blocking during_suspension']],
  ['2027-01-13', []],
])(
  'care suspended on 11 and 12 January, checked on %s',
  async (date, expected) => {
    const suspensions = [{ startOn: '2027-01-11', endOn: '2027-01-12' }];

    expect(await checkVisitOn(date, { suspensions })).toEqual(expected);
  },
);

test.each([
  [{ issuedOn: '2026-12-29' }, []],
  [{ issuedOn: '2026-12-28' }, ['advisory prescription_old']],
  [{ issuedOn: '2027-01-09' }, ['advisory before_prescription_date']],
  [{ photoIds: [] }, ['advisory photo_missing']],
  [{ prescriberId: '691234562' }, ['advisory prescriber_check_digit']],
])('a prescription with %j gives %j', async (overrides, expected) => {
  expect(await checkVisitOn('2027-01-08', overrides)).toEqual(expected);
});

test.each([
  ['aerosol', ['blocking act_not_prescribed']],
  ['vaccination', []],
  ['burn_dressing', []],
  ['wound_assessment', []],
])(
  '%s, added to a patient with a prescribed burn dressing, gives %j',
  async (actCode, expected) => {
    const prescription = await fixture.addPrescription(['burn_dressing']);
    const plannedActs = [{ actCode, prescriptionId: null }];

    expect(await fixture.checkVisit(prescription, { plannedActs })).toEqual(
      expected,
    );
  },
);

test('a renewal covers a visit planned under the expired prescription', async () => {
  const expired = await fixture.addPrescription(['enema']);
  await fixture.addPrescription(['enema'], {
    patientId: expired.patientId,
    startOn: '2027-01-18',
  });

  expect(
    await fixture.checkVisit(expired, { plannedAt: '2027-01-18T09:00' }),
  ).toEqual([]);
});

test('a finding links to the fields at fault', async () => {
  const prescription = await fixture.addPrescription(['enema'], {
    startOn: '2026-12-29',
  });

  const { findings } = await fixture.reviewInvoice(
    await fixture.billVisit(prescription),
  );

  expect(findings[0].fixes).toMatchObject([
    { kind: 'visit', field: 'performedAt' },
    {
      kind: 'prescription',
      prescriptionId: prescription.id,
      field: 'durationDays',
    },
  ]);
});
