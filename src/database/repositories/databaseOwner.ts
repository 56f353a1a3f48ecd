import type { DatabaseOwner } from '../localTables/account';
import type { Reader } from '../schema';

export async function findDatabaseOwner(
  reader: Reader,
): Promise<DatabaseOwner | null> {
  const owner = await reader
    .selectFrom('databaseOwner')
    .selectAll()
    .executeTakeFirst();
  return owner ?? null;
}
