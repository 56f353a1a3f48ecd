import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { addMessage } from '../../../src/actions/support/addMessage';
import { reportFaultyReader } from '../../../src/actions/support/reportFaultyReader';
import { getRecord } from '../../../src/database/readRecords';
import {
  findRequestedExchange,
  listTicketSummaries,
} from '../../../src/database/repositories/supportTickets';
import { insertRecord } from '../../../src/database/writeRecords';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';

const PAIRED_READER = {
  id: createId(),
  serial: 'SC-1042',
  status: 'paired',
  lastSeenAt: '2027-01-07T08:00:00.000Z',
};

const backend = setUpBackend();
let nurse;
let app;

beforeEach(async () => {
  nurse = await signUpNurse(backend.url);
  app = await openApp(nurse);
  await app.runtime.runAction(({ transaction }) =>
    insertRecord(transaction, 'cardReader', PAIRED_READER),
  );
});

async function getReaderStatus() {
  return (
    await getRecord(app.runtime.database.reader, 'cardReader', PAIRED_READER.id)
  ).status;
}

function listTickets({ runtime }) {
  return listTicketSummaries(runtime.database.reader, null, 10);
}

async function sendReport() {
  await app.runtime.runAction(reportFaultyReader);
  await app.runtime.sync.synchronize();
  return findRequestedExchange(app.runtime.database.reader);
}

test('marks the reader faulty while the report waits for the network', async () => {
  app.device.setState({ isOnline: false });

  await app.runtime.runAction(reportFaultyReader);

  expect(await getReaderStatus()).toBe('faulty');
});

test('moves the reader to exchange_requested once the server has the report', async () => {
  await sendReport();

  await app.runtime.sync.synchronize();

  expect(await getReaderStatus()).toBe('exchange_requested');
});

test('marks the reader replaced when an agent completes the exchange', async () => {
  const agent = await createAgent(backend);
  const ticket = await sendReport();

  await agent.post(`/agent/tickets/${ticket.id}/complete-exchange`);
  await app.runtime.sync.synchronize();

  expect(await getReaderStatus()).toBe('replaced');
});

test('opens one ticket for two reports on one phone', async () => {
  app.device.setState({ isOnline: false });

  await app.runtime.runAction(reportFaultyReader);
  await app.runtime.runAction(reportFaultyReader);

  expect(await listTickets(app)).toHaveLength(1);
});

test("merges an offline phone's report and message into the exchange already requested", async () => {
  const otherApp = await openApp(nurse);
  otherApp.device.setState({ isOnline: false });
  await otherApp.runtime.runAction(reportFaultyReader);
  const [localTicket] = await listTickets(otherApp);
  await otherApp.runtime.runAction(
    addMessage,
    localTicket.id,
    'It will not charge.',
  );
  const ticket = await sendReport();

  otherApp.device.setState({ isOnline: true });
  await otherApp.runtime.sync.synchronize();

  expect(await listTickets(otherApp)).toMatchObject([
    { id: ticket.id, lastMessageText: 'It will not charge.' },
  ]);
});
