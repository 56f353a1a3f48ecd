import { screen } from '@testing-library/react-native';
import { applyTourMoves } from '../../../src/actions/tour/tourMoves';
import {
  setCareTiming,
  setHomeBase,
} from '../../../src/actions/tour/tourSettings';
import { getRecord } from '../../../src/database/readRecords';
import {
  getTourSettings,
  listFollowingTours,
} from '../../../src/database/repositories/tours';
import { getTimePart } from '../../../src/domain/dates';
import { proposeTour } from '../../../src/domain/tour/proposeTour';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl } from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  TODAY,
  waitUntilGone,
} from '../round/arrangeRound';
import { openPracticeWithService, showService } from './serviceSteps';

const backend = setUpBackend();
const TOMORROW = '2027-01-09';
const USUAL_TIMES = ['08:00', '08:30', '09:00', '10:00'];

const openOptimizerPractice = (options = {}) =>
  openPracticeWithService(backend, 'tour_optimizer', {
    now: '2027-01-08T06:00',
    ...options,
  });

/** The round goes east, west, east and west, and only the dressing can move far. */
async function openZigzagPractice() {
  const practice = await openOptimizerPractice();
  await practice.app.runtime.runAction(setHomeBase, {
    latitude: 46,
    longitude: 4.7,
  });
  for (const [index, longitude] of [4.75, 4.65, 4.76, 4.64].entries()) {
    await addPatientInCare(practice.app, {
      lastName: `Marchand ${index}`,
      times: [USUAL_TIMES[index]],
      actCodes: [index === 1 ? 'simple_dressing' : 'insulin_injection'],
      coordinates: { latitude: 46, longitude },
    });
  }
  return practice;
}

async function listTimes(app, date) {
  return (await listVisits(app, date)).map(visit =>
    getTimePart(visit.plannedAt),
  );
}

async function showUnlocatedPatient(options) {
  const { app } = await openOptimizerPractice(options);
  const patient = await addPatientInCare(app);
  await showScreens(app);
  await tapButton(/^Odette Marchand/);
  await tapButton(/^Locate this home/);
  return { app, patient };
}

test('draws both routes and states the saving as an estimate, offline', async () => {
  const { app } = await openZigzagPractice();
  app.device.setState({ isOnline: false });
  await showScreens(app);

  await tapButton('Optimize the round');

  expect(
    await screen.findByText('20.1 km and 30 min of driving saved'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Current route, 44.2 km · 71 min'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Proposed route, 24.1 km · 41 min'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/estimated from distance/)).toBeOnTheScreen();
});

test('applies the new order to the day only', async () => {
  const { app } = await openZigzagPractice();
  await showService(app, /^Tour optimizer/);

  await tapButton('Apply the new order');

  await screen.findByText('No better order found');
  await killScreens(app);
  expect(await listTimes(app, TODAY)).toEqual([
    '08:00',
    '08:45',
    '09:07',
    '10:00',
  ]);
  expect(await listTimes(app, TOMORROW)).toEqual(USUAL_TIMES);
});

test('applies the new order to the following days too', async () => {
  const { app } = await openZigzagPractice();
  await showService(app, /^Tour optimizer/);
  await tapControl('switch', 'Also the next 6 days');
  await screen.findByText('Saturday 9 January');

  await tapButton('Apply the new order');

  await screen.findByText('Undo from this day on');
  await killScreens(app);
  expect(await listTimes(app, TOMORROW)).toEqual([
    '08:00',
    '08:45',
    '09:07',
    '10:00',
  ]);
});

test('undoes on one phone what another phone applied', async () => {
  const { app, nurse } = await openZigzagPractice();
  const tours = await listFollowingTours(
    app.runtime.database.reader,
    '2027-01-07',
    2,
    '2027-01-08T06:00',
  );
  for (const tour of tours) {
    await app.runtime.runAction(
      applyTourMoves,
      (await proposeTour(tour)).moves,
    );
  }
  await app.runtime.sync.synchronize();
  const otherApp = await openApp(nurse, { now: '2027-01-08T06:00' });
  await showService(otherApp, /^Tour optimizer/);

  await tapButton('Undo from this day on');

  await screen.findByText('Original times restored');
  await killScreens(otherApp);
  expect(await listTimes(otherApp, TODAY)).toEqual(USUAL_TIMES);
  expect(await listTimes(otherApp, TOMORROW)).toEqual(USUAL_TIMES);
});

test('leaves a visit in place once it is pinned', async () => {
  const { app } = await openZigzagPractice();
  await showService(app, /^Tour optimizer/);

  await tapButton(/Marchand 1/);
  await tapControl('switch', 'Pin at 08:30');
  await tapButton('Close');

  expect(await screen.findByText('No better order found')).toBeOnTheScreen();
});

test('names the visit whose window cannot be met', async () => {
  const { app } = await openOptimizerPractice();
  await addPatientInCare(app, { actCodes: ['burn_dressing'] });
  await addPatientInCare(app, { firstName: 'Lucien', times: ['09:05'] });

  await showService(app, /^Tour optimizer/);

  expect(
    await screen.findByText('Lucien Marchand: 15 min after 09:05'),
  ).toBeOnTheScreen();
});

test('records the phone’s position at the patient’s door', async () => {
  const { app, patient } = await showUnlocatedPatient({
    coordinates: { latitude: 45.97, longitude: 4.71 },
  });

  await tapButton('Use my position');

  await waitUntilGone('Locate this home');
  await killScreens(app);
  expect(
    await getRecord(app.runtime.database.reader, 'patient', patient.id),
  ).toMatchObject({ coordinates: { latitude: 45.97, longitude: 4.71 } });
});

test('explains a denied location', async () => {
  await showUnlocatedPatient({ deniedPermissions: ['location'] });

  await tapButton('Use my position');

  expect(
    await screen.findByText(/no access to your location/),
  ).toBeOnTheScreen();
});

test('takes typed coordinates for the home base', async () => {
  const { app } = await openOptimizerPractice();
  await showService(app, /^Tour optimizer/);
  await tapButton('Tour settings');

  await tapButton(/^Home base/);
  await fillField('Or type the coordinates', '45,9897 4,7189');
  await tapButton('Save');

  expect(await screen.findByText('45.98970, 4.71890')).toBeOnTheScreen();
});

test('changes the window of a kind of care', async () => {
  const { app } = await openOptimizerPractice();
  await showService(app, /^Tour optimizer/);
  await tapButton('Tour settings');

  await tapButton(/^Insulin/);
  await fillField('May start later by', '5');
  await tapButton('Save');

  expect(
    await screen.findByText('15 min before, 5 min after'),
  ).toBeOnTheScreen();
});

test('syncs a changed window to another phone', async () => {
  const { app, nurse } = await openOptimizerPractice();
  const timing = {
    kind: 'insulin',
    earlyMinutes: 0,
    lateMinutes: 5,
    durationMinutes: 8,
  };
  await app.runtime.runAction(setCareTiming, timing);
  await app.runtime.sync.synchronize();

  const { runtime } = await openApp(nurse);

  expect(
    (await getTourSettings(runtime.database.reader)).careTimings,
  ).toContainEqual(timing);
});
