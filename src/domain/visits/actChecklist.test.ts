import { buildPrescription } from '../../../dev/factories/patients';
import { buildActChecklist, createVisitAct } from './actChecklist';

const INJECTION = { actCode: 'sc_injection', prescriptionId: 'first' };
const DRESSING = { actCode: 'simple_dressing', prescriptionId: null };

function listTicks(plannedActs, performedActs) {
  return buildActChecklist({ plannedActs, performedActs }).map(
    item => item.isPerformed,
  );
}

test('one performed injection ticks one of two planned', () => {
  expect(listTicks([INJECTION, INJECTION], [INJECTION])).toEqual([true, false]);
});

test('an act on two prescriptions is ticked under its own', () => {
  const secondInjection = { ...INJECTION, prescriptionId: 'second' };
  expect(listTicks([INJECTION, secondInjection], [secondInjection])).toEqual([
    false,
    true,
  ]);
});

test('an act beyond the plan is listed last', () => {
  expect(
    buildActChecklist({ plannedActs: [INJECTION], performedActs: [DRESSING] }),
  ).toEqual([
    { act: INJECTION, isPlanned: true, isPerformed: false },
    { act: DRESSING, isPlanned: false, isPerformed: true },
  ]);
});

test.each([
  ['2027-01-07', null],
  ['2027-01-08', 'tenDays'],
  ['2027-01-17', 'tenDays'],
  ['2027-01-18', null],
])('an act on %s is linked to prescription %s', (date, expected) => {
  const prescription = buildPrescription('patient', { id: 'tenDays' });
  expect(
    createVisitAct('sc_injection', [prescription], date).prescriptionId,
  ).toBe(expected);
});
