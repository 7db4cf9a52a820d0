import { expect, it, onTestFinished, vi } from 'vitest';
import { createStandInEngine } from '../../dev/standIns';
import { readAudioFixture } from '../support/readAudioFixture';
import { startTestServer, TRANSLATE_BODY } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

const SECRET = 'diagnosis';
const CLIENT_ADDRESS = '192.0.2.77';
const SECRET_BODY = { ...TRANSLATE_BODY, text: SECRET, id: SECRET, contact: SECRET };
const RECORDING = readAudioFixture('tone-16k.m4a');

type Http = Awaited<ReturnType<typeof startTestServer>>['http'];
type RequestFactory = (http: Http) => ReturnType<Http['get']>;

/** Returns everything written to the logger and the console for one request. */
async function captureLog(createRequest: RequestFactory, overrides = {}) {
  const consoleSpies = (['log', 'warn', 'error'] as const).map((method) =>
    vi.spyOn(console, method),
  );
  onTestFinished(() => void vi.restoreAllMocks());
  const { http, logLines } = await startTestServer(overrides);
  await createRequest(http).set({ 'X-Forwarded-For': CLIENT_ADDRESS, 'User-Agent': SECRET });
  const requestLine = await waitUntil(() => logLines.find((line) => line.includes('"method"')));
  const output = [...logLines, ...consoleSpies.flatMap((spy) => spy.mock.calls)].join('\n');
  return { entry: JSON.parse(requestLine), output };
}

function expectNoUserData(output: string) {
  for (const text of [SECRET, CLIENT_ADDRESS, '127.0.0.1']) expect(output).not.toContain(text);
}

it('logs only the allow-listed fields of an upload', async () => {
  const { entry } = await captureLog((http) =>
    http.post('/transcribe').field('lang', 'zh').attach('audio', RECORDING, SECRET),
  );
  expect(entry).toEqual({
    level: 30,
    time: expect.any(Number),
    pid: process.pid,
    hostname: expect.any(String),
    method: 'POST',
    route: '/transcribe',
    status: 200,
    durationMs: expect.any(Number),
    msg: 'request completed',
  });
});

it.each<[string, number, RequestFactory]>([
  ['a translation', 200, (http) => http.post(`/translate?text=${SECRET}`).send(SECRET_BODY)],
  ['an unknown path', 404, (http) => http.get(`/${SECRET}`)],
  ['malformed JSON', 400, (http) => http.post('/translate').type('json').send(`{"text":${SECRET}`)],
  ['an invalid field', 400, (http) => http.post('/translate').send({ source: SECRET })],
  ['an unexpected file', 400, (http) => http.post('/transcribe').attach(SECRET, RECORDING, SECRET)],
  [
    'invalid audio',
    422,
    (http) =>
      http.post('/transcribe').field('lang', 'zh').attach('audio', Buffer.from(SECRET), SECRET),
  ],
  ['a failed query', 503, (http) => http.post('/feedback').send(SECRET_BODY)],
])('logs no text or address for %s', async (_name, status, createRequest) => {
  const { entry, output } = await captureLog(createRequest);
  expect(entry.status).toBe(status);
  expectNoUserData(output);
});

it('logs the stack of an unexpected error without its message', async () => {
  const translation = createStandInEngine(async () => {
    throw new TypeError(`Cannot translate ${SECRET}\n    at ${SECRET}`);
  });
  const { entry, output } = await captureLog((http) => http.post('/translate').send(SECRET_BODY), {
    engines: { translation },
  });
  expect(entry.cause.name).toBe('TypeError');
  expect(entry.cause.frames[0]).toContain('requestLogger.test.ts');
  expectNoUserData(output);
});
