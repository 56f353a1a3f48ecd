import { createNetworkError } from '../../../dev/fakes/createFakeTransport';
import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { runSql } from '../../../dev/stack/postgres';
import { addMessage } from '../../../src/actions/support/addMessage';
import { markTicketRead } from '../../../src/actions/support/markTicketRead';
import {
  countUnreadReplies,
  countUnsentSupportItems,
  listMessages,
} from '../../../src/database/repositories/supportTickets';
import { openApp, restartApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import {
  answerTicket,
  sendConversation,
  writeConversation,
} from './supportSteps';

const backend = setUpBackend();
let nurse;
let app;

beforeEach(async () => {
  nurse = await signUpNurse(backend.url);
  app = await openApp(nurse);
});

async function listServerTexts(ticketId) {
  const { data } = await nurse.api.get(`/tickets/${ticketId}/messages`);
  return data.messages.map(message => message.text);
}

test('sends messages written offline in order, after a restart', async () => {
  app.device.setState({ isOnline: false });
  const ticketId = await writeConversation(app);
  await app.runtime.runAction(addMessage, ticketId, 'As a PDF.');
  await restartApp(app);

  app.device.setState({ isOnline: true });
  await app.runtime.sync.synchronize();

  expect(await listServerTexts(ticketId)).toEqual([
    'How do I export?',
    'As a PDF.',
  ]);
});

test('counts a ticket and a message written offline as unsent', async () => {
  app.device.setState({ isOnline: false });

  await writeConversation(app);

  expect(await countUnsentSupportItems(app.runtime.database.reader)).toBe(2);
});

test.each(['/tickets', '/messages'])(
  'creates nothing twice when the reply to POST %s is lost',
  async pathSuffix => {
    app.services.transport.interceptRequests(
      async (request, forwardRequest) => {
        const response = await forwardRequest();
        if (request.url.endsWith(pathSuffix)) {
          throw createNetworkError(request);
        }
        return response;
      },
    );
    const ticketId = await writeConversation(app);
    await expect(app.runtime.sync.synchronize()).rejects.toThrow();

    app.services.transport.interceptRequests(null);
    await app.runtime.sync.synchronize();

    expect((await nurse.api.get('/tickets')).data.tickets).toHaveLength(1);
    expect(await listServerTexts(ticketId)).toEqual(['How do I export?']);
  },
);

test('keeps a refused message and sends the next one', async () => {
  const ticketId = await sendConversation(app);

  await app.runtime.runAction(addMessage, ticketId, 'a'.repeat(2001));
  await app.runtime.runAction(addMessage, ticketId, 'As a PDF.');
  await app.runtime.sync.synchronize();

  const messages = await listMessages(
    app.runtime.database.reader,
    ticketId,
    10,
  );
  expect(messages.map(message => message.delivery)).toEqual([
    'refused',
    'sent',
    'sent',
  ]);
});

test('offers an open ticket again when the server has lost it', async () => {
  const ticketId = await sendConversation(app);
  await runSql(
    backend.databaseUrl,
    `DELETE FROM support_tickets WHERE id = '${ticketId}'`,
  );

  await restartApp(app);
  await app.runtime.sync.synchronize();
  await app.runtime.sync.synchronize();

  expect(await listServerTexts(ticketId)).toEqual(['How do I export?']);
});

test('gives a new phone only the replies that were not read', async () => {
  const agent = await createAgent(backend);
  const ticketId = await sendConversation(app);
  const { data: reply } = await answerTicket(agent, ticketId, 'Hello.');
  await answerTicket(agent, ticketId, 'Open Accounting.');
  await app.runtime.runAction(
    markTicketRead,
    ticketId,
    new Date(reply.sentAt).toISOString(),
  );
  await app.runtime.sync.synchronize();

  const newApp = await openApp(nurse);

  expect(await countUnreadReplies(newApp.runtime.database.reader)).toBe(1);
});
