import { openBillingFixture } from '../../../dev/node/openBillingFixture';
import { getRecord } from '../../database/readRecords';
import { findTourDay } from '../../database/repositories/tours';
import { getTimePart } from '../../domain/dates';
import { createId } from '../../domain/identifiers/recordIds';
import { formatMinuteOfDay } from '../../domain/tour/minutes';
import { proposeTour, sumSavings } from '../../domain/tour/proposeTour';
import { setServiceActive } from '../optionalServices/setServiceActive';
import { moveVisit } from '../visits/moveVisit';
import { applyTourMoves, undoTourMoves } from './tourMoves';
import { setCareTiming } from './tourSettings';

const DATE = '2027-01-08';
let fixture;

/** One step east is about 1 km by road. */
const getPosition = stepCount => ({
  latitude: 46,
  longitude: 4.7 + stepCount / 100,
});

beforeEach(async () => {
  fixture = await openBillingFixture({ coordinates: getPosition(0) });
  await fixture.runAction(setServiceActive, 'tour_optimizer', true);
});

async function addStop(
  time,
  stepCount,
  {
    actCode = 'simple_dressing',
    householdId = null,
    requiresNightCare = false,
    ...visitFields
  } = {},
) {
  const patientId =
    visitFields.patientId ??
    (
      await fixture.addPatient({
        householdId,
        coordinates: stepCount === null ? null : getPosition(stepCount),
      })
    ).id;
  const prescription = await fixture.addPrescription([actCode], {
    patientId,
    requiresNightCare,
  });
  return fixture.planVisit(prescription, {
    plannedAt: `${DATE}T${time}`,
    ...visitFields,
  });
}

/** East, west, east and west again. Returns the second visit, which takes options. */
async function addZigzag(options = {}, stepCount = -5) {
  await addStop('08:00', 5, { isPinned: true });
  const visit = await addStop('08:30', stepCount, options);
  await addStop('09:00', 6, { isPinned: true });
  await addStop('10:00', -6, { isPinned: true });
  return visit;
}

async function proposeMorning(now = '2027-01-07T20:00') {
  const { tours } = await findTourDay(fixture.database.reader, DATE, now);
  return proposeTour(tours[0], Infinity);
}

async function optimizeMorning(now) {
  await fixture.runAction(applyTourMoves, (await proposeMorning(now)).moves);
}

async function getTime({ id }) {
  const visit = await getRecord(fixture.database.reader, 'visit', id);
  return getTimePart(visit.plannedAt);
}

async function listWindows() {
  const { tours } = await findTourDay(
    fixture.database.reader,
    DATE,
    '2027-01-07T20:00',
  );
  return tours
    .flatMap(tour => tour.stops)
    .map(({ window }) =>
      [window.start, window.end].map(formatMinuteOfDay).join('-'),
    );
}

test('removes a detour', async () => {
  await addZigzag();

  expect(sumSavings([await proposeMorning()])).toEqual({
    km: 20.1,
    minutes: 30,
  });
});

test('proposes nothing more once applied', async () => {
  await addZigzag();
  await optimizeMorning();

  expect((await proposeMorning()).moves).toEqual([]);
});

test.each([
  ['insulin', { actCode: 'insulin_injection' }],
  ['a fasting blood draw', { actCode: 'blood_draw' }],
  ['a pinned visit', { isPinned: true }],
  ['a teleconsultation', { actCode: 'teleconsultation_at_home' }],
])('keeps a detour for %s', async (_name, options) => {
  const visit = await addZigzag(options);

  await optimizeMorning();

  expect(await getTime(visit)).toBe('08:30');
});

test('keeps the time of a patient without coordinates', async () => {
  await addStop('08:30', null);

  expect(await listWindows()).toEqual(['08:30-08:30']);
});

test('uses a window that the nurse has changed', async () => {
  await addStop('08:30', 1, { actCode: 'insulin_injection' });

  await fixture.runAction(setCareTiming, {
    kind: 'insulin',
    earlyMinutes: 5,
    lateMinutes: 40,
    durationMinutes: 5,
  });

  expect(await listWindows()).toEqual(['08:25-09:10']);
});

test.each([
  ['04:50', '04:35-04:59'],
  ['07:45', '07:30-07:59'],
  ['08:00', '08:00-10:00'],
  ['19:30', '19:15-19:59'],
  ['20:00', '20:00-22:00'],
  ['23:05', '23:00-23:59'],
])(
  'keeps the surcharge of night care planned at %s',
  async (time, expectedWindow) => {
    await addStop(time, 1, { requiresNightCare: true });

    expect(await listWindows()).toEqual([expectedWindow]);
  },
);

test('keeps one patient’s visits in order and apart', async () => {
  const { patientId } = await addStop('08:00', 1);
  await addStop('11:00', 1, { patientId });

  expect(await listWindows()).toEqual(['07:45-08:30', '10:30-13:00']);
});

test('moves a household’s visits together', async () => {
  const householdId = createId();
  const first = await addZigzag({ householdId });
  const second = await addStop('08:35', -5, { householdId });

  await optimizeMorning();

  expect([await getTime(first), await getTime(second)]).toEqual([
    '09:27',
    '09:32',
  ]);
});

test('reports the window that cannot be met', async () => {
  await addStop('08:00', 5, { isPinned: true });
  await addStop('08:15', -5, { isPinned: true });

  const { proposed } = await proposeMorning();

  expect(proposed.stops.map(stop => stop.lateMinutes)).toEqual([0, 11]);
});

test('plans nothing before the nurse can get there', async () => {
  const visit = await addStop('08:00', 2);
  await addStop('08:01', 20, { actCode: 'stoma_dressing' });
  await addStop('09:20', 2, { isPinned: true });

  await optimizeMorning(`${DATE}T09:00`);

  expect(await getTime(visit)).toBe('09:04');
});

test('leaves out a visit whose window has passed', async () => {
  await addStop('07:00', 1, { actCode: 'insulin_injection' });

  expect(
    await findTourDay(fixture.database.reader, DATE, `${DATE}T09:00`),
  ).toEqual({ tours: [], overdueCount: 1 });
});

test('undoes two optimizations back to the original time', async () => {
  const visit = await addZigzag();
  await optimizeMorning();
  await fixture.runAction(applyTourMoves, [
    {
      visitId: visit.id,
      fromAt: `${DATE}T${await getTime(visit)}`,
      toAt: `${DATE}T10:20`,
    },
  ]);

  await fixture.runAction(undoTourMoves, DATE, 'day');

  expect(await getTime(visit)).toBe('08:30');
});

test('does not undo a later move by the nurse', async () => {
  const visit = await addZigzag();
  await optimizeMorning();
  await fixture.runAction(moveVisit, visit.id, `${DATE}T12:00`);

  await fixture.runAction(undoTourMoves, DATE, 'day');

  expect(await getTime(visit)).toBe('12:00');
});

test('refuses a proposal whose visit has moved since', async () => {
  const visit = await addZigzag();
  const { moves } = await proposeMorning();
  await fixture.runAction(moveVisit, visit.id, `${DATE}T12:00`);

  await expect(fixture.runAction(applyTourMoves, moves)).rejects.toThrow(
    'tour:errors.outdated',
  );
});
