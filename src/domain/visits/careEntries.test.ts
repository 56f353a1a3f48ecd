import { buildVisit } from '../../../dev/factories/visits';
import { applyCareChanges, getVisitTravel } from './careEntries';

const USUAL_TRAVEL = { zone: 'plain', roundTripKm: 12 };
const PATIENT = { usualTravel: USUAL_TRAVEL };
const INJECTION = { actCode: 'sc_injection', prescriptionId: null };

function applyInOrder(...changeList) {
  return changeList.reduce(
    (visit, changes) => applyCareChanges(visit, PATIENT, changes),
    buildVisit('patient'),
  );
}

test('a planned home visit follows the usual travel', () => {
  expect(getVisitTravel(buildVisit('patient'), PATIENT)).toEqual(USUAL_TRAVEL);
});

test('a visit at the practice has no travel', () => {
  const visit = buildVisit('patient', { careLocation: 'practice' });
  expect(getVisitTravel(visit, PATIENT)).toBeNull();
});

test('the first entry starts the visit and stores the usual travel', () => {
  expect(applyInOrder({ performedActs: [INJECTION] })).toMatchObject({
    status: 'done',
    travel: USUAL_TRAVEL,
  });
});

test('withdrawing the only entry makes the visit planned again', () => {
  expect(
    applyInOrder({ performedActs: [INJECTION] }, { performedActs: [] }),
  ).toMatchObject({ status: 'planned', travel: null });
});

test('removed travel does not come back with the next entry', () => {
  expect(
    applyInOrder({ travel: null }, { performedActs: [INJECTION] }).travel,
  ).toBeNull();
});

test('moving the care to the practice removes the travel', () => {
  expect(
    applyInOrder({ performedActs: [INJECTION] }, { careLocation: 'practice' })
      .travel,
  ).toBeNull();
});

test('an edited visit stays validated', () => {
  const visit = buildVisit('patient', { status: 'validated' });
  expect(applyCareChanges(visit, PATIENT, { isUrgent: true }).status).toBe(
    'validated',
  );
});
