import { screen, waitFor } from '@testing-library/react-native';
import { buildPrescription } from '../../../dev/factories/patients';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { reopenInvoice } from '../../../src/actions/claims/reopenInvoice';
import { updatePatient } from '../../../src/actions/patients/updatePatient';
import { createPrescription } from '../../../src/actions/prescriptions/createPrescription';
import { completeReminder } from '../../../src/actions/reminders/completeReminder';
import { createReminder } from '../../../src/actions/reminders/createReminder';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listDueReminders } from '../../../src/database/repositories/reminders';
import { toInstant } from '../../../src/domain/dates';
import {
  openPractice,
  openSentClaim,
  queueClaim,
  waitForStatus,
} from '../claims/claimFixtures';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  fillField,
  pickTime,
  tapButton,
  tapControl,
  tapTab,
} from '../harness/gestures';
import {
  addPatientInCare,
  listVisits,
  openNewPractice,
  waitUntilGone,
} from './arrangeRound';

const backend = setUpBackend();

async function listDueKinds(app, now) {
  const entries = await listDueReminders(app.runtime.database.reader, now);
  return entries.map(({ reminder }) => reminder.kind);
}

function findNotification(app, kind) {
  return waitFor(() => {
    const notification = app.device
      .getState()
      .scheduledNotifications.find(({ data }) => data.kind === kind);
    expect(notification).toBeDefined();
    return notification;
  });
}

describe('a manual reminder', () => {
  async function showReminder() {
    const { app } = await openNewPractice(backend);
    await app.runtime.runAction(createReminder, {
      text: 'Appeler Mme Marchand',
      dueAt: '2027-01-08T12:00',
    });
    await showScreens(app);
    await tapButton('Reminders');
    return app;
  }

  test('is added with a time and a patient', async () => {
    const { app } = await openNewPractice(backend);
    await addPatientInCare(app);
    await showScreens(app);

    await tapButton('Reminders');
    await tapButton('Add a reminder');
    await fillField('Reminder', 'Passer au laboratoire');
    await pickTime('Time', '11:30');
    await tapButton('Patient');
    await tapControl('radio', /Odette Marchand/);
    await tapButton('Save');

    expect(
      await screen.findByText('11:30 · Odette Marchand'),
    ).toBeOnTheScreen();
  });

  test('is edited', async () => {
    await showReminder();

    await tapButton(/^Appeler/);
    await fillField('Reminder', 'Appeler le médecin');
    await tapButton('Save');

    expect(await screen.findByText('Appeler le médecin')).toBeOnTheScreen();
  });

  test('holds 140 characters at most', async () => {
    await showReminder();

    await tapButton(/^Appeler/);
    await fillField('Reminder', 'a'.repeat(141));
    await tapButton('Save');

    expect(
      await screen.findByText('Enter 140 characters at most.'),
    ).toBeOnTheScreen();
  });

  test('moves to Done when completed', async () => {
    await showReminder();

    await tapButton(/^Mark as done/);
    await screen.findByText('No reminders');
    await tapTab('Done');

    expect(await screen.findByText('Appeler Mme Marchand')).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await showReminder();

    await tapButton(/^Appeler/);
    await tapButton('Delete the reminder');
    await tapButton('Delete');

    expect(await screen.findByText('No reminders')).toBeOnTheScreen();
  });

  test('is notified without its text', async () => {
    const app = await showReminder();

    expect(await findNotification(app, 'manual')).toEqual({
      id: 'manual/2027-01-08T12:00',
      title: 'You have a reminder',
      body: 'Open Chevet for the details.',
      fireAt: toInstant('2027-01-08T12:00'),
      data: { kind: 'manual' },
    });
  });
});

describe('a late visit', () => {
  async function showRound(options) {
    const { app } = await openNewPractice(backend, options);
    await addPatientInCare(app);
    await showScreens(app);
    return app;
  }

  test('is notified ahead, without the patient’s name', async () => {
    const app = await showRound();

    const notification = await findNotification(app, 'late_visit');

    expect(notification.fireAt).toEqual(toInstant('2027-01-08T09:30'));
    expect(JSON.stringify(notification)).not.toMatch(/Odette|Marchand/);
  });

  test('opens when its notification is pressed', async () => {
    const app = await showRound();
    const { data } = await findNotification(app, 'late_visit');

    app.device.setState({ pressedNotification: data });

    expect(
      await screen.findByText('Friday 8 January · 09:00'),
    ).toBeOnTheScreen();
  });

  test('is no longer notified once validated', async () => {
    const app = await showRound();

    await tapButton('Done as planned');

    await waitFor(() =>
      expect(app.device.getState().scheduledNotifications[0].id).toBe(
        'late_visit/2027-01-09T09:30',
      ),
    );
  });

  test('clears its reminder once validated', async () => {
    await showRound({ now: '2027-01-08T09:45' });
    await screen.findByText('Visit of 09:00 is late');

    await tapButton('Done as planned');
    await tapButton('Send');

    await screen.findByText('1 of 1 visit done');
    await waitUntilGone('Visit of 09:00 is late');
  });
});

describe('a prescription whose last day is 17 January', () => {
  const REMINDER_TIME = '2027-01-14T06:00';

  async function openEndingCare() {
    const practice = await openNewPractice(backend);
    return { ...practice, patient: await addPatientInCare(practice.app) };
  }

  test.each([
    ['2027-01-13T06:00', []],
    ['2027-01-14T06:00', ['prescription_ending']],
    ['2027-01-17T06:00', ['prescription_ending']],
    ['2027-01-18T06:00', []],
  ])('at %s raises %j', async (now, expected) => {
    const { app } = await openEndingCare();

    expect(await listDueKinds(app, now)).toEqual(expected);
  });

  test('clears its reminder once renewed', async () => {
    const { app, patient } = await openEndingCare();

    await app.runtime.runAction(
      createPrescription,
      buildPrescription(patient.id, { startOn: '2027-01-18' }),
    );

    expect(await listDueKinds(app, REMINDER_TIME)).toEqual([]);
  });

  test('raises nothing for a deleted patient', async () => {
    const { app, patient } = await openEndingCare();

    await app.runtime.runAction(updatePatient, patient.id, {
      deletedAt: '2027-01-08T08:00:00.000Z',
    });

    expect(await listDueKinds(app, REMINDER_TIME)).toEqual([]);
  });

  test('stays dismissed on another phone', async () => {
    const { app, nurse } = await openEndingCare();
    const [{ reminder }] = await listDueReminders(
      app.runtime.database.reader,
      REMINDER_TIME,
    );

    await app.runtime.runAction(completeReminder, reminder);
    await app.runtime.sync.synchronize();

    expect(await listDueKinds(await openApp(nurse), REMINDER_TIME)).toEqual([]);
  });
});

test('a rejected claim raises a reminder that opens it', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app);
  const [visit] = await listVisits(app);
  const invoiceId = await app.runtime.runAction(validateAsPlanned, visit.id);
  await app.runtime.runAction(queueInvoice, invoiceId);
  await app.runtime.sync.synchronize();
  await showScreens(app);

  backend.gateway.rejectClaims({
    invoiceIds: [invoiceId],
    rejectCode: 'RIGHTS_NOT_OPEN',
  });
  await tapButton(/^Rejected claim to correct/);

  expect(await screen.findByText('Correct and resend')).toBeOnTheScreen();
});

test('rejected claims do not hide the nurse’s own reminder on Today', async () => {
  const { app } = await openPractice(backend);
  await app.runtime.runAction(createReminder, {
    text: 'Appeler le laboratoire',
    dueAt: '2020-01-01T08:00',
  });
  for (const date of ['2027-01-06', '2027-01-07', '2027-01-08']) {
    const invoiceId = await queueClaim(app, date);
    await waitForStatus(app, invoiceId, 'sent');
    backend.gateway.rejectClaims({
      invoiceIds: [invoiceId],
      rejectCode: 'RIGHTS_NOT_OPEN',
    });
    await waitForStatus(app, invoiceId, 'rejected');
  }

  await showScreens(app);

  expect(await screen.findByText('Appeler le laboratoire')).toBeOnTheScreen();
  expect(screen.getAllByText('Rejected claim to correct')).toHaveLength(1);
});

test('a rejected claim’s reminder clears once it is corrected and resent', async () => {
  const { app, invoiceId, invoiceIds } = await openSentClaim(backend);
  backend.gateway.rejectClaims({ invoiceIds, rejectCode: 'RIGHTS_NOT_OPEN' });
  await waitForStatus(app, invoiceId, 'rejected');
  expect(await listDueKinds(app, '2027-01-08T09:00')).toEqual([
    'invoice_rejected',
  ]);

  await app.runtime.runAction(reopenInvoice, invoiceId);
  await app.runtime.runAction(queueInvoice, invoiceId);
  await waitForStatus(app, invoiceId, 'sent');

  expect(await listDueKinds(app, '2027-01-08T09:00')).toEqual([]);
});

test('asks for the permission only when the nurse accepts the offer', async () => {
  const { app } = await openNewPractice(backend);
  await addPatientInCare(app);
  jest
    .spyOn(app.services.notifications, 'getPermission')
    .mockResolvedValue('undetermined');
  const requestSpy = jest.spyOn(
    app.services.notifications,
    'requestPermission',
  );
  await showScreens(app);
  await screen.findByText('Turn on notifications');
  expect(requestSpy).not.toHaveBeenCalled();

  await tapButton('Turn on notifications');

  expect(requestSpy).toHaveBeenCalledTimes(1);
});
