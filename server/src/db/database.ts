import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolConfig } from 'pg';
import { MIGRATION_DIRECTORY } from '../paths';

// By default pg waits without limit for a host that does not answer.
const TIMEOUT_MS = 4000;

export type Database = NodePgDatabase & { $client: Pool };

/** Connects on the first query, so this succeeds while PostgreSQL is down. */
export function openDatabase(databaseUrl: string, overrides?: PoolConfig): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: 4,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    ...overrides,
  });
  // The pool discards a broken idle connection itself, but its event throws without a listener.
  pool.on('error', () => {});
  return drizzle({ client: pool });
}

/** Runs a maintenance `action`, with no query timeout, and closes the connections. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = openDatabase(databaseUrl, { query_timeout: 0 });
  try {
    return await action(database);
  } finally {
    await database.$client.end();
  }
}

export function applyMigrations(databaseUrl: string): Promise<void> {
  return runWithDatabase(databaseUrl, (database) =>
    migrate(database, { migrationsFolder: MIGRATION_DIRECTORY }),
  );
}
