import { fireEvent, screen } from '@testing-library/react-native';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { skipVisit, takeDayOff } from '../../../src/actions/visits/skipVisit';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickDate,
  pickTime,
  tapButton,
  tapControl,
} from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  openNewPractice,
  TODAY,
  waitUntilGone,
} from './arrangeRound';

const backend = setUpBackend();
const MENU_LABEL = 'More actions for Odette Marchand';

async function planRound(fields) {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, fields);
  return { app, visits: await listVisits(app) };
}

async function openVisit() {
  fireEvent.press(await screen.findByText('Odette Marchand'));
}

test('adds an unplanned visit', async () => {
  const { app } = await planRound();
  await showScreens(app);

  await tapButton('Add a visit');
  await tapControl('radio', /Odette Marchand/);
  await pickTime('Time', '16:30');
  await tapControl('checkbox', /Venous blood draw/);
  await tapButton('Add the visit');

  await screen.findByText('0 of 2 visits done');
  expect(screen.getByText('16:30')).toBeOnTheScreen();
});

test('offers the patient form when the patient of an unplanned visit is not found', async () => {
  const { app } = await planRound();
  await showScreens(app);

  await tapButton('Add a visit');
  await fillField('Search patients', 'Dupont');
  await tapButton('New patient');

  expect(await screen.findByLabelText('Last name')).toBeOnTheScreen();
});

test('moves a visit to another day', async () => {
  const { app, visits } = await planRound({
    prescription: { durationDays: 1 },
  });
  await showScreens(app);

  await tapButton(MENU_LABEL);
  await tapButton('Move the visit');
  await pickDate('Date', '09/01/2027');
  await pickTime('Time', '11:15');
  await tapButton('Move');
  await screen.findByText('No visits on this day');

  await killScreens(app);
  expect(await listVisits(app, '2027-01-09')).toMatchObject([
    { id: visits[0].id, plannedAt: '2027-01-09T11:15' },
  ]);
});

test('skips a visit with a reason', async () => {
  const { app } = await planRound();
  await showScreens(app);

  await tapButton(MENU_LABEL);
  await tapButton('Skip the visit');
  await tapButton('Patient absent');

  expect(await screen.findByText('09:00 · Patient absent')).toBeOnTheScreen();
});

test('restores a skipped visit', async () => {
  const { app, visits } = await planRound();
  await app.runtime.runAction(skipVisit, visits[0].id, 'refused');
  await showScreens(app);

  await openVisit();
  await tapButton('Restore the visit');
  await tapButton('Back');

  expect(await screen.findByText('Done as planned')).toBeOnTheScreen();
});

test('a day off skips the planned visits and keeps the validated one', async () => {
  const { app, visits } = await planRound({
    times: ['09:00', '12:00', '18:00'],
  });
  await app.runtime.runAction(validateAsPlanned, visits[0].id);
  await showScreens(app);

  await tapButton('Day off');
  await tapButton('Skip the visits');
  await screen.findByText('18:00 · Day off');

  await killScreens(app);
  expect((await listVisits(app)).map(visit => visit.status)).toEqual([
    'validated',
    'skipped',
    'skipped',
  ]);
});

test('undoing a day off leaves a visit skipped for another reason', async () => {
  const { app, visits } = await planRound({ times: ['09:00', '18:00'] });
  await app.runtime.runAction(skipVisit, visits[0].id, 'hospitalized');
  await app.runtime.runAction(takeDayOff, TODAY);
  await showScreens(app);

  await tapButton('Restore the day’s visits');
  await screen.findByText('Done as planned');

  await killScreens(app);
  expect((await listVisits(app)).map(visit => visit.skipReason)).toEqual([
    'hospitalized',
    null,
  ]);
});

test('refuses to skip a validated visit', async () => {
  const { app, visits } = await planRound();
  await app.runtime.runAction(validateAsPlanned, visits[0].id);

  await expect(
    app.runtime.runAction(skipVisit, visits[0].id, 'other'),
  ).rejects.toThrow('visit:errors.validated');
});

test('undoing a validation removes its draft', async () => {
  const { app, visits } = await planRound();
  await app.runtime.runAction(validateAsPlanned, visits[0].id);
  await showScreens(app);
  await screen.findByLabelText('Unsent, 1');

  await openVisit();
  await tapButton(MENU_LABEL);
  await tapButton('Undo the validation');
  await tapButton('Return to the round');
  await waitUntilGone('Return to the round');
  await tapButton('Back');

  await screen.findByText('Resume the visit');
  expect(await screen.findByLabelText('Unsent, 0')).toBeOnTheScreen();
});

test('a note left at one visit shows at the next', async () => {
  const { app } = await planRound();
  await showScreens(app);
  await openVisit();
  await tapButton('Note for the next visit');
  await fillField('Note', 'Apporter des compresses');
  await tapButton('Save');
  await tapButton('Back');

  setFakeTime(app.device, '2027-01-09T08:00');

  await screen.findByText('Saturday 9 January');
  expect(await screen.findByText('Apporter des compresses')).toBeOnTheScreen();
});

test('a cleared note no longer shows', async () => {
  const { app } = await planRound({ nextVisitNote: 'Apporter des compresses' });
  await showScreens(app);
  await openVisit();

  await tapButton('Clear the note');

  await waitUntilGone('Apporter des compresses');
});
