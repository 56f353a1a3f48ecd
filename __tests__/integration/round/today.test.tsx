import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildPrescribedAct } from '../../../dev/factories/patients';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { moveVisit } from '../../../src/actions/visits/moveVisit';
import { skipVisit } from '../../../src/actions/visits/skipVisit';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import * as visitBadges from '../../../src/components/today/VisitBadges';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { pickDate, tapButton } from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  openNewPractice,
  waitForSubmissions,
  waitUntilGone,
} from './arrangeRound';

const backend = setUpBackend();

afterEach(() => jest.restoreAllMocks());

async function openRoundOfThree() {
  const practice = await openNewPractice(backend);
  await addPatientInCare(practice.app, {
    firstName: 'Colette',
    times: ['18:00'],
  });
  await addPatientInCare(practice.app, {
    firstName: 'Agathe',
    times: ['09:00'],
  });
  await addPatientInCare(practice.app, {
    firstName: 'Berthe',
    times: ['10:00'],
  });
  return practice;
}

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

test('lists the round in time order, the morning apart from the evening', async () => {
  const { app } = await openRoundOfThree();
  await showScreens(app);

  await screen.findByText('Evening');

  expect(listTexts(/^(Next visit|Morning|Evening|\w+ Marchand)$/)).toEqual([
    'Next visit',
    'Agathe Marchand',
    'Morning',
    'Berthe Marchand',
    'Evening',
    'Colette Marchand',
  ]);
});

test('returns to the next patient after Send', async () => {
  const { app } = await openRoundOfThree();
  await showScreens(app);

  fireEvent.press((await screen.findAllByText('Done as planned'))[0]);
  await tapButton('Send');

  await screen.findByText('1 of 3 visits done');
  expect(listTexts(/^\w+ Marchand$/)).toEqual([
    'Berthe Marchand',
    'Colette Marchand',
  ]);
});

test('scrolls back to the next visit when Bill review closes', async () => {
  const { app } = await openRoundOfThree();
  await showScreens(app);
  fireEvent.press((await screen.findAllByText('Done as planned'))[0]);
  await screen.findByText('Scoring');
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');

  await tapButton('Send');

  await waitFor(() =>
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false }),
  );
});

test('counts the usual travel in the earnings of a visit done as planned', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, {
    usualTravel: { zone: 'plain', roundTripKm: 10 },
  });
  await showScreens(app);

  await tapButton('Done as planned');
  await tapButton('Send');

  // AMI 3.35 + MAU 1.35 + IFD 2.75 + 6 km at 0.35.
  expect(await screen.findByLabelText('Earnings, €9.55')).toBeOnTheScreen();
});

test('counts drafts and queued claims as unsent', async () => {
  const { app } = await openRoundOfThree();
  app.device.setState({ isOnline: false });
  const [first, second] = await listVisits(app);
  await app.runtime.runAction(validateAsPlanned, first.id);
  await app.runtime.runAction(
    queueInvoice,
    await app.runtime.runAction(validateAsPlanned, second.id),
  );

  await showScreens(app);

  expect(await screen.findByLabelText('Unsent, 2')).toBeOnTheScreen();
});

test('renders one row again when one visit changes', async () => {
  const { app, nurse } = await openRoundOfThree();
  await app.runtime.sync.synchronize();
  const otherPhone = await openApp(nurse);
  const [, visit] = await listVisits(otherPhone);
  // Each card renders its badges whenever it renders.
  const renderSpy = jest.spyOn(visitBadges, 'VisitBadges');
  await showScreens(app);
  await waitFor(() => expect(listTexts('SC injection').length).toBe(3));
  renderSpy.mockClear();

  await otherPhone.runtime.runAction(moveVisit, visit.id, '2027-01-08T10:45');
  await screen.findByText('10:45');

  expect(
    renderSpy.mock.calls.map(([{ entry }]) => entry.patient.firstName),
  ).toEqual(['Berthe']);
});

test('shows the round of a chosen date', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, { prescription: { startOn: '2027-02-01' } });
  await showScreens(app);
  await screen.findByText('No visits on this day');

  await pickDate('Choose a date', '01/02/2027');

  expect(await screen.findByText('Odette Marchand')).toBeOnTheScreen();
});

test('follows the clock past midnight', async () => {
  const { app } = await openNewPractice(backend);
  await showScreens(app);
  await screen.findByText('Friday 8 January');

  setFakeTime(app.device, '2027-01-09T00:01');

  expect(await screen.findByText('Saturday 9 January')).toBeOnTheScreen();
});

test('leads to an earlier visit left unvalidated', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, { prescription: { startOn: '2027-01-07' } });
  await showScreens(app);

  await tapButton('1 earlier visit to validate');

  expect(await screen.findByText('Thursday 7 January')).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:0639981234'],
  ['Directions', 'geo:0,0?q=3%20rue%20Neuve'],
])('%s opens %s', async (label, expected) => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app, {
    phone: '06 39 98 12 34',
    address: '3 rue Neuve',
  });
  await showScreens(app);

  await tapButton(label);

  expect(app.device.getState().openedUrls).toEqual([expected]);
});

test('bills the daily fee of an earlier day whose only care was sent without it', async () => {
  const { app, nurse } = await openNewPractice(backend);
  const acts = [
    buildPrescribedAct(),
    buildPrescribedAct({ actCode: 'daily_fee_light', times: ['18:00'] }),
  ];
  await addPatientInCare(app, { prescription: { acts } });
  const [injectionVisit, feeVisit] = await listVisits(app);
  await app.runtime.runAction(
    queueInvoice,
    await app.runtime.runAction(validateAsPlanned, injectionVisit.id),
  );
  await app.runtime.runAction(skipVisit, feeVisit.id, 'patient_absent');
  await app.runtime.sync.synchronize();
  setFakeTime(app.device, '2027-01-09T07:00');
  await showScreens(app);

  await tapButton('Daily fee not billed for Odette Marchand');
  await screen.findAllByText('€13.00');
  await tapButton('Send');

  await waitForSubmissions(backend, nurse, 2);
  await waitUntilGone(/Daily fee not billed/);
});

test('a double tap on Done as planned does not validate the following visit', async () => {
  const { app } = await openRoundOfThree();
  await showScreens(app);
  const underBillReview = { includeHiddenElements: true };

  fireEvent.press((await screen.findAllByText('Done as planned'))[0]);
  await screen.findByText('1 of 3 visits done', underBillReview);
  fireEvent.press(screen.getAllByText('Done as planned', underBillReview)[0]);

  await killScreens(app);
  expect((await listVisits(app)).map(visit => visit.status)).toEqual([
    'validated',
    'planned',
    'planned',
  ]);
});
