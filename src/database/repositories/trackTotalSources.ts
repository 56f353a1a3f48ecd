import type { QueryCreator } from 'kysely';
import type { Reader, Tables } from '../schema';

/**
 * Makes a watched query on trigger-written totals run again when invoices or payments change.
 * The added clause only names those tables, and is never evaluated.
 */
export function trackTotalSources(
  reader: Reader,
): QueryCreator<Tables & { source: { id: string } }> {
  return reader.with('source', database =>
    database.selectFrom(['invoice', 'payment']).select('invoice.id'),
  );
}
