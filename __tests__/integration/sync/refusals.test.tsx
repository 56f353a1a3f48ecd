import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPatient } from '../../../dev/factories/patients';
import { buildReminder, buildVisit } from '../../../dev/factories/visits';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton } from '../harness/gestures';
import {
  addRecords,
  pushAndLoseReply,
  setOnline,
  startPractice,
  synchronizeApps,
} from './practice';
import {
  listPhoneRecords,
  listServerRecords,
  readServerSnapshot,
} from './snapshots';

const backend = setUpBackend();

test.each([
  ['a NUL byte', { text: 'Com\u0000presses' }],
  ['a bad enum', { kind: 'unknown' }],
  ['a missing parent', { patientId: buildPatient().id }],
])(
  'scenario 6: stores 499 records and keeps pulling when one has %s',
  async (_, badFields) => {
    const { nurse, phone } = await startPractice(backend);
    const tablet = await openApp(nurse);
    await addRecords(
      phone,
      'reminder',
      Array.from({ length: 500 }, (__, index) =>
        buildReminder(index === 250 ? badFields : {}),
      ),
    );
    await synchronizeApps(phone);

    await addRecords(tablet, 'patient', [buildPatient()]);
    await synchronizeApps(tablet, phone);

    expect(await listServerRecords(nurse, 'reminder')).toHaveLength(499);
    expect(await listPhoneRecords(phone, 'patient')).toHaveLength(2);
  },
);

/** Shows the sync status of a restarted phone whose new patient, and so her visit, were refused. */
async function showRefusedPatient() {
  const { nurse, phone } = await startPractice(backend);
  const patient = buildPatient({
    firstName: 'Lucien',
    lastName: 'Tardif',
    birthRank: 2,
    address: 'x'.repeat(301),
  });
  const visit = buildVisit(patient.id, { plannedAt: '2027-01-08T11:00' });
  setOnline(false, phone);
  await addRecords(phone, 'patient', [patient]);
  await addRecords(phone, 'visit', [visit]);
  await pushAndLoseReply(phone);
  await showScreens(phone);
  setOnline(true, phone);
  await tapButton('2 items need attention');
  return { nurse, patient, visit };
}

test('scenario 7: shows why a record was refused after a lost reply and a restart, and sends it once corrected', async () => {
  const { nurse, patient, visit } = await showRefusedPatient();
  expect(
    await screen.findByText(/“Address” holds a value that was refused/),
  ).toBeTruthy();

  await tapButton('Correct');
  await fillField(/^Address/, '3 rue Neuve');
  await tapButton('Save');
  await screen.findByText(/Your work is backed up/);

  expect(await readServerSnapshot(nurse)).toMatchObject({
    patient: { [patient.id]: { address: '3 rue Neuve' } },
    visit: { [visit.id]: visit },
  });
});

test('discarding records that were never accepted removes them from the phone', async () => {
  await showRefusedPatient();

  for (const itemCount of [2, 1]) {
    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: 'Discard' })).toHaveLength(
        itemCount,
      ),
    );
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' })[0]);
    await tapButton('Discard changes');
  }
  await screen.findByText(/Your work is backed up/);
  await tapButton('Back');

  expect(await screen.findByText('0 of 1 visit done')).toBeTruthy();
});

test('Today counts the changes that wait while the phone is offline', async () => {
  const { phone } = await startPractice(backend);
  setOnline(false, phone);
  await addRecords(phone, 'reminder', [buildReminder(), buildReminder()]);

  await showScreens(phone);

  expect(await screen.findByText('Offline · 2 waiting')).toBeTruthy();
});
