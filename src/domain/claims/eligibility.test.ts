import { buildClaim } from '../../../dev/factories/claims';
import { findRightsDifferences } from './eligibility';

const { patient } = buildClaim();

test('returns only the rights that differ', () => {
  const fund = {
    fundCode: '016910000',
    fundScheme: 'general',
    fullExemption: true,
  };

  expect(findRightsDifferences(patient, { fund, complementary: null })).toEqual(
    { fullExemption: true },
  );
});

test('a payer that does not answer changes nothing', () => {
  expect(
    findRightsDifferences(patient, { fund: null, complementary: null }),
  ).toEqual({});
});

test('a cover that has ended clears the insurer', () => {
  const complementary = { complementaryId: null, memberNo: null };

  expect(findRightsDifferences(patient, { fund: null, complementary })).toEqual(
    { complementaryId: null, memberNo: null },
  );
});
