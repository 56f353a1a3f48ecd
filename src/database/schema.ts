import type { Kysely, Transaction } from 'kysely';
import type { ChangedRecords, EntityName } from '../api/schema';
import type { entities } from './entities';
import type { AccountTables } from './localTables/account';
import type { AccountingTables } from './localTables/accounting';
import type { ClaimTables } from './localTables/claims';
import type { PhotoTables } from './localTables/photos';
import type { SupportTables } from './localTables/support';
import type { SyncTables } from './localTables/sync';
import type { TariffTables } from './localTables/tariffs';
import type { VisitTables } from './localTables/visits';

/** The API's record type for an entity: RecordOf<'patient'> is Patient. */
export type RecordOf<Entity extends EntityName> = NonNullable<
  ChangedRecords[Entity]
>[number];

type StoredValue<Value> = Value extends boolean
  ? 0 | 1
  : Value extends object
    ? string
    : Value;

/** A record as SQLite holds it: booleans as 0 or 1, objects and arrays as JSON text. */
export type RowOf<Entity extends EntityName> = {
  [Field in keyof RecordOf<Entity>]: StoredValue<RecordOf<Entity>[Field]>;
};

type DerivedColumnsOf<Entity extends EntityName> = ReturnType<
  NonNullable<(typeof entities)[Entity]['deriveColumns']>
>;

type EntityTables = {
  [Entity in EntityName]: RowOf<Entity> & DerivedColumnsOf<Entity>;
};

export interface Tables
  extends
    EntityTables,
    AccountTables,
    SyncTables,
    PhotoTables,
    VisitTables,
    TariffTables,
    ClaimTables,
    AccountingTables,
    SupportTables {}

/** Runs queries. A WriteTransaction is also a Reader. */
export type Reader = Kysely<Tables>;
export type WriteTransaction = Transaction<Tables>;
