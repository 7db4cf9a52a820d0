import { TRANSLATE_TIMEOUT_MS } from '@tildes/domain/limits';
import { once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createStandInEngine } from '../../dev/standIns';
import type { Engines } from '../../src/engines';
import { startTestServer, TRANSLATE_BODY } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

/** The engine's task ends only when its signal aborts. */
function startBlockedServer(onTask: (signal: AbortSignal) => void) {
  const translation: Engines['translation'] = createStandInEngine(async (_task, { signal }) => {
    setImmediate(onTask, signal);
    await once(signal, 'abort');
    throw signal.reason;
  });
  return startTestServer({ engines: { translation } });
}

it("aborts the task's signal when the client disconnects", async () => {
  const signals: AbortSignal[] = [];
  const { http } = await startBlockedServer((signal) => signals.push(signal));
  const request = http.post('/translate').send(TRANSLATE_BODY);
  request.end(() => {});
  const signal = await waitUntil(() => signals[0]);

  request.abort();
  await waitUntil(() => signal.aborted);
  expect(signal.reason.message).toBe('The connection is closed.');
});

it("answers 503 before the app's timeout", async () => {
  const { http } = await startBlockedServer(() => vi.advanceTimersByTime(TRANSLATE_TIMEOUT_MS - 1));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const response = await http.post('/translate').send(TRANSLATE_BODY);
  expect(response).toMatchObject({ status: 503, body: { error: { code: 'deadline_exceeded' } } });
});
