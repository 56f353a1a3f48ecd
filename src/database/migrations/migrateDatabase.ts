import { sql } from 'kysely';
import type { Reader } from '../schema';
import { version1Statements } from './v1';

/** The statements at index N take the schema from version N to N + 1. Released entries never change. */
export const MIGRATIONS: string[][] = [version1Statements];

export async function migrateDatabase(
  database: Reader,
  migrations: string[][],
): Promise<void> {
  const { rows } = await sql<{
    user_version: number;
  }>`pragma user_version`.execute(database);
  const currentVersion = rows[0]?.user_version ?? 0;
  if (currentVersion > migrations.length) {
    throw new Error(
      `database version ${currentVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, statements] of migrations.entries()) {
    if (index < currentVersion) {
      continue;
    }
    await database.transaction().execute(async transaction => {
      for (const statement of [
        ...statements,
        `pragma user_version = ${index + 1}`,
      ]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
