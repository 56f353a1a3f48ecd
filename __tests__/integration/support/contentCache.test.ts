import { setFakeTime } from '../../../dev/fakes/createFakeClock';
import { createAgent } from '../../../dev/node/createAgent';
import { signUpNurse } from '../../../dev/node/signUpNurse';
import { seedContent } from '../../../dev/seed/seedContent';
import { askQuestion } from '../../../src/actions/discover/askQuestion';
import {
  cancelWebinarReminder,
  setWebinarReminder,
} from '../../../src/actions/discover/webinarReminders';
import { findRecord } from '../../../src/database/readRecords';
import { listContentItems } from '../../../src/database/repositories/contentItems';
import { listTicketSummaries } from '../../../src/database/repositories/supportTickets';
import { getWebinarReminderId } from '../../../src/domain/content/webinars';
import { toInstant } from '../../../src/domain/dates';
import { downloadContentPage } from '../../../src/sync/support/downloadContent';
import { openApp } from '../harness/apps';
import { setUpBackend } from '../harness/backend';
import { publishContent, withdrawAllContent } from './supportSteps';

const backend = setUpBackend();
let agent;
let nurse;
let app;

beforeAll(async () => {
  agent = await createAgent(backend);
});

beforeEach(async () => {
  await withdrawAllContent(agent);
  nurse = await signUpNurse(backend.url);
  app = await openApp(nurse);
});

async function refreshCache(filter) {
  await downloadContentPage(app.runtime, filter, null);
  return listContentItems(app.runtime.database.reader, 'all', 100);
}

function publishWebinar(startTime, contentId?) {
  return publishContent(
    agent,
    { kind: 'webinar', startsAt: toInstant(startTime).toISOString() },
    contentId,
  );
}

function findReminder({ runtime }, webinar) {
  return findRecord(
    runtime.database.reader,
    'reminder',
    getWebinarReminderId(webinar),
  );
}

test('removes a withdrawn item and keeps the other kinds', async () => {
  const tip = await publishContent(agent, { kind: 'tip' });
  await publishContent(agent, { kind: 'news' });
  await refreshCache('all');

  await agent.delete(`/agent/content/${tip.id}`);

  expect(await refreshCache('tip')).toMatchObject([{ kind: 'news' }]);
});

test('keeps later pages when the first page is downloaded again', async () => {
  await Promise.all(
    Array.from({ length: 31 }, () => publishContent(agent, {})),
  );
  const nextSortKey = await downloadContentPage(app.runtime, 'all', null);
  await downloadContentPage(app.runtime, 'all', nextSortKey);

  expect(await refreshCache('all')).toHaveLength(31);
});

test('moves the reminder of a rescheduled webinar', async () => {
  const webinar = await publishWebinar('2027-01-13T13:30');
  await refreshCache('all');
  await app.runtime.runAction(setWebinarReminder, webinar);

  await publishWebinar('2027-01-20T14:00', webinar.id);
  await refreshCache('all');

  expect((await findReminder(app, webinar)).dueAt).toBe('2027-01-20T13:45');
});

test.each([
  ['Discover is refreshed', () => refreshCache('all')],
  [
    'the app synchronizes the next day',
    () => {
      setFakeTime(app.device, '2027-01-09T09:00');
      return app.runtime.sync.synchronize();
    },
  ],
])(
  'deletes the reminder of a withdrawn webinar when %s',
  async (_, refresh) => {
    const webinar = await publishWebinar('2027-01-13T13:30');
    await refreshCache('all');
    await app.runtime.runAction(setWebinarReminder, webinar);
    await agent.delete(`/agent/content/${webinar.id}`);

    await refresh();

    expect(await findReminder(app, webinar)).toBeNull();
  },
);

test('syncs a webinar reminder that was cancelled and set again', async () => {
  const webinar = await publishWebinar('2027-01-13T13:30');

  for (const action of [
    setWebinarReminder,
    cancelWebinarReminder,
    setWebinarReminder,
  ]) {
    await app.runtime.runAction(action, webinar);
    await app.runtime.sync.synchronize();
  }

  expect(await findReminder(await openApp(nurse), webinar)).toMatchObject({
    kind: 'webinar',
    dueAt: '2027-01-13T13:15',
  });
});

test('sends to Support a question whose tutorial was withdrawn meanwhile', async () => {
  const tutorial = await publishContent(agent, { kind: 'tutorial' });
  await agent.delete(`/agent/content/${tutorial.id}`);

  await app.runtime.runAction(askQuestion, tutorial.id, 'Et sans réseau ?');
  await app.runtime.sync.synchronize();

  expect(
    await listTicketSummaries(app.runtime.database.reader, null, 10),
  ).toMatchObject([
    { type: 'product', delivery: 'sent', lastMessageText: 'Et sans réseau ?' },
  ]);
});

test('the seed publishes every kind of content', async () => {
  await seedContent(backend, '2027-01-08');

  const kinds = (await refreshCache('all')).map(item => item.kind);

  expect(new Set(kinds)).toEqual(
    new Set(['tip', 'news', 'wellbeing', 'webinar', 'tutorial']),
  );
});
