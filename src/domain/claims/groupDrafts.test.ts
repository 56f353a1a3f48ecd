import { buildBilledPrescription } from '../../../dev/factories/claims';
import { buildInvoice } from '../../../dev/factories/invoices';
import { buildPatient } from '../../../dev/factories/patients';
import { groupDrafts } from './groupDrafts';

const patient = buildPatient();

test('groups a patient’s drafts in order of care', () => {
  const groups = groupDrafts([
    buildInvoice(patient),
    buildInvoice(patient, { careDate: '2027-01-07' }),
  ]);

  expect(groups).toMatchObject([
    [{ careDate: '2027-01-07' }, { careDate: '2027-01-08' }],
  ]);
});

test.each([
  ['another patient', buildInvoice(buildPatient())],
  [
    'another prescription',
    buildInvoice(patient, { prescriptions: [buildBilledPrescription()] }),
  ],
  ['another cover', buildInvoice({ ...patient, memberNo: 'B2' })],
  ['a number', buildInvoice(patient, { number: 1, revision: 2 })],
])('keeps apart a draft with %s', (_difference, otherDraft) => {
  expect(groupDrafts([buildInvoice(patient), otherDraft])).toEqual([]);
});

test('starts another group after 200 visits', () => {
  const groups = groupDrafts(
    Array.from({ length: 202 }, () => buildInvoice(patient)),
  );

  expect(groups.map(group => group.length)).toEqual([200, 2]);
});
