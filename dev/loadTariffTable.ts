import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { TariffTable } from '../src/api/schema';
import type { LocalDate } from '../src/domain/dates';
import {
  findVersionInForce,
  METROPOLITAN_TERRITORY,
} from '../src/domain/scoring/tariffTables';
import { PROJECT_DIRECTORY } from './stack/settings';

const TABLE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'server/internal/tariffs/tables',
);

/** Reads every tariff file that the server ships. */
export function loadTariffTables(): TariffTable[] {
  return readdirSync(TABLE_DIRECTORY)
    .sort()
    .map(fileName => readFileSync(path.join(TABLE_DIRECTORY, fileName), 'utf8'))
    .map(text => JSON.parse(text) as TariffTable);
}

/** Returns the metropolitan table valid on date. */
export function loadTariffTable(date: LocalDate): TariffTable {
  const tables = loadTariffTables().filter(
    ({ territory }) => territory === METROPOLITAN_TERRITORY,
  );
  const table = findVersionInForce(tables, date);
  if (table === null) {
    throw new Error(`no tariff table is valid on date ${date}`);
  }
  return table;
}
