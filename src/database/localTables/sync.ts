import type { Generated } from 'kysely';
import type { EntityName, Mutation } from '../../api/schema';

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
    /** JSON ErrorBody, set when the server refused the mutation. */
    refusal: string | null;
  };
}
