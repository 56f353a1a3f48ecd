import type { TariffTable } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import { groupBy } from '../../domain/groupBy';
import {
  findVersionInForce,
  getTerritory,
} from '../../domain/scoring/tariffTables';
import type { Reader, WriteTransaction } from '../schema';
import { findProfile } from './profiles';

export type TariffVersion = Pick<
  TariffTable,
  'version' | 'territory' | 'validFrom'
>;

function listAllVersions(reader: Reader): Promise<TariffVersion[]> {
  return reader
    .selectFrom('tariffTable')
    .select(['version', 'territory', 'validFrom'])
    .orderBy('publicationIndex')
    .execute();
}

/** Returns the versions of the nurse's territory, in order of publication. */
export async function listTariffVersions(
  reader: Reader,
): Promise<TariffVersion[]> {
  const profile = await findProfile(reader);
  const territory = profile && getTerritory(profile.postcode);
  return (await listAllVersions(reader)).filter(
    version => version.territory === territory,
  );
}

/** True when tariffs were downloaded and none is for the nurse's territory. */
export async function isTerritoryUncovered(reader: Reader): Promise<boolean> {
  return (
    (await listTariffVersions(reader)).length === 0 &&
    (await findTariffEtag(reader)) !== null &&
    (await findProfile(reader)) !== null
  );
}

async function getTariffTable(
  reader: Reader,
  { version }: TariffVersion,
): Promise<TariffTable> {
  const { content } = await reader
    .selectFrom('tariffTable')
    .select('content')
    .where('version', '=', version)
    .executeTakeFirstOrThrow();
  return JSON.parse(content) as TariffTable;
}

/** Returns the table that bills each of dates in the nurse's territory. A date without one has no entry. */
export async function mapTariffTables(
  reader: Reader,
  dates: LocalDate[],
): Promise<Map<LocalDate, TariffTable>> {
  const versions = await listTariffVersions(reader);
  const tablesByDate = new Map<LocalDate, TariffTable>();
  for (const [version, versionDates] of groupBy(dates, date =>
    findVersionInForce(versions, date),
  )) {
    if (version !== null) {
      const table = await getTariffTable(reader, version);
      versionDates.forEach(date => tablesByDate.set(date, table));
    }
  }
  return tablesByDate;
}

export async function findTariffTable(
  reader: Reader,
  date: LocalDate,
): Promise<TariffTable | null> {
  return (await mapTariffTables(reader, [date])).get(date) ?? null;
}

/** Returns a table that names the acts even when none bills date, so that care can still be planned. */
export async function findCatalogueTable(
  reader: Reader,
  date: LocalDate,
): Promise<TariffTable | null> {
  const ownVersions = await listTariffVersions(reader);
  const versions =
    ownVersions.length > 0 ? ownVersions : await listAllVersions(reader);
  const version = findVersionInForce(versions, date) ?? versions[0];
  return version ? getTariffTable(reader, version) : null;
}

export async function findTariffEtag(reader: Reader): Promise<string | null> {
  const row = await reader
    .selectFrom('tariffTable')
    .select('listEtag')
    .limit(1)
    .executeTakeFirst();
  return row?.listEtag ?? null;
}

export async function replaceTariffTables(
  transaction: WriteTransaction,
  tables: TariffTable[],
  listEtag: string,
): Promise<void> {
  await transaction.deleteFrom('tariffTable').execute();
  for (const [publicationIndex, table] of tables.entries()) {
    const { version, territory, validFrom } = table;
    await transaction
      .insertInto('tariffTable')
      .values({
        publicationIndex,
        version,
        territory,
        validFrom,
        listEtag,
        content: JSON.stringify(table),
      })
      .execute();
  }
}
