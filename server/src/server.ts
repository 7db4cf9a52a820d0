import { PHOTO_TIMEOUT_MS } from '@tildes/domain/limits';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp, type AppDependencies } from './app';
import { openDatabase } from './db/database';
import { FeedbackRepository } from './feedback/feedbackRepository';
import { scheduleFeedbackDeletion } from './feedback/feedbackService';

const LONGEST_REQUEST_MS = PHOTO_TIMEOUT_MS;
// Longer than a proxy's idle timeout of 60 s, or the proxy could reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_POLL_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Answers the requests in progress, then closes the engines and the database. */
  close: () => Promise<void>;
}

export async function startServer(
  dependencies: Omit<AppDependencies, 'feedbackRepository'>,
): Promise<RunningServer> {
  const { config, logger, engines } = dependencies;
  const database = openDatabase(config.databaseUrl);
  const feedbackRepository = new FeedbackRepository(database);
  const httpServer = createServer(
    { requestTimeout: LONGEST_REQUEST_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp({ ...dependencies, feedbackRepository }),
  );
  await once(httpServer.listen(config.port, config.host), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Listening.');
  const stopFeedbackDeletion = scheduleFeedbackDeletion(feedbackRepository, logger);

  return {
    port,
    close: async () => {
      stopFeedbackDeletion();
      await drainConnections(httpServer);
      await Promise.all(Object.values(engines).map((engine) => engine.close()));
      await database.$client.end();
    },
  };
}

async function drainConnections(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const poll = setInterval(() => httpServer.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), LONGEST_REQUEST_MS);
  await once(httpServer.close(), 'close');
  clearInterval(poll);
  clearTimeout(timeout);
}

export async function closeOnSignal(server: RunningServer, logger: Logger): Promise<void> {
  // The listeners stay attached, because npm forwards a signal that the process also receives.
  const signal = await new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({ signal }, 'Draining connections.');
  await server.close();
}
