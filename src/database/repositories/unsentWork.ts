import type { Reader } from '../schema';
import { attentionKey } from './attentionItems';
import { countUnsentPhotos } from './photos';
import { countUnsentSupportItems } from './supportTickets';

export interface UnsentCounts {
  /** Records, photos and messages that are waiting to be sent. */
  pendingCount: number;
  /** The number of attention items. */
  attentionCount: number;
}

export async function countUnsentItems(reader: Reader): Promise<UnsentCounts> {
  // Two statements, so that each reads an index instead of every mutation.
  const { pendingCount } = await reader
    .selectFrom('outbox')
    .select(({ fn }) =>
      fn.count<number>('recordId').distinct().as('pendingCount'),
    )
    .where('refusal', 'is', null)
    .executeTakeFirstOrThrow();
  const { attentionCount } = await reader
    .selectFrom('outbox')
    .select(({ fn }) =>
      fn.count<number>(attentionKey).distinct().as('attentionCount'),
    )
    .where('refusal', 'is not', null)
    .executeTakeFirstOrThrow();
  const photoCount = await countUnsentPhotos(reader);
  const supportCount = await countUnsentSupportItems(reader);
  return {
    pendingCount: pendingCount + photoCount + supportCount,
    attentionCount,
  };
}

/** Counts what a sign-out would lose. */
export async function countUnsentWork(reader: Reader): Promise<number> {
  const { pendingCount, attentionCount } = await countUnsentItems(reader);
  return pendingCount + attentionCount;
}
