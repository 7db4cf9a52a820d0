import cors from 'cors';
import { parseConfig } from '../src/config';
import { applyMigrations } from '../src/db/database';
import { createEngines, downloadEngineFiles, startEngine } from '../src/engines';
import { createLogger } from '../src/logger';
import { formatErrorChain, runCommand } from '../src/runCommand';
import { closeOnSignal, startServer } from '../src/server';
import { loadPhraseTable } from '../src/translation/phraseTable';
import { DEVELOPMENT_ENVIRONMENT } from './environment';
import { STAND_IN_ENGINES } from './standIns';

await runCommand(async () => {
  // Listens on all interfaces, so that a phone on the same network can connect.
  const config = parseConfig({ HOST: '0.0.0.0', ...DEVELOPMENT_ENVIRONMENT });
  const logger = createLogger(config.logLevel);
  await applyMigrations(config.databaseUrl).catch((cause) => {
    logger.warn({ cause }, 'Migrations were not applied. Set DATABASE_URL in server/.env.');
  });
  logger.info('Loading the engines.');
  const engines = await createEngines(async (name) => {
    try {
      await downloadEngineFiles(name, config);
    } catch (error) {
      console.warn(`\nThe ${name} engine is a STAND-IN.\n${formatErrorChain(error)}\n`);
      return STAND_IN_ENGINES[name];
    }
    return startEngine(name, config, logger);
  });
  const server = await startServer({
    config,
    logger,
    engines,
    phraseTable: loadPhraseTable(),
    // The browser preview of the app is served from another origin.
    middleware: [cors({ exposedHeaders: 'Retry-After' })],
  });
  await closeOnSignal(server, logger);
});
