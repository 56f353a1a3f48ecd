import fc from 'fast-check';
import { loadTariffTable } from '../../../dev/loadTariffTable';
import { computeShares, getFundRatePercent } from './shares';

test.each([
  ['general', false, null, 60],
  ['alsace_moselle', false, null, 90],
  ['general', true, null, 100],
  ['alsace_moselle', false, 'maternity', 100],
])(
  'scheme %s, fullExemption %s and exemption %s give a rate of %d',
  (fundScheme, fullExemption, exemption, expected) => {
    const table = loadTariffTable('2027-01-08');

    expect(
      getFundRatePercent(table, { fundScheme, fullExemption }, { exemption }),
    ).toBe(expected);
  },
);

test('rounds half a cent up for the fund', () => {
  expect(
    computeShares(
      [{ amountCents: 1005, fundRatePercent: 90 }],
      'complementary',
    ),
  ).toEqual({
    totalCents: 1005,
    fundShareCents: 905,
    complementaryShareCents: 100,
    patientShareCents: 0,
  });
});

test('rounds the subtotal of each rate, not each line', () => {
  const lines = [
    { amountCents: 335, fundRatePercent: 90 },
    { amountCents: 135, fundRatePercent: 90 },
    { amountCents: 677, fundRatePercent: 100 },
  ];

  expect(computeShares(lines, 'patient')).toMatchObject({
    fundShareCents: 1100,
    patientShareCents: 47,
  });
});

test('shares are whole non-negative cents that add up to the total', () => {
  const anyLines = fc.array(
    fc.record({
      amountCents: fc.nat(10_000),
      fundRatePercent: fc.constantFrom(60, 90, 100),
    }),
  );
  fc.assert(
    fc.property(
      anyLines,
      fc.constantFrom('complementary', 'patient'),
      (lines, payer) => {
        const { totalCents, ...shares } = computeShares(lines, payer);
        const amounts = Object.values(shares);
        expect(
          amounts.every(cents => Number.isInteger(cents) && cents >= 0),
        ).toBe(true);
        expect(amounts.reduce((sum, cents) => sum + cents)).toBe(totalCents);
      },
    ),
    { seed: 20270108, numRuns: 1000 },
  );
});
