import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { createNetworkError } from '../../../dev/fakes/createFakeTransport';
import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { toInstant } from '../../../src/domain/dates';
import { downloadContentPage } from '../../../src/sync/support/downloadContent';
import { openApp, showScreens } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { fillField, tapButton, tapTab } from '../harness/gestures';
import {
  openMoreEntry,
  publishContent,
  withdrawAllContent,
} from './supportSteps';

const backend = setUpBackend();
let agent;
let app;

beforeAll(async () => {
  agent = await createAgent(backend);
});

beforeEach(async () => {
  await withdrawAllContent(agent);
  app = await openApp(await signUpNurse(backend.url));
});

async function openItem(overrides) {
  await publishContent(agent, { title: 'Les rejets', ...overrides });
  await openMoreEntry(app, 'Discover');
  await tapButton(/Les rejets/);
}

test('shows an empty state when nothing is published', async () => {
  await openMoreEntry(app, 'Discover');

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});

test('keeps only the kind of the selected filter', async () => {
  await publishContent(agent, { kind: 'tip', title: 'Un conseil' });
  await publishContent(agent, { kind: 'news', title: 'Une nouvelle' });
  await openMoreEntry(app, 'Discover');
  await screen.findByText('Un conseil');

  await tapTab('News');

  await screen.findByText('Une nouvelle');
  expect(screen.queryByText('Un conseil')).toBeNull();
});

test('shows cached items after a failure, and new ones after a retry', async () => {
  await publishContent(agent, { title: 'En cache' });
  await downloadContentPage(app.runtime, 'all', null);
  await publishContent(agent, { title: 'Tout nouveau' });
  app.services.transport.interceptRequests(request =>
    Promise.reject(createNetworkError(request)),
  );
  await openMoreEntry(app, 'Discover');
  await screen.findByText(/Could not update/);
  await screen.findByText('En cache');

  app.services.transport.interceptRequests(null);
  await tapButton('Try again');

  expect(await screen.findByText('Tout nouveau')).toBeOnTheScreen();
});

test('requests the next page at the end of the list', async () => {
  await Promise.all(
    Array.from({ length: 31 }, () =>
      publishContent(agent, { title: 'Un conseil' }),
    ),
  );
  const pageLengths = [];
  app.services.transport.interceptRequests(async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (request.params?.before) {
      pageLengths.push(JSON.parse(response.data).items.length);
    }
    return response;
  });
  await openMoreEntry(app, 'Discover');

  fireEvent((await screen.findAllByText('Un conseil'))[0], 'endReached');

  await waitFor(() => expect(pageLengths).toEqual([1]));
});

test('loads a video only after a tap', async () => {
  await openItem({
    kind: 'tutorial',
    mediaUrl: 'https://youtu.be/abc-DEF_123',
  });
  await screen.findByText('Play the video');
  expect(screen.queryByText('YouTube abc-DEF_123')).toBeNull();

  await tapButton('Play the video');

  expect(await screen.findByText('YouTube abc-DEF_123')).toBeOnTheScreen();
});

test('shows the date of a webinar and sets a reminder 15 minutes before it', async () => {
  await openItem({
    kind: 'webinar',
    startsAt: toInstant('2027-01-13T13:30').toISOString(),
  });

  await tapButton('Remind me');

  await screen.findByText('Reminder set for 13:15');
  expect(
    screen.getByText('Wednesday 13 January 2027 at 13:30'),
  ).toBeOnTheScreen();
});

test('sends a question asked offline, and shows its answer', async () => {
  await openItem({ kind: 'tutorial' });
  await tapButton('Open the discussion');
  app.device.setState({ isOnline: false });
  await fillField('Your question', 'Et sans réseau ?');
  await tapButton('Send');
  await screen.findByText('Waiting to be sent');
  app.device.setState({ isOnline: true });
  await screen.findByText('Awaiting answer');
  await tapButton('Back');

  const [question] = (await agent.get('/agent/questions')).data.items;
  await agent.put(`/agent/questions/${question.id}/answer`, {
    text: 'Elle attend.',
  });
  await tapButton('Open the discussion');

  expect(await screen.findByText('Elle attend.')).toBeOnTheScreen();
});

test("changes Today's well-being card the next day", async () => {
  await publishContent(agent, {
    kind: 'wellbeing',
    title: 'Respirer',
    publishedAt: '2020-01-01T08:00:00Z',
  });
  await publishContent(agent, {
    kind: 'wellbeing',
    title: 'Boire',
    publishedAt: '2020-01-02T08:00:00Z',
  });
  await showScreens(app);
  await screen.findByText('Boire');

  setFakeTime(app.device, '2027-01-09T09:00');

  expect(await screen.findByText('Respirer')).toBeOnTheScreen();
});
