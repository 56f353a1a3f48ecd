import { screen } from '@testing-library/react-native';
import { buildPatient } from '../../../dev/factories/patients';
import { createPatient } from '../../../src/actions/patients/createPatient';
import { deletePatient } from '../../../src/actions/patients/deletePatient';
import { updatePatient } from '../../../src/actions/patients/updatePatient';
import { updatePrescription } from '../../../src/actions/prescriptions/updatePrescription';
import { completeReminder } from '../../../src/actions/reminders/completeReminder';
import { recordCare } from '../../../src/actions/visits/recordCare';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { listAttentionItems } from '../../../src/database/repositories/attentionItems';
import { searchPatients } from '../../../src/database/repositories/patients';
import { listOpenReminders } from '../../../src/database/repositories/reminders';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  billVisit,
  setOnline,
  startPractice,
  synchronizeApps,
} from './practice';
import { listPhoneRecords, listServerRecords } from './snapshots';

const backend = setUpBackend();

const YEAR_MS = 365 * 24 * 3_600_000;

/** synchronizeBoth lets the phone's changes reach the server before the tablet's. */
async function startOfflineDevices() {
  const practice = await startPractice(backend);
  const { phone } = practice;
  const tablet = await openApp(practice.nurse);
  setOnline(false, phone, tablet);
  return {
    ...practice,
    tablet,
    synchronizeBoth: () => synchronizeApps(phone, tablet, phone),
  };
}

test('scenario 13: does not bring a deleted patient back after a reinstall', async () => {
  const { nurse, phone, patient } = await startPractice(backend);
  await phone.runtime.runAction(deletePatient, patient.id);
  await synchronizeApps(phone);

  const reinstalled = await openApp(nurse);

  for (const entity of ['patient', 'prescription', 'visit']) {
    expect(await listPhoneRecords(reinstalled, entity)).toEqual([]);
  }
});

test.each([
  ['deletion', 'phone', 'tablet'],
  ['bill', 'tablet', 'phone'],
])(
  'scenario 14: keeps the invoice and a hidden patient when the %s arrives first',
  async (_, deleting, billing) => {
    const devices = await startOfflineDevices();
    await devices[deleting].runtime.runAction(
      deletePatient,
      devices.patient.id,
    );
    await billVisit(devices[billing], devices.visits[0].id);

    await devices.synchronizeBoth();

    for (const app of [devices.phone, devices.tablet]) {
      expect(await listPhoneRecords(app, 'invoice')).toMatchObject([
        { number: 1 },
      ]);
      expect(await listPhoneRecords(app, 'patient')).toMatchObject([
        { deletedAt: expect.any(String) },
      ]);
      expect(await listPhoneRecords(app, 'prescription')).toEqual([
        devices.prescription,
      ]);
      expect(await listPhoneRecords(app, 'visit')).toMatchObject([
        { status: 'validated' },
      ]);
    }
  },
);

test('scenario 15: keeps the edits of two phones to different fields', async () => {
  const { phone, tablet, patient, synchronizeBoth } =
    await startOfflineDevices();
  await phone.runtime.runAction(updatePatient, patient.id, {
    address: '3 rue Neuve',
  });
  await tablet.runtime.runAction(updatePatient, patient.id, {
    allergies: 'Iode',
  });

  await synchronizeBoth();

  expect(await listPhoneRecords(phone, 'patient')).toMatchObject([
    { address: '3 rue Neuve', allergies: 'Iode' },
  ]);
});

test('scenario 16: keeps and flags two patients with the same SSN and birth date', async () => {
  const { phone, tablet, synchronizeBoth } = await startOfflineDevices();
  for (const { runtime } of [phone, tablet]) {
    await runtime.runAction(
      createPatient,
      buildPatient({ lastName: 'Tardif', birthDate: '1950-06-01' }),
    );
  }

  await synchronizeBoth();

  expect(
    await searchPatients(
      phone.runtime.database.reader,
      { query: 'tardif' },
      10,
    ),
  ).toMatchObject([{ hasDuplicate: true }, { hasDuplicate: true }]);
});

test('scenario 17: ends with one of each visit, act and reminder that two phones generate', async () => {
  const { nurse, phone, tablet, prescription, visits, synchronizeBoth } =
    await startOfflineDevices();
  for (const { runtime } of [phone, tablet]) {
    await runtime.runAction(updatePrescription, prescription.id, {
      durationDays: 5,
    });
    const reminders = await listOpenReminders(
      runtime.database.reader,
      '2027-01-08',
    );
    await runtime.runAction(
      completeReminder,
      reminders.find(reminder => reminder.subjectId === visits[2].id),
    );
  }

  await synchronizeBoth();

  const serverVisits = await listServerRecords(nurse, 'visit');
  expect(serverVisits.map(visit => visit.plannedActs.length)).toEqual([
    1, 1, 1, 1, 1,
  ]);
  expect(await listServerRecords(nurse, 'reminder')).toHaveLength(1);
});

test('scenario 19: lets the last arrival win over a phone whose clock is a year ahead, and warns', async () => {
  const { phone, tablet, patient, synchronizeBoth } =
    await startOfflineDevices();
  phone.device.setState({ clockOffsetMs: YEAR_MS });
  await phone.runtime.runAction(updatePatient, patient.id, {
    address: 'first arrival',
  });
  await tablet.runtime.runAction(updatePatient, patient.id, {
    address: 'last arrival',
  });

  await synchronizeBoth();

  expect(await listPhoneRecords(phone, 'patient')).toMatchObject([
    { address: 'last arrival' },
  ]);
  await showScreens(phone);
  expect(await screen.findByText('This phone’s date is wrong')).toBeTruthy();
});

test('a visit validated offline survives its deletion by replanning', async () => {
  const { phone, tablet, prescription, visits, synchronizeBoth } =
    await startOfflineDevices();
  await phone.runtime.runAction(updatePrescription, prescription.id, {
    durationDays: 2,
  });
  const invoiceId = await tablet.runtime.runAction(
    validateAsPlanned,
    visits[2].id,
  );

  await synchronizeBoth();

  expect(await listPhoneRecords(phone, 'visit')).toContainEqual(
    expect.objectContaining({ status: 'validated', invoiceId }),
  );
});

test('the same bill from two phones makes one claim and needs no attention', async () => {
  const { nurse, phone, tablet, visits, synchronizeBoth } =
    await startOfflineDevices();
  await billVisit(phone, visits[0].id);
  await billVisit(tablet, visits[0].id);

  await synchronizeBoth();

  expect(backend.gateway.listSubmissions(nurse.id)).toHaveLength(1);
  expect(await listAttentionItems(tablet.runtime.database.reader)).toEqual([]);
});

test('a different bill for a billed visit gives way to the first, and needs attention', async () => {
  const { phone, tablet, visits, synchronizeBoth } =
    await startOfflineDevices();
  await billVisit(phone, visits[0].id);
  const [{ lines }] = await listPhoneRecords(phone, 'invoice');
  await tablet.runtime.runAction(recordCare, visits[0].id, {
    travel: { zone: 'plain', roundTripKm: 12 },
  });
  await billVisit(tablet, visits[0].id);

  await synchronizeBoth();

  expect(await listPhoneRecords(tablet, 'invoice')).toMatchObject([{ lines }]);
  expect(
    await listAttentionItems(tablet.runtime.database.reader),
  ).toMatchObject([{ kind: 'conflict', entity: 'invoice' }]);
});
