import { createEngines, startEngine, type EngineName } from '../src/engines';
import { createLogger } from '../src/logger';
import { startServer, type RunningServer } from '../src/server';
import { loadPhraseTable, type PhraseTable } from '../src/translation/phraseTable';
import { ApiClient } from './apiClient';
import { DEVELOPMENT_CONFIG } from './environment';
import { STAND_IN_ENGINES } from './standIns';

/** Starts the real app on a free port. Engines that are not in `engineNames` are stand-ins. */
export async function startLoopbackServer(
  engineNames: EngineName[],
  options: { phraseTable?: PhraseTable; adapterPath?: string | null } = {},
): Promise<RunningServer & { client: ApiClient }> {
  const { phraseTable = loadPhraseTable(), adapterPath } = options;
  const config = { ...DEVELOPMENT_CONFIG, host: '127.0.0.1', port: 0, rateLimitPerMinute: 1e6 };
  const logger = createLogger('error');
  const engines = await createEngines(async (name) =>
    engineNames.includes(name)
      ? startEngine(name, config, logger, adapterPath)
      : STAND_IN_ENGINES[name],
  );
  const server = await startServer({ config, logger, engines, phraseTable });
  return { ...server, client: new ApiClient(`http://127.0.0.1:${server.port}`) };
}
