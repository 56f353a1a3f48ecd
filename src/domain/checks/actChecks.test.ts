import { buildPrescribedAct } from '../../../dev/factories/patients';
import { openBillingFixture } from '../../../dev/node/openBillingFixture';

const EVENING = { plannedAt: '2027-01-08T18:00' };

let fixture;

beforeEach(async () => {
  fixture = await openBillingFixture();
});

const prescribeTwiceDaily = () =>
  fixture.addPrescription([], {
    acts: [buildPrescribedAct({ times: ['09:00', '18:00'] })],
  });

test('blocks only the visit that exceeds perDay', async () => {
  const prescription = await prescribeTwiceDaily();
  const thirdInvoiceId = await fixture.billVisit(prescription, EVENING);
  const secondInvoiceId = await fixture.billVisit(prescription, {
    plannedAt: '2027-01-08T12:00',
  });
  await fixture.billVisit(prescription);

  expect(await fixture.listFindingCodes(secondInvoiceId)).toEqual([]);
  expect(await fixture.listFindingCodes(thirdInvoiceId)).toEqual([
    'per_day_exceeded',
  ]);
});

test('counts a later visit that is already queued against perDay', async () => {
  const prescription = await fixture.addPrescription(['enema']);
  await fixture.sendVisit(prescription, EVENING);

  expect(await fixture.checkVisit(prescription)).toEqual([
    'blocking per_day_exceeded',
  ]);
});

test('adds up the perDay of two prescriptions', async () => {
  const first = await fixture.addPrescription(['sc_injection']);
  const second = await fixture.addPrescription(['sc_injection'], {
    patientId: first.patientId,
  });
  await fixture.billVisit(first);

  expect(await fixture.checkVisit(second, EVENING)).toEqual([]);
});

test('blocks an act that another visit holds at the same time', async () => {
  const prescription = await prescribeTwiceDaily();
  await fixture.sendVisit(prescription);

  expect(await fixture.checkVisit(prescription)).toEqual([
    'blocking duplicate_act',
  ]);
});

test.each([
  [['sc_injection', 'sc_injection'], []],
  [
    ['infusion_removal', 'infusion_short'],
    ['blocking acts_exclusive_in_visit'],
  ],
  [
    ['infusion_short', 'infusion_removal'],
    ['blocking acts_exclusive_in_visit'],
  ],
  [['infusion_removal', 'infusion_long'], []],
  [
    ['treatment_monitoring', 'medication_administration'],
    ['blocking acts_exclusive_in_visit'],
  ],
  [
    ['postoperative_monitoring', 'nerve_catheter_monitoring'],
    ['blocking acts_exclusive_in_visit'],
  ],
  [
    ['infusion_coordination', 'infusion_long'],
    ['blocking acts_exclusive_on_day'],
  ],
  [['penile_sheath', 'sc_injection'], ['blocking act_not_alone']],
  [['penile_sheath'], []],
])('%j in one visit gives %j', async (actCodes, expected) => {
  expect(
    await fixture.checkVisit(await fixture.addPrescription(actCodes)),
  ).toEqual(expected);
});

test('blocks a video check on the day of a dressing', async () => {
  const dressing = await fixture.addPrescription(['simple_dressing']);
  const videoCheck = await fixture.addPrescription(['remote_dressing_check'], {
    patientId: dressing.patientId,
  });
  await fixture.sendVisit(dressing);

  expect(await fixture.checkVisit(videoCheck, EVENING)).toEqual([
    'blocking acts_exclusive_on_day',
  ]);
});

test.each([
  ['iv_injection_child', '2022-01-09', []],
  ['iv_injection_child', '2022-01-08', ['blocking patient_too_old']],
  ['diabetic_weekly_monitoring', '1952-01-08', []],
  ['diabetic_weekly_monitoring', '1952-01-09', ['blocking patient_too_young']],
])(
  '%s for a patient born on %s gives %j',
  async (actCode, birthDate, expected) => {
    const { id: patientId } = await fixture.addPatient({ birthDate });

    expect(
      await fixture.checkVisit(
        await fixture.addPrescription([actCode], { patientId }),
      ),
    ).toEqual(expected);
  },
);

test('blocks an act that the tariff does not list', async () => {
  expect(
    await fixture.checkVisit(
      await fixture.addPrescription(['enema', 'massage']),
    ),
  ).toEqual(['blocking act_not_in_tariff']);
});
