import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { applyMigrations, runWithDatabase } from '../src/db/database';
import { DEVELOPMENT_CONFIG } from './environment';

/** Creates a migrated database on the server of DATABASE_URL, whose role needs CREATEDB. */
export async function createTemporaryDatabase(): Promise<{
  url: string;
  drop: () => Promise<void>;
}> {
  const { databaseUrl } = DEVELOPMENT_CONFIG;
  const name = `tildes_${randomUUID()}`;
  await runWithDatabase(databaseUrl, (database) =>
    database.execute(
      sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
    ),
  );
  const url = new URL(databaseUrl);
  url.pathname = name;
  await applyMigrations(url.href);
  return {
    url: url.href,
    drop: async () => {
      await runWithDatabase(databaseUrl, (database) =>
        database.execute(sql`drop database ${sql.identifier(name)} with (force)`),
      );
    },
  };
}
