import { HttpStatusCode } from 'axios';
import {
  cancelWebinarReminder,
  rescheduleWebinarReminder,
} from '../../actions/discover/webinarReminders';
import { getHttpStatus } from '../../api/apiErrors';
import type { ContentItem, ContentPage, QuestionPage } from '../../api/schema';
import {
  findContentItem,
  listRemindedWebinars,
} from '../../database/repositories/contentItems';
import type { ContentFilter } from '../../database/repositories/contentItems';
import type { WriteTransaction } from '../../database/schema';
import type { SyncContext, SyncStep } from '../SyncStep';
import { storeQuestion } from './storeSupportRows';

// Sort keys start with a digit.
const MIN_SORT_KEY = '';
const MAX_SORT_KEY = '~';

/** Stores the page that precedes `before`, and returns the `before` of the next page, or null after the last. */
export type PageDownloader<Filter> = (
  context: SyncContext,
  filter: Filter,
  before: string | null,
) => Promise<string | null>;

function getNextSortKey({
  items,
  hasMore,
}: ContentPage | QuestionPage): string | null {
  return hasMore ? (items.at(-1)?.sortKey ?? null) : null;
}

async function storeContentItem(
  transaction: WriteTransaction,
  {
    id,
    kind,
    title,
    body,
    mediaUrl,
    startsAt,
    publishedAt,
    sortKey,
  }: ContentItem,
): Promise<void> {
  const cached = await findContentItem(transaction, id);
  if (cached !== null && startsAt !== null && startsAt !== cached.startsAt) {
    await rescheduleWebinarReminder(transaction, { id, title, startsAt });
  }
  await transaction
    .replaceInto('contentItem')
    .values({ id, kind, title, body, mediaUrl, startsAt, publishedAt, sortKey })
    .execute();
}

/** Downloads one item as a single page. A withdrawn item is removed from the cache, with its reminder. */
export const downloadContentItem: PageDownloader<string> = async (
  { api, database },
  contentId,
) => {
  try {
    const { data: item } = await api.get<ContentItem>(`/content/${contentId}`);
    await database.runTransaction(transaction =>
      storeContentItem(transaction, item),
    );
  } catch (error) {
    if (getHttpStatus(error) !== HttpStatusCode.NotFound) {
      throw error;
    }
    await database.runTransaction(async transaction => {
      await transaction
        .deleteFrom('contentItem')
        .where('id', '=', contentId)
        .execute();
      await cancelWebinarReminder({ transaction }, { id: contentId });
    });
  }
  return null;
};

/** Moves or deletes the reminders of webinars that changed, even if the nurse does not open Discover. */
export const refreshWebinarReminders: SyncStep = async context => {
  for (const { id } of await listRemindedWebinars(context.database.reader)) {
    await downloadContentItem(context, id, null);
  }
};

/** A page replaces the cached items in its range of sort keys, which removes withdrawn items. */
export const downloadContentPage: PageDownloader<ContentFilter> = async (
  context,
  filter,
  before,
) => {
  const { api, database } = context;
  const kind = filter === 'all' ? null : filter;
  const { data: page } = await api.get<ContentPage>('/content', {
    params: { kind, before },
  });
  const nextSortKey = getNextSortKey(page);
  await database.runTransaction(async transaction => {
    const deletion = transaction
      .deleteFrom('contentItem')
      .where(
        'id',
        'not in',
        page.items.map(item => item.id),
      )
      .where('sortKey', '<', before ?? MAX_SORT_KEY)
      .where('sortKey', '>=', nextSortKey ?? MIN_SORT_KEY);
    await (
      kind === null ? deletion : deletion.where('kind', '=', kind)
    ).execute();
    for (const item of page.items) {
      await storeContentItem(transaction, item);
    }
  });
  // A webinar that left the cache was withdrawn, or is on another page.
  for (const { id, cachedId } of await listRemindedWebinars(database.reader)) {
    if (cachedId === null) {
      await downloadContentItem(context, id, null);
    }
  }
  return nextSortKey;
};

/** A page replaces the sent questions in its range of sort keys, which removes hidden questions. */
export const downloadQuestionPage: PageDownloader<string> = async (
  { api, database },
  contentId,
  before,
) => {
  const { data: page } = await api.get<QuestionPage>(
    `/content/${contentId}/questions`,
    { params: { before } },
  );
  const nextSortKey = getNextSortKey(page);
  await database.runTransaction(async transaction => {
    await transaction
      .deleteFrom('discussionQuestion')
      .where('contentId', '=', contentId)
      // Her own questions are never taken from her, and one may have been sent since this page was read.
      .where('isOwn', '=', 0)
      .where('delivery', '=', 'sent')
      .where('sortKey', '<', before ?? MAX_SORT_KEY)
      .where('sortKey', '>=', nextSortKey ?? MIN_SORT_KEY)
      .execute();
    for (const question of page.items) {
      await storeQuestion(transaction, question);
    }
  });
  return nextSortKey;
};
