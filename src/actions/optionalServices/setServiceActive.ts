import type { OptionalService } from '../../api/schema';
import { findRecord } from '../../database/readRecords';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import { toLocalDate } from '../../domain/dates';
import { deriveId } from '../../domain/identifiers/recordIds';
import type { ActionContext } from '../Action';

export async function setServiceActive(
  { transaction, now }: ActionContext,
  service: OptionalService,
  active: boolean,
): Promise<void> {
  const id = deriveId('serviceActivation', service);
  const since = toLocalDate(now);
  const stored = await findRecord(transaction, 'serviceActivation', id);
  if (stored === null) {
    // The server ignores this creation if another phone made the record first, so the choice travels as an update.
    await insertRecord(transaction, 'serviceActivation', {
      id,
      service,
      active: false,
      since,
    });
  }
  if (stored?.active !== active) {
    await updateRecord(transaction, 'serviceActivation', id, { active, since });
  }
}
