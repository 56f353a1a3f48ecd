import type { ContentItem, ContentKind } from '../../api/schema';
import { selectItemOfDay } from '../../domain/content/selectItemOfDay';
import type { LocalDate } from '../../domain/dates';
import type { StoredQuestion } from '../localTables/support';
import type { Reader } from '../schema';

const WELLBEING_ROTATION_SIZE = 20;

export type ContentFilter = ContentKind | 'all';

/** Newest first. */
export function listContentItems(
  reader: Reader,
  filter: ContentFilter,
  limit: number,
): Promise<ContentItem[]> {
  const query = reader
    .selectFrom('contentItem')
    .selectAll()
    .orderBy('sortKey', 'desc')
    .limit(limit);
  return (
    filter === 'all' ? query : query.where('kind', '=', filter)
  ).execute();
}

export async function findContentItem(
  reader: Reader,
  contentId: string,
): Promise<ContentItem | null> {
  const item = await reader
    .selectFrom('contentItem')
    .selectAll()
    .where('id', '=', contentId)
    .executeTakeFirst();
  return item ?? null;
}

export async function findWellbeingItem(
  reader: Reader,
  date: LocalDate,
): Promise<ContentItem | null> {
  return selectItemOfDay(
    await listContentItems(reader, 'wellbeing', WELLBEING_ROTATION_SIZE),
    date,
  );
}

/** Unsent questions, then the others, newest first. */
export function listQuestions(
  reader: Reader,
  contentId: string,
  limit: number,
): Promise<StoredQuestion[]> {
  return reader
    .selectFrom('discussionQuestion')
    .selectAll()
    .where('contentId', '=', contentId)
    .orderBy('delivery')
    .orderBy('sortKey', 'desc')
    .limit(limit)
    .execute();
}

/** Returns the webinars that have a pending reminder. */
export function listRemindedWebinars(
  reader: Reader,
): Promise<{ id: string; cachedId: string | null }[]> {
  return reader
    .selectFrom('reminder')
    .leftJoin('contentItem', 'contentItem.id', 'reminder.subjectId')
    .select(['reminder.subjectId as id', 'contentItem.id as cachedId'])
    .where('reminder.done', '=', 0)
    .where('reminder.kind', '=', 'webinar')
    .where('reminder.subjectId', 'is not', null)
    .$narrowType<{ id: string }>()
    .execute();
}
