import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import { loadCheckpoint } from './syncCursor';
import { applyPage, requestPage } from './syncPages';
import type { SyncPage } from './syncPages';
import type { SyncContext } from './SyncStep';

/** Bounds how long the other steps wait behind the history. */
const PAGES_PER_RUN = 50;

/**
 * Pulls part of a first sync's history, until the nurse has new work to send.
 * Each page downloads while the one before it is stored.
 */
export async function pullHistory(context: SyncContext): Promise<void> {
  const checkpoint = await loadCheckpoint(context);
  if (checkpoint === null || checkpoint.remainingCount === 0) {
    return;
  }
  const getPendingCount = (): number =>
    context.sync.store.getState().pendingCount;
  const initialPendingCount = getPendingCount();
  const pullPage = (cursor: string): Promise<SyncPage> =>
    requestPage(context, { cursor, mutations: [] });
  let page: SyncPage | null = await pullPage(checkpoint.cursor);
  for (let pageCount = 1; page !== null; pageCount += 1) {
    const nextPage: Promise<SyncPage> | null =
      page.response.hasMore &&
      pageCount < PAGES_PER_RUN &&
      getPendingCount() <= initialPendingCount
        ? pullPage(page.response.cursor)
        : null;
    // Its failure is thrown below, once the current page is stored.
    nextPage?.catch(() => {});
    // Lets that request leave first.
    await yieldToEventLoop();
    await applyPage(context, page);
    page = await nextPage;
  }
}
