import { UserFacingError } from '../../localization/Message';
import { hasHistoryToPull, loadCheckpoint } from '../../sync/syncCursor';
import type { Runtime } from '../Runtime';

/** An export made before the end of a phone's first sync would silently lack records. */
export async function requireFullHistory(
  runtime: Pick<Runtime, 'services' | 'database'>,
): Promise<void> {
  if (
    (await loadCheckpoint(runtime)) === null ||
    (await hasHistoryToPull(runtime))
  ) {
    throw new UserFacingError('dataTransfer:export.historyPending');
  }
}
