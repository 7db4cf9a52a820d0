import { parseConfig } from './config';
import { applyMigrations } from './db/database';
import { runCommand } from './runCommand';

await runCommand(async () => {
  await applyMigrations(parseConfig(process.env).databaseUrl);
  console.log('The database schema is current.');
});
