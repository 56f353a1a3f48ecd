import { buildVisit } from '../../../dev/factories/visits';
import { getTimePart } from '../dates';
import { matchPlannedVisits } from './matchPlannedVisits';

const INJECTION = { actCode: 'sc_injection', prescriptionId: 'series' };
const DRESSING = { actCode: 'simple_dressing', prescriptionId: 'series' };

function matchInjection({
  times,
  performedAt,
  plannedActs = [INJECTION],
  newPrescriptionId = null,
}) {
  const { fulfilledVisit, missedVisits } = matchPlannedVisits(
    times.map(time =>
      buildVisit('patient', { plannedAt: `2027-01-08T${time}`, plannedActs }),
    ),
    {
      acts: [INJECTION],
      performedAt: `2027-01-08T${performedAt}`,
      newPrescriptionId,
    },
  );
  return {
    fulfilled: fulfilledVisit && getTimePart(fulfilledVisit.plannedAt),
    missed: missedVisits.map(visit => getTimePart(visit.plannedAt)),
  };
}

test('care fulfils the nearest planned visit', () => {
  expect(
    matchInjection({ times: ['08:00', '18:00'], performedAt: '17:30' }),
  ).toEqual({ fulfilled: '18:00', missed: [] });
});

test('morning care leaves the evening visit on the round', () => {
  expect(
    matchInjection({ times: ['18:00'], performedAt: '10:00' }).fulfilled,
  ).toBeUndefined();
});

test('a visit with other acts to do stays on the round', () => {
  const match = matchInjection({
    times: ['09:00'],
    performedAt: '09:00',
    plannedActs: [INJECTION, DRESSING],
  });
  expect(match.fulfilled).toBeUndefined();
});

test('the first care of a series fulfils its first visit, whatever the time', () => {
  const match = matchInjection({
    times: ['18:00'],
    performedAt: '10:00',
    newPrescriptionId: 'series',
  });
  expect(match.fulfilled).toBe('18:00');
});

test('a series that starts in the evening has missed its morning visit', () => {
  const match = matchInjection({
    times: ['08:00', '20:00'],
    performedAt: '19:30',
    newPrescriptionId: 'series',
  });
  expect(match).toEqual({ fulfilled: '20:00', missed: ['08:00'] });
});
