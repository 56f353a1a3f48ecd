import type { NotNull } from 'kysely';
import type { SendRequest } from '../../api/schema';
import type { Reader } from '../schema';

export interface SendableInvoice extends SendRequest {
  number: number;
}

/** Returns the queued invoices that the server holds as this phone does, oldest care first. */
export function listSendableInvoices(
  reader: Reader,
): Promise<SendableInvoice[]> {
  return reader
    .selectFrom('invoice')
    .select(['id as invoiceId', 'number', 'revision', 'totalCents'])
    .where('status', '=', 'queued')
    .where('number', 'is not', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('outbox')
            .select('recordId')
            .whereRef('outbox.recordId', '=', 'invoice.id')
            .where('outbox.refusal', 'is', null),
        ),
      ),
    )
    .orderBy('careDate')
    .$narrowType<{ number: NotNull }>()
    .execute();
}
