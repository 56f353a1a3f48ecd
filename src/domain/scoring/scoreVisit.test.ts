import fc from 'fast-check';
import {
  formatPaidLines,
  scoreSampleVisit,
} from '../../../dev/factories/scoring';
import { loadTariffTable } from '../../../dev/loadTariffTable';
import { addLocalMinutes } from '../dates';
import scoringCases from './scoring-cases.json';
import { scoreVisit } from './scoreVisit';

test.each(scoringCases)(
  'case: $name',
  ({ input, expectedPaidLines, expectedTotalCents }) => {
    const score = scoreVisit(
      input,
      loadTariffTable(input.performedAt.slice(0, 10)),
    );

    expect(formatPaidLines(score).sort()).toEqual(
      [...expectedPaidLines].sort(),
    );
    expect(score.totalCents).toBe(expectedTotalCents);
  },
);

test('bills neither surcharge nor travel without an act', () => {
  const score = scoreSampleVisit({
    actCodes: [],
    travel: {},
    patient: { birthDate: '2025-01-01' },
  });

  expect(score).toEqual({ lines: [], totalCents: 0 });
});

test('names an act code that the tariff does not list', () => {
  expect(() => scoreSampleVisit({ actCodes: ['massage'] })).toThrow(
    'actCode massage is not in tariff version 2026-11-06',
  );
});

describe('for any visit', () => {
  const table = loadTariffTable('2027-01-08');
  const settings = { seed: 20270108, numRuns: 1000 };
  const anyInput = fc.record({
    performedAt: fc
      .nat(365 * 24 * 60)
      .map(minutes => addLocalMinutes('2027-01-01T00:00', minutes)),
    actCodes: fc.array(fc.constantFrom(...table.acts.map(act => act.code)), {
      maxLength: 6,
    }),
    careLocation: fc.constantFrom('home', 'practice'),
    patient: fc.record({
      birthDate: fc.constantFrom('1950-03-14', '2020-06-01'),
      isPalliative: fc.boolean(),
    }),
    prescription: fc.record({
      requiresNightCare: fc.boolean(),
      requiresDailyCare: fc.boolean(),
      isUrgent: fc.boolean(),
    }),
    travel: fc.option(
      fc.record({
        zone: fc.constantFrom('plain', 'mountain', 'urban'),
        roundTripKm: fc.nat(2000).map(tenths => tenths / 10),
        isSharedTrip: fc.boolean(),
      }),
    ),
    sameDay: fc.record({
      billedKm: fc.nat(450),
      isDailyFeeDay: fc.boolean(),
      isDailyFeeBilled: fc.constantFrom(false, false, false, true),
      ifiCount: fc.nat(5),
    }),
  });

  test('the order of acts changes no line', () => {
    const anyReordering = anyInput.chain(input =>
      fc.tuple(
        fc.constant(input),
        fc.shuffledSubarray(input.actCodes, {
          minLength: input.actCodes.length,
        }),
      ),
    );
    fc.assert(
      fc.property(anyReordering, ([input, actCodes]) => {
        expect(scoreVisit({ ...input, actCodes }, table)).toEqual(
          scoreVisit(input, table),
        );
      }),
      settings,
    );
  });

  test('lines add up to the total', () => {
    fc.assert(
      fc.property(anyInput, input => {
        const { lines, totalCents } = scoreVisit(input, table);
        expect(lines.reduce((sum, line) => sum + line.amountCents, 0)).toBe(
          totalCents,
        );
      }),
      settings,
    );
  });

  test('amounts are whole non-negative cents', () => {
    fc.assert(
      fc.property(anyInput, input => {
        const amounts = scoreVisit(input, table).lines.map(
          line => line.amountCents,
        );
        expect(
          amounts.filter(cents => !Number.isInteger(cents) || cents < 0),
        ).toEqual([]);
      }),
      settings,
    );
  });

  test('every act has one line, paid or not', () => {
    fc.assert(
      fc.property(anyInput, input => {
        const lineCodes = scoreVisit(input, table).lines.flatMap(
          line => line.actCode ?? [],
        );
        expect(lineCodes.sort()).toEqual([...input.actCodes].sort());
      }),
      settings,
    );
  });
});
