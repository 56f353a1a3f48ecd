import type { SqlRow } from '../services/DatabaseStorage';

export type ColumnType = 'text' | 'number' | 'boolean' | 'json';

type ColumnTypeOf<Value> = [Value] extends [string]
  ? 'text'
  : [Value] extends [number]
    ? 'number'
    : [Value] extends [boolean]
      ? 'boolean'
      : 'json';

/** How an API record is stored in its SQLite table. */
export interface EntityDefinition<
  Fields,
  Derived extends SqlRow = Record<never, never>,
> {
  /** One column per field, so the compiler reports a field that the API adds. */
  columns: {
    [Field in keyof Fields]-?: ColumnTypeOf<NonNullable<Fields[Field]>>;
  };
  /** Computes the columns that exist only to be indexed. */
  deriveColumns?: (record: Fields) => Derived;
}
