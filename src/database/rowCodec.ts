import type { EntityName } from '../api/schema';
import type { SqlRow, SqlValue } from '../services/DatabaseStorage';
import { entities } from './entities';
import type { ColumnType } from './EntityDefinition';
import type { RecordOf, RowOf } from './schema';

type Fields = Record<string, unknown>;

interface UntypedDefinition {
  columns: Record<string, ColumnType>;
  deriveColumns?(record: Fields): SqlRow;
}

const definitions: Record<EntityName, UntypedDefinition> = entities;

function decodeValue(value: SqlValue, columnType: ColumnType): unknown {
  if (value === null) {
    return null;
  }
  if (columnType === 'json') {
    return JSON.parse(String(value));
  }
  return columnType === 'boolean' ? value === 1 : value;
}

/** Returns the arguments of insertRows: one value per field, then the derived columns. */
export function encodeRecords<Entity extends EntityName>(
  entity: Entity,
  records: readonly RecordOf<Entity>[],
): { columns: string[]; rows: unknown[][] } {
  const { columns: columnTypes, deriveColumns } = definitions[entity];
  const fieldNames = Object.keys(columnTypes);
  const derivedRows = deriveColumns ? records.map(deriveColumns) : [];
  const derivedNames = Object.keys(derivedRows[0] ?? {});
  const rows = records.map((record: Fields, index) => [
    ...fieldNames.map(name => record[name]),
    ...derivedNames.map(name => derivedRows[index]?.[name]),
  ]);
  return { columns: [...fieldNames, ...derivedNames], rows };
}

/** Ignores the columns of row that are not fields of the entity, such as joined ones. */
export function decodeRow<Entity extends EntityName>(
  entity: Entity,
  row: RowOf<Entity>,
): RecordOf<Entity> {
  const fields: Fields = {};
  for (const [column, columnType] of Object.entries(
    definitions[entity].columns,
  )) {
    fields[column] = decodeValue((row as SqlRow)[column] ?? null, columnType);
  }
  return fields as RecordOf<Entity>;
}

export function decodeRows<Entity extends EntityName>(
  entity: Entity,
  rows: RowOf<Entity>[],
): RecordOf<Entity>[] {
  return rows.map(row => decodeRow(entity, row));
}
