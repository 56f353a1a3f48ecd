import {
  buildBilledPrescription,
  buildClaim,
  buildRejection,
} from '../../../dev/factories/claims';
import { findCorrectionTarget, isCauseUnchanged } from './dataAtFault';

function buildIdentity(prescriptionOverrides = {}) {
  return buildClaim({
    prescriptions: [buildBilledPrescription(prescriptionOverrides)],
  });
}

test.each([
  ['0460 051', { record: 'prescription', field: 'prescriberId' }],
  ['0460-051', { record: 'prescription', field: 'prescriberId' }],
  ['0470 049', { record: 'prescription', field: 'issuedOn' }],
  ['0450 082', { record: 'prescription', field: 'exemption' }],
  ['0450 056', { record: 'patient', field: 'fullExemption' }],
  ['0250 050', { record: 'patient', field: 'fundCode' }],
  ['0270 051', { record: 'patient', field: 'birthDate' }],
  ['0730 055', { record: 'profile' }],
])('code %s opens %j', (rejectCode, expectedTarget) => {
  expect(
    findCorrectionTarget(buildRejection({ rejectCode }), buildIdentity()),
  ).toMatchObject(expectedTarget);
});

test('a refused exemption opens the prescription that claims it', () => {
  const target = findCorrectionTarget(
    buildRejection({ rejectCode: '0450 054' }),
    buildIdentity({ exemption: 'long_term_illness' }),
  );

  expect(target).toMatchObject({ record: 'prescription', field: 'exemption' });
});

test('an insurer’s unknown code opens the member number', () => {
  const target = findCorrectionTarget(
    buildRejection({ payer: 'complementary', rejectCode: 'R12' }),
    buildIdentity(),
  );

  expect(target).toEqual({ record: 'patient', field: 'memberNo' });
});

test('a fund’s unknown code opens nothing', () => {
  expect(
    findCorrectionTarget(
      buildRejection({ rejectCode: 'constructor' }),
      buildIdentity(),
    ),
  ).toBeNull();
});

test('another prescription with the rejected prescriber leaves the cause unchanged', () => {
  expect(
    isCauseUnchanged(
      buildRejection(),
      buildIdentity(),
      buildIdentity({ issuedOn: '2027-01-07' }),
    ),
  ).toBe(true);
});

test('a corrected prescriber changes the cause', () => {
  expect(
    isCauseUnchanged(
      buildRejection(),
      buildIdentity(),
      buildIdentity({ prescriberId: '691000012' }),
    ),
  ).toBe(false);
});

test('a code that points at no data is never reported as unchanged', () => {
  expect(
    isCauseUnchanged(
      buildRejection({ rejectCode: '0180 051' }),
      buildIdentity(),
      buildIdentity(),
    ),
  ).toBe(false);
});
