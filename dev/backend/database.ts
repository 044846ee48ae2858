import os from 'node:os';

import pg from 'pg';

import { getDatabaseUrl } from './addresses';

// The driver reads only $USER, which containers often leave unset.
pg.defaults.user = os.userInfo().username;

const SETUP_HELP = `Start PostgreSQL, and let your user create databases:
  sudo -u postgres createuser --createdb $USER
For another server, set DATABASE_URL=postgresql://user:password@host:5432`;

async function runAdminQuery(
  sql: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL: ${message || code}\n${SETUP_HELP}`,
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(name: string): Promise<boolean> {
  const sql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  const { rows } = await runAdminQuery(sql, [name]);
  return rows.length > 0;
}

export async function createDatabase(name: string): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
  );
}
