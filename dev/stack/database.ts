import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** Returns DATABASE_URL, or else `klasno_dev` on localhost. The default role is the one psql uses. */
export function getDevDatabaseUrl(): string {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const defaultUrl = `postgres://${role}@127.0.0.1:5432/klasno_dev?sslmode=disable`;
  const databaseUrl = process.env.DATABASE_URL || defaultUrl;
  if (!URL.canParse(databaseUrl)) {
    throw new Error(`DATABASE_URL is not a URL such as ${defaultUrl}`);
  }
  const url = new URL(databaseUrl);
  url.username ||= role;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement in the `postgres` database of the server, and returns its row count. */
async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
): Promise<number> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}); start it, or set DATABASE_URL`,
    );
  }
  try {
    return (await client.query(sql, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const sql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  if ((await runMaintenanceQuery(databaseUrl, sql, [name])) > 0) return;
  await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

/** Creates an empty database with a random name on the dev database's server; returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `klasno_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
