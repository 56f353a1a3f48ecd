import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { DATABASE_URL } from './settings';

const MAINTENANCE_DATABASE = 'postgres';

/** Returns DATABASE_URL with another database name. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement with psql and returns its rows, one per line. */
export async function runSql(
  databaseUrl: string,
  statement: string,
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'psql',
    [
      '--no-psqlrc',
      '--no-password',
      '--no-align',
      '--tuples-only',
      '--command',
      statement,
      databaseUrl,
    ],
    { maxBuffer: Infinity },
  );
  return stdout.trim();
}

function quoteIdentifier(name: string): string {
  return `"${name.replaceAll('"', '""')}"`;
}

export async function listDatabases(): Promise<string[]> {
  return (
    await runSql(
      getDatabaseUrl(MAINTENANCE_DATABASE),
      'SELECT datname FROM pg_database',
    )
  ).split('\n');
}

export async function createDatabaseIfAbsent(
  databaseName: string,
): Promise<void> {
  if (!(await listDatabases()).includes(databaseName)) {
    await runSql(
      getDatabaseUrl(MAINTENANCE_DATABASE),
      `CREATE DATABASE ${quoteIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runSql(
    getDatabaseUrl(MAINTENANCE_DATABASE),
    `DROP DATABASE IF EXISTS ${quoteIdentifier(databaseName)} WITH (FORCE)`,
  );
}
