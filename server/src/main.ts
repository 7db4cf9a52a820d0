import { parseConfig } from './config';
import { createEngines, downloadEngineFiles, startEngine } from './engines';
import { createLogger } from './logger';
import { runCommand } from './runCommand';
import { closeOnSignal, startServer } from './server';
import { loadPhraseTable } from './translation/phraseTable';

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  logger.info('Loading the engines.');
  const engines = await createEngines(async (name) => {
    await downloadEngineFiles(name, config);
    return startEngine(name, config, logger);
  });
  const server = await startServer({ config, logger, engines, phraseTable: loadPhraseTable() });
  await closeOnSignal(server, logger);
});
