import type { OptionalService } from '../../api/schema';
import { findRecord } from '../../database/readRecords';
import { deriveActivationId } from '../../database/repositories/serviceActivations';
import { insertRecord, updateRecord } from '../../database/writeRecords';
import { toLocalDate } from '../../domain/dates';
import type { ActionContext } from '../Action';

export async function setServiceActive(
  { transaction, now }: ActionContext,
  service: OptionalService,
  active: boolean,
): Promise<void> {
  const id = deriveActivationId(service);
  const since = toLocalDate(now);
  const stored = await findRecord(transaction, 'serviceActivation', id);
  if (stored === null) {
    // The server ignores this creation if another phone made the record first, so the choice travels as an update.
    await insertRecord(transaction, 'serviceActivation', {
      id,
      service,
      active: false,
      since,
      careTimings: [],
    });
  }
  if (stored?.active !== active) {
    await updateRecord(transaction, 'serviceActivation', id, { active, since });
  }
}
