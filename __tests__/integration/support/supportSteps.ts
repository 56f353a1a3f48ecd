import type { AxiosInstance } from 'axios';
import { buildContentDraft } from '../../../dev/factories/content';
import type { HeadlessApp } from '../../../dev/node/startHeadlessApp';
import { openConversation } from '../../../src/actions/support/openConversation';
import type { ContentDraft, ContentPage } from '../../../src/api/schema';
import { createId } from '../../../src/domain/identifiers/recordIds';
import { showScreens } from '../harness/apps';
import { tapButton, tapTab } from '../harness/gestures';

export async function openMoreEntry(app: HeadlessApp, title: string) {
  await showScreens(app);
  await tapTab(/^More/);
  await tapButton(new RegExp(`^${title}`));
}

/** Returns the ticket's id. */
export function writeConversation(app: HeadlessApp) {
  return app.runtime.runAction(openConversation, {
    type: 'product',
    text: 'How do I export?',
  });
}

/** Returns the ticket's id. */
export async function sendConversation(app: HeadlessApp) {
  const ticketId = await writeConversation(app);
  await app.runtime.sync.synchronize();
  return ticketId;
}

export function answerTicket(
  agent: AxiosInstance,
  ticketId: string,
  text: string,
) {
  return agent.post(`/agent/tickets/${ticketId}/messages`, {
    id: createId(),
    text,
  });
}

export async function publishContent(
  agent: AxiosInstance,
  overrides: Partial<ContentDraft>,
  contentId = createId(),
) {
  const { data } = await agent.put(
    `/agent/content/${contentId}`,
    buildContentDraft(overrides),
  );
  return data;
}

/** Content is shared by all nurses, so a test would otherwise see that of the previous one. */
export async function withdrawAllContent(agent: AxiosInstance) {
  const { data } = await agent.get<ContentPage>('/agent/content');
  await Promise.all(
    data.items.map(item => agent.delete(`/agent/content/${item.id}`)),
  );
  if (data.hasMore) {
    await withdrawAllContent(agent);
  }
}
