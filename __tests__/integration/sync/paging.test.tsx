import { screen } from '@testing-library/react-native';
import { buildPatient } from '../../../dev/factories/patients';
import { buildReminder, buildVisit } from '../../../dev/factories/visits';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { createNodePhone } from '../../../dev/node/createNodePhone';
import { runSql } from '../../../dev/stack/postgres';
import { waitUntil } from '../../../dev/stack/waitUntil';
import { deleteReminder } from '../../../src/actions/reminders/deleteReminder';
import { updateRecord } from '../../../src/database/writeRecords';
import { clearSyncCursor } from '../../../src/sync/syncCursor';
import { signInFromWelcome } from '../accounts/accountSteps';
import {
  DEFAULT_TEST_TIME,
  openApp,
  restartApp,
  showScreens,
} from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { renderApp } from '../harness/renderApp';
import { stallRequests } from '../harness/stallRequests';
import {
  addRecords,
  setOnline,
  startPractice,
  synchronizeApps,
} from './practice';
import {
  listPhoneRecords,
  readPhoneSnapshot,
  readServerSnapshot,
} from './snapshots';

const backend = setUpBackend();

const THREE_PAGES = 2100;

const buildOldReminders = count =>
  Array.from({ length: count }, () =>
    buildReminder({ dueAt: '2025-03-01T12:00', done: true }),
  );

/** The tablet is offline and has no sync in progress. */
async function startPracticeWithTablet() {
  const practice = await startPractice(backend);
  const tablet = await openApp(practice.nurse);
  setOnline(false, tablet);
  await restartApp(tablet);
  return { ...practice, tablet };
}

const waitUntilSessionWaits = condition =>
  waitUntil(`a PostgreSQL session has ${condition}`, async () =>
    Boolean(
      await runSql(
        backend.databaseUrl,
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`,
      ),
    ),
  );

test('scenario 3: delivers a row that commits after a later write has started and a phone has pulled', async () => {
  const { nurse, phone, tablet } = await startPracticeWithTablet();
  const reader = await openApp(nurse);
  await runSql(
    backend.databaseUrl,
    `CREATE TABLE held_texts AS SELECT text 'held' AS text;
     CREATE FUNCTION hold_transaction() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
       WHILE EXISTS (SELECT FROM held_texts WHERE text = NEW.text) LOOP PERFORM pg_sleep(0.05); END LOOP;
       RETURN NULL;
     END $$;
     CREATE TRIGGER hold AFTER INSERT ON reminders FOR EACH ROW EXECUTE FUNCTION hold_transaction()`,
  );
  await addRecords(phone, 'reminder', [buildReminder({ text: 'held' })]);
  await waitUntilSessionWaits("wait_event = 'PgSleep'");
  await addRecords(tablet, 'reminder', [buildReminder({ text: 'later' })]);
  setOnline(true, tablet);
  await waitUntilSessionWaits("wait_event_type = 'Lock'");
  await synchronizeApps(reader);

  await runSql(backend.databaseUrl, 'DELETE FROM held_texts');
  await synchronizeApps(phone, tablet, reader);

  const reminders = await listPhoneRecords(reader, 'reminder');
  expect(reminders.map(reminder => reminder.text).sort()).toEqual([
    'held',
    'later',
  ]);
});

test('scenario 4: pulls three pages of rows that one transaction wrote', async () => {
  const { nurse, phone, tablet, patient } = await startPracticeWithTablet();
  await addRecords(
    phone,
    'visit',
    Array.from({ length: THREE_PAGES }, () => buildVisit(patient.id)),
  );
  await synchronizeApps(phone, tablet);
  expect(await listPhoneRecords(tablet, 'visit')).toHaveLength(2103);

  const deletion = {
    id: patient.id,
    entity: 'patient',
    recordId: patient.id,
    operation: 'delete',
    fields: {},
  };
  await nurse.api.post('/sync', { cursor: null, mutations: [deletion] });
  await synchronizeApps(tablet);

  expect(await listPhoneRecords(tablet, 'visit')).toEqual([]);
});

test('scenario 5: converges when rows change between two pages of a first sync', async () => {
  const { nurse, phone, tablet } = await startPracticeWithTablet();
  const reminders = buildOldReminders(THREE_PAGES);
  await addRecords(phone, 'reminder', reminders);
  await synchronizeApps(phone);
  await clearSyncCursor(tablet.runtime);
  tablet.services.transport.interceptRequests(async (_, forwardRequest) => {
    const response = await forwardRequest();
    if (response.data.includes('"hasMore":true')) {
      // One end of the list has been pulled and the other has not.
      for (const [edited, deleted] of [
        reminders.splice(0, 2),
        reminders.splice(-2),
      ]) {
        await phone.runtime.runAction(({ transaction }) =>
          updateRecord(transaction, 'reminder', edited.id, { done: false }),
        );
        await phone.runtime.runAction(deleteReminder, deleted.id);
      }
      await synchronizeApps(phone);
    }
    return response;
  });

  await synchronizeApps(tablet);

  expect(reminders.length).toBeLessThan(THREE_PAGES);
  expect(await readPhoneSnapshot(tablet)).toEqual(
    await readServerSnapshot(nurse),
  );
});

test('pushes a change made during a first sync before the rest of the history', async () => {
  const { phone, tablet } = await startPracticeWithTablet();
  await addRecords(phone, 'reminder', buildOldReminders(THREE_PAGES));
  await synchronizeApps(phone);
  await clearSyncCursor(tablet.runtime);
  const mutationCounts = [];
  tablet.services.transport.interceptRequests(
    async (request, forwardRequest) => {
      if (request.url === '/sync') {
        mutationCounts.push(JSON.parse(request.data).mutations.length);
      }
      // The second request pulls the first page of history.
      if (request.url === '/sync' && mutationCounts.length === 2) {
        await addRecords(tablet, 'reminder', [buildReminder()]);
        await waitUntil(
          'the change is counted',
          () => tablet.runtime.sync.store.getState().pendingCount === 1,
        );
      }
      return forwardRequest();
    },
  );

  await synchronizeApps(tablet);

  expect(mutationCounts.slice(0, 3)).toEqual([0, 0, 1]);
});

/** After stepLimit commits, cursor writes, requests and replies, all of them fail, as in a killed app. */
function installKillSwitch({ services }) {
  const killSwitch = { stepLimit: Infinity };
  const takeStep = () => {
    killSwitch.stepLimit -= 1;
    if (killSwitch.stepLimit < 0) {
      throw new Error('the app was killed');
    }
  };
  const { openConnection } = services.databaseStorage;
  services.databaseStorage.openConnection = async () => {
    const connection = await openConnection();
    const executeStatement = async (statement, parameters) => {
      if (statement === 'commit') {
        takeStep();
      }
      return connection.executeStatement(statement, parameters);
    };
    return { ...connection, executeStatement };
  };
  const { setItem } = services.keyValueStorage;
  services.keyValueStorage.setItem = async (key, value) => {
    takeStep();
    return setItem(key, value);
  };
  services.transport.interceptRequests(async (_, forwardRequest) => {
    takeStep();
    const response = await forwardRequest();
    takeStep();
    return response;
  });
  return killSwitch;
}

test('scenario 11: resumes from the last page when the app is killed at each step of every page', async () => {
  const { nurse, phone, tablet } = await startPracticeWithTablet();
  await addRecords(phone, 'reminder', buildOldReminders(THREE_PAGES));
  await synchronizeApps(phone);
  await addRecords(tablet, 'patient', [buildPatient()]);
  const killSwitch = installKillSwitch(tablet);

  // Five steps complete one page, so only an app that resumes can pull three.
  for (const stepLimit of Array(3).fill([0, 1, 2, 3, 4, 5]).flat()) {
    await restartApp(tablet);
    killSwitch.stepLimit = stepLimit;
    await expect(synchronizeApps(tablet)).rejects.toThrow('the app was killed');
    setOnline(false, tablet);
  }

  expect(await readPhoneSnapshot(tablet)).toEqual(
    await readServerSnapshot(nurse),
  );
});

test('scenario 11: shows Today when a visit arrives before its patient', async () => {
  const { phone, tablet } = await startPracticeWithTablet();
  const latePatient = buildPatient({ firstName: 'Lucien', lastName: 'Tardif' });
  await addRecords(phone, 'patient', [latePatient]);
  await addRecords(phone, 'visit', [
    buildVisit(latePatient.id, { plannedAt: '2027-01-08T11:00' }),
  ]);
  await addRecords(phone, 'reminder', buildOldReminders(1000));
  await phone.runtime.runAction(({ transaction }) =>
    updateRecord(transaction, 'patient', latePatient.id, {
      address: 'second page',
    }),
  );
  await synchronizeApps(phone);
  tablet.services.transport.interceptRequests(async (_, forwardRequest) => {
    const response = await forwardRequest();
    return response.data.includes('second page')
      ? Promise.reject(new Error('second page lost'))
      : response;
  });
  await expect(synchronizeApps(tablet)).rejects.toThrow('second page lost');
  expect(await listPhoneRecords(tablet, 'visit')).toHaveLength(4);

  await showScreens(tablet);
  expect(await screen.findByText('0 of 1 visit done')).toBeTruthy();
  tablet.services.transport.interceptRequests(null);

  expect(await screen.findByText('0 of 2 visits done')).toBeTruthy();
});

test('a new phone shows Today, with progress, before its history has arrived', async () => {
  const { nurse, phone } = await startPractice(backend);
  await addRecords(phone, 'reminder', buildOldReminders(THREE_PAGES));
  await synchronizeApps(phone);
  const newPhone = createNodePhone(backend.url);
  setFakeTime(newPhone.device, DEFAULT_TEST_TIME);
  let pageCount = 0;
  stallRequests(newPhone, ({ url }) => url === '/sync' && ++pageCount > 2);
  renderApp(newPhone);

  await signInFromWelcome(nurse);

  // After the working set, 1,000 of the history's 2,101 records have arrived.
  expect(await screen.findByText('Downloading: 47%')).toBeTruthy();
  expect(await screen.findByText('0 of 1 visit done')).toBeTruthy();
});
