import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listRound } from '../../../src/database/repositories/round';
import { updateRecord } from '../../../src/database/writeRecords';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickTime,
  tapButton,
  tapControl,
} from '../harness/gestures';
import {
  expectTotal,
  prescribeCare,
  reviewNextVisit,
  sendBill,
} from './billingSteps';

const backend = setUpBackend();

let nurse;
let app;

beforeEach(async () => {
  nurse = await signUpNurse(backend.url);
  app = await openApp(nurse);
});

/** Opens the bill of one act of 10.05 €. */
async function openBill(overrides) {
  await prescribeCare(app, { enema: ['09:00'] }, overrides);
  await showScreens(app);
  await reviewNextVisit();
}

async function expectRoundOnAnotherPhone(expected) {
  const { runtime } = await openApp(nurse);
  await waitFor(async () => {
    await runtime.sync.synchronize();
    expect(
      await listRound(runtime.database.reader, '2027-01-08'),
    ).toMatchObject(expected);
  });
}

test('one tap adds the suggested travel', async () => {
  await openBill();

  await tapButton('Add travel');

  await expectTotal('€12.80');
});

test('changing the performed time adds the night surcharge', async () => {
  await openBill({ prescription: { requiresNightCare: true } });

  await tapButton(/Change the time of care/);
  await pickTime('Time', '07:30');
  await tapButton('Save');

  await expectTotal('€19.20');
});

test('a red error leads to its field, and Send works once it is filled in', async () => {
  await openBill({ patient: { fundCode: null } });

  await tapButton('Edit the patient');
  await fillField('Insurance fund code', '016910000');
  await tapButton('Save');
  await sendBill('1 of 1');

  await expectRoundOnAnotherPhone([{ invoiceStatus: 'sent' }]);
});

test('the Sunday suggestion leads to the daily care mention', async () => {
  app = await openApp(nurse, { now: '2027-01-10T09:00' });
  await openBill();

  await tapButton('Edit the prescription');
  await tapControl('switch', /Daily care/);
  await tapButton('Save');

  await expectTotal('€18.55');
});

test('a double tap on Send returns to Today with the claim sent', async () => {
  await openBill();
  const sendButton = screen.getByRole('button', { name: 'Send' });

  fireEvent.press(sendButton);
  fireEvent.press(sendButton);

  expect(await screen.findByText('1 of 1 visit done')).toBeOnTheScreen();
  await expectRoundOnAnotherPhone([{ invoiceStatus: 'sent' }]);
});

test('Bill later returns to Today and leaves a draft', async () => {
  await openBill();

  await tapButton('Bill later');

  expect(await screen.findByText('1 of 1 visit done')).toBeOnTheScreen();
  await expectRoundOnAnotherPhone([{ invoiceStatus: 'draft' }]);
});

test('care that the daily fee includes ends without a claim', async () => {
  await prescribeCare(app, {
    simple_dressing: ['09:00'],
    daily_fee_light: ['18:00'],
  });
  await showScreens(app);
  await reviewNextVisit();

  await tapButton('Finish without a claim');

  await expectRoundOnAnotherPhone([
    { visit: { status: 'validated', invoiceId: null } },
    { visit: { status: 'planned' } },
  ]);
});

test('a stale draft is rescored when its bill opens', async () => {
  await prescribeCare(app, { enema: ['09:00'] });
  const { database, runAction } = app.runtime;
  const [{ visit }] = await listRound(database.reader, '2027-01-08');
  await runAction(validateAsPlanned, visit.id);
  await database.runTransaction(transaction =>
    updateRecord(transaction, 'patient', visit.patientId, {
      isPalliative: true,
    }),
  );
  await showScreens(app);

  await tapControl('tab', /Claims/);
  await tapButton(/Odette Marchand/);
  await expectTotal('€15.05');
  await tapButton('Send');

  await expectRoundOnAnotherPhone([{ invoiceStatus: 'sent' }]);
});
