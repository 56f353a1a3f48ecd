import type { ContentDraft, ContentKind } from '../../src/api/schema';
import {
  addLocalDays,
  joinDateAndTime,
  toInstant,
} from '../../src/domain/dates';
import type { LocalDate, LocalTime } from '../../src/domain/dates';
import { createId, deriveId } from '../../src/domain/identifiers/recordIds';
import { buildAdDraft } from '../factories/content';
import { createAgent } from '../node/createAgent';
import type { AgentAccount } from '../node/createAgent';
import { signUpNurse } from '../node/signUpNurse';
import type { Backend } from '../stack/startBackend';
import items from './content/items.json';

export const TEST_AGENT: AgentAccount = {
  email: 'agent@chevet.example',
  password: 'assistance-chevet',
  name: 'Inès',
};

function getInstant(
  today: LocalDate,
  dayOffset: number,
  time: LocalTime,
): Date {
  return toInstant(joinDateAndTime(addLocalDays(today, dayOffset), time));
}

function buildDraft(
  item: (typeof items)[number],
  today: LocalDate,
): ContentDraft {
  const publishedAt = getInstant(today, -item.ageInDays, '08:00');
  return {
    kind: item.kind as ContentKind,
    title: item.title,
    body: item.paragraphs.join('\n\n'),
    mediaUrl: item.mediaUrl,
    startsAt:
      item.startsInDays === undefined
        ? undefined
        : getInstant(today, item.startsInDays, '13:30').toISOString(),
    // `today` may come from a fake clock, and the server hides an item dated in its future.
    publishedAt:
      publishedAt < new Date() ? publishedAt.toISOString() : undefined,
  };
}

/** Creates the test agent, who publishes Discover's content, its discussions and a banner. */
export async function seedContent(
  backend: Backend,
  today: LocalDate,
): Promise<void> {
  const agent = await createAgent(backend, TEST_AGENT);
  const colleague = await signUpNurse(backend.url, {
    profile: { firstName: 'Maëlle' },
  });
  for (const item of items) {
    const contentId = deriveId('content', item.title);
    await agent.put(`/agent/content/${contentId}`, buildDraft(item, today));
    for (const { text, answer } of item.questions ?? []) {
      const id = createId();
      await colleague.api.post(`/content/${contentId}/questions`, { id, text });
      await agent.put(`/agent/questions/${id}/answer`, { text: answer });
    }
  }
  await agent.post('/agent/ads', buildAdDraft());
}
