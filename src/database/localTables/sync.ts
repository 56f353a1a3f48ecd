import type { Generated } from 'kysely';
import type { EntityName, Mutation, Tombstone } from '../../api/schema';

export interface SyncTables {
  /** Local writes that the server has not applied yet, oldest first. */
  outbox: {
    sequence: Generated<number>;
    /** The mutation id. */
    id: string;
    entity: EntityName;
    recordId: string;
    operation: Mutation['operation'];
    /** JSON object of the changed fields. */
    fields: string;
    /** JSON of the record before the mutation, when it merges as a unit. */
    previous: string | null;
    /** JSON ErrorBody, set when the server refused the mutation. */
    refusal: string | null;
  };
  /** Pulled deletions, kept so that a restored server can be told of them. */
  tombstone: Tombstone;
  /** Invoices to check against their visits, once the result of their push has been pulled. */
  pushedInvoice: { patientId: string; invoiceId: string };
  /** One row, which a new database does not share with any other. */
  databaseIdentity: { id: string };
}
