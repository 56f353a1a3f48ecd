import { getErrorCode } from '../api/apiErrors';
import type { InvoicePage } from '../api/schema';
import { listSendableInvoices } from '../database/repositories/sendableInvoices';
import type { SendableInvoice } from '../database/repositories/sendableInvoices';
import { applyPulledRecords } from './applyPulledRecords';
import { loadSyncCursor } from './syncCursor';
import type { SyncContext } from './SyncStep';

const CONCURRENT_SEND_COUNT = 6;

/** Returns false when the gateway did not answer. That is no sync failure: the server retries, then signals. */
async function sendInvoice(
  { api }: SyncContext,
  { number, ...request }: SendableInvoice,
): Promise<boolean> {
  try {
    await api.post(`/invoices/${number}/send`, request);
    return true;
  } catch (error) {
    // not_found: this revision bills no one, and the invoice waits for the server to deliver an earlier one.
    if (
      ['gateway_unavailable', 'not_found'].includes(getErrorCode(error) ?? '')
    ) {
      return false;
    }
    throw error;
  }
}

/** Leaves the sync cursor where it is, since other entities may have changed too. */
async function pullInvoices(context: SyncContext): Promise<void> {
  let since = await loadSyncCursor(context);
  while (since !== null) {
    const page: InvoicePage = (
      await context.api.get('/invoices', { params: { since } })
    ).data;
    await context.database.runTransaction(transaction =>
      applyPulledRecords(transaction, { invoice: page.invoices }),
    );
    since = page.hasMore ? page.cursor : null;
  }
}

/** Asks the server to deliver the queued invoices, then pulls their new status. */
export async function sendInvoices(context: SyncContext): Promise<void> {
  const invoices = await listSendableInvoices(context.database.reader);
  let hasReplies = false;
  while (invoices.length > 0) {
    const batch = invoices.splice(0, CONCURRENT_SEND_COUNT);
    const answers = await Promise.all(
      batch.map(invoice => sendInvoice(context, invoice)),
    );
    if (!answers.includes(true)) {
      break;
    }
    hasReplies = true;
  }
  if (hasReplies) {
    await pullInvoices(context);
  }
}
