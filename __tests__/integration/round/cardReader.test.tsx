import { screen } from '@testing-library/react-native';
import { SAMPLE_CARD_HOLDER } from '../../../dev/fakes/fakeDeviceState';
import { registerCardReader } from '../../../src/actions/cardReader/registerCardReader';
import { setCardMode } from '../../../src/actions/cardReader/setCardMode';
import { queueInvoice } from '../../../src/actions/billing/queueInvoice';
import { reportFaultyReader } from '../../../src/actions/support/reportFaultyReader';
import { validateAsPlanned } from '../../../src/actions/visits/validateAsPlanned';
import { getRecord } from '../../../src/database/readRecords';
import { showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { tapButton, tapTab } from '../harness/gestures';
import {
  addPatientInCare,
  killScreens,
  listVisits,
  openNewPractice,
  waitForSubmissions,
} from './arrangeRound';

const backend = setUpBackend();
const OTHER_HOLDER = {
  lastName: 'MARCHAND',
  firstName: 'Lucien',
  birthDate: '1945-05-02',
  ssn: '145056912304555',
};

async function openPairedPractice(deviceState = {}) {
  const { nurse, app } = await openNewPractice(backend);
  const { serial } = await app.services.cardReader.pairReader();
  await app.runtime.runAction(registerCardReader, serial);
  await addPatientInCare(app);
  app.device.setState(deviceState);
  await showScreens(app);
  return { nurse, app };
}

async function sendAndReadMode({ nurse, app }) {
  await tapButton(/^Send/);
  await waitForSubmissions(backend, nurse, 1);
  await killScreens(app);
  const [visit] = await listVisits(app);
  const invoice = await getRecord(
    app.runtime.database.reader,
    'invoice',
    visit.invoiceId,
  );
  return invoice.mode;
}

describe('Bill review', () => {
  test("reads the patient's inserted card by itself", async () => {
    const practice = await openPairedPractice();

    await tapButton(/^Done as planned/);
    await screen.findByText('Card read');

    expect(await sendAndReadMode(practice)).toBe('card');
  });

  test('reads a card inserted later on request', async () => {
    const { app } = await openPairedPractice({ readerState: 'no_card' });
    await tapButton(/^Done as planned/);
    await tapButton('Read card');
    await screen.findByText('No card in the reader');

    app.device.setState({ readerState: 'card_inserted' });
    await tapButton('Read card');

    expect(await screen.findByText('Card read')).toBeOnTheScreen();
  });

  test.each([
    ['This is not the patient’s card', { cardHolders: [OTHER_HOLDER] }],
    ['Reader not found', { readerState: 'absent' }],
    ['The reader is not working', { readerState: 'faulty' }],
    ['Bluetooth is not allowed', { deniedPermissions: ['bluetooth'] }],
  ])('says "%s" and sends in degraded mode', async (notice, deviceState) => {
    const practice = await openPairedPractice(deviceState);

    await tapButton(/^Done as planned/);
    await screen.findByText(notice);

    expect(await sendAndReadMode(practice)).toBe('degraded');
  });
});

test('billing goes on in degraded mode during a reader exchange', async () => {
  const practice = await openNewPractice(backend);
  const { runtime, services, device } = practice.app;
  const { serial } = await services.cardReader.pairReader();
  await runtime.runAction(registerCardReader, serial);
  await addPatientInCare(practice.app);
  device.setState({ readerState: 'faulty' });
  await runtime.runAction(reportFaultyReader);
  await runtime.sync.synchronize();
  await showScreens(practice.app);

  await tapButton(/^Done as planned/);
  await screen.findByText('The reader is not working');

  expect(await sendAndReadMode(practice)).toBe('degraded');
});

test('a read that ends after Send leaves the queued invoice unchanged', async () => {
  const { app } = await openNewPractice(backend);
  const { runAction, database } = app.runtime;
  await addPatientInCare(app);
  const [visit] = await listVisits(app);
  const invoiceId = await runAction(validateAsPlanned, visit.id);
  await runAction(queueInvoice, invoiceId);

  await runAction(setCardMode, invoiceId, [SAMPLE_CARD_HOLDER]);

  expect(await getRecord(database.reader, 'invoice', invoiceId)).toMatchObject({
    mode: 'degraded',
  });
});

describe('Patient form', () => {
  async function readCardIntoForm(cardHolders) {
    await openPairedPractice({ cardHolders });
    await tapTab('Patients');
    await tapButton(/^Add/);
    await tapButton('Read card');
  }

  test('is filled from a card with one person', async () => {
    await readCardIntoForm([OTHER_HOLDER]);

    expect(await screen.findByDisplayValue('Lucien')).toBeOnTheScreen();
  });

  test('is filled with the person chosen among several', async () => {
    await readCardIntoForm([SAMPLE_CARD_HOLDER, OTHER_HOLDER]);

    await tapButton(/Lucien MARCHAND/);

    expect(await screen.findByDisplayValue('02/05/1945')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  async function openReaderSettings(deviceState) {
    await openPairedPractice(deviceState);
    await tapTab('More');
    await tapButton(/^Settings/);
    await tapButton(/^Card reader/);
  }

  test("shows the reader's serial number", async () => {
    await openReaderSettings({});

    expect(await screen.findByText('SC-2F41A7')).toBeOnTheScreen();
  });

  test('marks a reader that fails its test as faulty', async () => {
    await openReaderSettings({ readerState: 'faulty' });

    await tapButton('Test with a card');

    expect(await screen.findByText('Faulty')).toBeOnTheScreen();
  });
});
