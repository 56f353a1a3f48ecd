import { screen } from '@testing-library/react-native';
import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapControl, tapTab } from '../harness/gestures';
import { answerTicket, openMoreEntry, sendConversation } from './supportSteps';

const backend = setUpBackend();
let agent;

beforeAll(async () => {
  agent = await createAgent(backend);
});

async function openChat(serverUrl = backend.url) {
  const app = await openApp(await signUpNurse(serverUrl));
  const ticketId = await sendConversation(app);
  await openMoreEntry(app, 'Support');
  await tapButton(/^Using the app/);
  // Once a first reply is shown, the sync that runs at launch cannot be what brings the next.
  await answerTicket(agent, ticketId, 'One moment.');
  await screen.findByText('Inès · Chevet');
  return { app, ticketId };
}

test('opens a ticket of the chosen type with its first message', async () => {
  const nurse = await signUpNurse(backend.url);
  await openMoreEntry(await openApp(nurse), 'Support');

  await tapButton('New conversation');
  await tapControl('radio', 'Accounting');
  await fillField('Your message', 'Where is my yearly total?');
  await tapButton('Send');

  await screen.findByText(/^Sent \d/);
  const [ticket] = (await nurse.api.get('/tickets')).data.tickets;
  const { data } = await agent.get(`/agent/tickets/${ticket.id}/messages`);
  expect(ticket.type).toBe('accounting');
  expect(data.messages).toMatchObject([{ text: 'Where is my yearly total?' }]);
});

test('shows a reply sent through a different server instance', async () => {
  const otherInstance = await backend.startInstance();
  const { ticketId } = await openChat(otherInstance.url);

  await answerTicket(agent, ticketId, 'Open Accounting.');

  expect(await screen.findByText('Open Accounting.')).toBeOnTheScreen();
});

test('shows a reply sent while the phone was offline', async () => {
  const { app, ticketId } = await openChat();
  app.device.setState({ isOnline: false });
  await screen.findByText(/You are offline/);

  await answerTicket(agent, ticketId, 'Open Accounting.');
  app.device.setState({ isOnline: true });

  expect(await screen.findByText('Open Accounting.')).toBeOnTheScreen();
});

test("shows a reply sent while the phone's server instance was down", async () => {
  const otherInstance = await backend.startInstance();
  const { ticketId } = await openChat(otherInstance.url);
  await otherInstance.stop('SIGKILL');

  await answerTicket(agent, ticketId, 'Open Accounting.');
  await backend.startInstance(otherInstance.port);

  expect(await screen.findByText('Open Accounting.')).toBeOnTheScreen();
});

test('counts unread replies on More until the chat is opened', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  const ticketId = await sendConversation(app);
  await answerTicket(agent, ticketId, 'Hello.');
  await answerTicket(agent, ticketId, 'Open Accounting.');
  await showScreens(app);
  await tapTab(/^More/);
  await screen.findByText('2 unread');

  await tapButton(/^Support/);
  await tapButton(/^Using the app/);
  await screen.findByText('Hello.');
  await tapButton('Back');

  await screen.findByText('Answered');
  expect(screen.queryByText('2 unread')).toBeNull();
});

test('shows markup in a reply as text', async () => {
  const { ticketId } = await openChat();

  await answerTicket(agent, ticketId, '<b>{{name}}</b> $t(title)');

  expect(
    await screen.findByText('<b>{{name}}</b> $t(title)'),
  ).toBeOnTheScreen();
});

test('refuses an over-long message with its limit', async () => {
  await openChat();

  await fillField('Message', 'a'.repeat(2001));

  await screen.findByText('Enter 2000 characters at most.');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('opens the contacts configured on the server, also offline', async () => {
  const app = await openApp(await signUpNurse(backend.url));
  app.device.setState({ isOnline: false });
  await openMoreEntry(app, 'Support');

  await tapButton('Call');
  await tapButton('E-mail');
  await tapButton('Instagram');

  expect(app.device.getState().openedUrls).toEqual([
    'tel:+33199001234',
    'mailto:support@chevet.example',
    'https://social.example/instagram/chevet',
  ]);
});
