import { createServer } from 'node:net';
import { expect, it } from 'vitest';
import { STAND_IN_ENGINES } from '../../dev/standIns';
import { createTestDatabase } from '../support/createTestDatabase';
import { listenOnLoopback } from '../support/listenOnLoopback';
import { startTestServer } from '../support/startTestServer';

it("reports each engine's model and the database", async () => {
  const { databaseUrl } = await createTestDatabase();
  const { http } = await startTestServer({ config: { databaseUrl } });
  const engine = { model: 'stand-in', state: 'ready' };
  await expect
    .poll(async () => (await http.get('/health')).body, { timeout: 30_000 })
    .toMatchObject({ engines: { speech: engine, translation: engine }, database: 'ready' });
});

it('answers 200 when the database accepts connections and never replies', async () => {
  const { port, destroyConnections } = await listenOnLoopback(createServer());
  const { http } = await startTestServer({
    config: { databaseUrl: `postgres://user@127.0.0.1:${port}/tildes` },
  });
  expect(await http.get('/health')).toMatchObject({
    status: 200,
    body: { database: 'unavailable' },
  });
  destroyConnections();
});

it('answers 503 while an engine reloads', async () => {
  const speech = { ...STAND_IN_ENGINES.speech, isReady: () => false };
  const { http } = await startTestServer({ engines: { speech } });
  expect(await http.get('/health')).toMatchObject({
    status: 503,
    body: { engines: { speech: { state: 'loading' } } },
  });
});
