import { toLocalDate } from '../../domain/dates';
import type { Runtime } from '../Runtime';
import { requireFullHistory } from './requireFullHistory';
import { writeArchive } from './writeArchive';
import type { ArchiveOptions } from './writeArchive';

export async function shareArchive(
  runtime: Runtime,
  options: ArchiveOptions,
): Promise<void> {
  const { clock, documents } = runtime.services;
  await requireFullHistory(runtime);
  await documents.shareStreamedFile({
    fileName: `chevet-archive-${toLocalDate(clock.getNow())}.jsonl`,
    mimeType: 'application/jsonl',
    writeContent: appendText => writeArchive(runtime, appendText, options),
  });
}
