import type { Invoice } from '../../api/schema';
import { decodeRow } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns the patient's latest claim that a payer has paid or rejected, or null. */
export async function findLastAnsweredClaim(
  reader: Reader,
  patientId: string,
): Promise<Invoice | null> {
  const row = await reader
    .selectFrom('invoice')
    .selectAll()
    .where('patientId', '=', patientId)
    // Tests paidOn, not the paid status, so that SQLite keeps to the patient's index.
    .where(builder =>
      builder.or([
        builder('status', '=', 'rejected'),
        builder('paidOn', 'is not', null),
      ]),
    )
    .orderBy('careDate', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? decodeRow('invoice', row) : null;
}
