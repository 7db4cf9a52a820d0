import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/temporaryDatabase';
import { openDatabase } from '../../src/db/database';
import { FeedbackRepository } from '../../src/feedback/feedbackRepository';
import { listenOnLoopback } from './listenOnLoopback';

/** The database is dropped when the current test finishes. */
export async function createTestDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = openDatabase(url, { query_timeout: 0 });
  onTestFinished(async () => {
    await database.$client.end();
    await drop();
  });
  return { databaseUrl: url, repository: new FeedbackRepository(database) };
}

/** A TCP proxy that simulates an outage of the database at `targetUrl`. */
export async function startDatabaseProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  let isAvailable = true;
  const proxy = createServer((socket) => {
    if (isAvailable)
      pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () => {});
    else socket.destroy();
  });
  const { port, destroyConnections } = await listenOnLoopback(proxy);
  return {
    databaseUrl: targetUrl.replace(target.host, `127.0.0.1:${port}`),
    setAvailable(value: boolean) {
      isAvailable = value;
      destroyConnections();
    },
  };
}
