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
  const { pendingCount, attentionCount } = await reader
    .selectFrom('outbox')
    .select(({ fn }) => [
      fn
        .count<number>('recordId')
        .distinct()
        .filterWhere('refusal', 'is', null)
        .as('pendingCount'),
      fn
        .count<number>(attentionKey)
        .distinct()
        .filterWhere('refusal', 'is not', null)
        .as('attentionCount'),
    ])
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
