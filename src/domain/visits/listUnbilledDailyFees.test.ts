import { buildVisit } from '../../../dev/factories/visits';
import { listUnbilledDailyFees } from './listUnbilledDailyFees';

const FEE = { actCode: 'daily_fee_light', prescriptionId: null };
const INJECTION = { actCode: 'sc_injection', prescriptionId: null };

function listFees(feeVisit, otherVisit) {
  return listUnbilledDailyFees(
    [
      buildVisit('patient', { plannedActs: [FEE], ...feeVisit }),
      buildVisit('patient', otherVisit),
    ],
    act => act === FEE,
  );
}

const withValidated = act => ({ status: 'validated', performedActs: [act] });

test('flags a day with care whose fee visit was skipped', () => {
  expect(listFees({ status: 'skipped' }, withValidated(INJECTION))).toEqual([
    { patientId: 'patient', actCode: 'daily_fee_light' },
  ]);
});

test('waits while a visit of the day is still open', () => {
  expect(listFees(withValidated(INJECTION), { status: 'planned' })).toEqual([]);
});

test('accepts a fee billed on another visit', () => {
  expect(listFees({ status: 'skipped' }, withValidated(FEE))).toEqual([]);
});

test('ignores a day without care', () => {
  expect(listFees({ status: 'skipped' }, { status: 'skipped' })).toEqual([]);
});
