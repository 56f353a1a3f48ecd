import {
  listPaidLines,
  scoreSampleVisit,
} from '../../../dev/factories/scoring';

const listTravel = (travel, overrides = {}) =>
  listPaidLines('travel', { travel, ...overrides });

test.each([
  ['plain', 4, ['IFD = 275']],
  ['plain', 5, ['IFD = 275', 'IK 1 = 35']],
  ['plain', 4.1, ['IFD = 275', 'IK 0.1 = 4']],
  ['mountain', 2, ['IFD = 275']],
  ['mountain', 3, ['IFD = 275', 'IKM 1 = 50']],
])('deducts the %s deductible from %d km', (zone, roundTripKm, expected) => {
  expect(listTravel({ zone, roundTripKm })).toEqual(expected);
});

test.each([
  [289, ['IFD = 275', 'IK 10 = 350']],
  [290, ['IFD = 275', 'IK 9 = 315', 'IK 1/2 = 18']],
  [299, ['IFD = 275', 'IK 10/2 = 175']],
  [389, ['IFD = 275', 'IK 10/2 = 175']],
  [398, ['IFD = 275', 'IK 1/2 = 18']],
  [399, ['IFD = 275']],
])('abates 10 billable km after %d km that day', (billedKm, expected) => {
  expect(listTravel({ roundTripKm: 14 }, { sameDay: { billedKm } })).toEqual(
    expected,
  );
});

test('bills the fourth IFI of a day', () => {
  expect(
    listTravel({}, { sameDay: { isDailyFeeDay: true, ifiCount: 3 } }),
  ).toEqual(['IFI = 275']);
});

test('bills the kilometres of a fifth trip without its IFI', () => {
  expect(
    listTravel(
      { roundTripKm: 10 },
      { sameDay: { isDailyFeeDay: true, ifiCount: 4 } },
    ),
  ).toEqual(['IK 6 = 210']);
});

test('bills no travel at the practice', () => {
  expect(listTravel({ roundTripKm: 10 }, { careLocation: 'practice' })).toEqual(
    [],
  );
});

test('bills travel to a dedicated teleconsultation site', () => {
  expect(
    listTravel(
      {},
      { careLocation: 'practice', actCodes: ['teleconsultation_at_site'] },
    ),
  ).toEqual(['IFD = 275']);
});

test('explains that infusion coordination takes no travel', () => {
  const { lines } = scoreSampleVisit({
    actCodes: ['infusion_coordination'],
    travel: { roundTripKm: 10 },
  });

  expect(lines.slice(1)).toMatchObject([
    { amountCents: 0, reason: 'travel_not_billable' },
  ]);
});
