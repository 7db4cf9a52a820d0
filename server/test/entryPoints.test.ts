import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { ApiClient } from '../dev/apiClient';
import { SERVER_DIRECTORY } from '../src/paths';
import { createTemporaryDirectory } from './support/createTemporaryDirectory';
import { listenOnLoopback } from './support/listenOnLoopback';
import { readAudioFixture } from './support/readAudioFixture';
import { startTestServer, UNREACHABLE_DATABASE_URL } from './support/startTestServer';
import { waitUntil } from './support/waitUntil';

/** Runs an entry point with no database, no model files and a model host that answers 404. */
async function spawnEntryPoint(path: string) {
  const modelHost = await listenOnLoopback(
    createServer((_request, response) => response.writeHead(404).end()),
  );
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: SERVER_DIRECTORY,
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: UNREACHABLE_DATABASE_URL,
      MODEL_DIRECTORY: createTemporaryDirectory(),
      CACHE_DIRECTORY: createTemporaryDirectory(),
      MODEL_BASE_URL: `http://127.0.0.1:${modelHost.port}`,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const waitForOutput = (pattern: RegExp) => waitUntil(() => pattern.exec(output));
  return {
    child,
    exitCode: once(child, 'close').then(([code]) => code),
    getOutput: () => output,
    waitForOutput,
    waitForUrl: async () => `http://127.0.0.1:${(await waitForOutput(/"port":(\d+)/))[1]}`,
  };
}

it('exits in production with the name of a model file that cannot be downloaded', async () => {
  const { exitCode, getOutput } = await spawnEntryPoint('src/main.ts');
  expect(await exitCode).toBe(1);
  expect(getOutput()).toMatch(/Cannot download (kk-ky\.tzf|core\.ttpack)\.gz/);
});

it('announces stand-ins in development when model files cannot be downloaded', async () => {
  const { waitForUrl, getOutput } = await spawnEntryPoint('dev/main.ts');
  const { engines } = await new ApiClient(await waitForUrl()).getHealth();
  expect(engines).toMatchObject({
    speech: { model: 'stand-in' },
    translation: { model: 'stand-in' },
  });
  expect(getOutput()).toContain('The speech engine is a STAND-IN.');
});

it('allows other origins in development only', async () => {
  const urls = [
    await (await spawnEntryPoint('dev/main.ts')).waitForUrl(),
    (await startTestServer()).url,
  ];
  const responses = await Promise.all(urls.map((url) => fetch(`${url}/health`)));
  expect(responses.map(({ headers }) => headers.get('Access-Control-Allow-Origin'))).toEqual([
    '*',
    null,
  ]);
});

it('names DATABASE_URL at start when the database is unreachable', async () => {
  const { logLines } = await startTestServer();
  const warning = await waitUntil(() => logLines.find((line) => line.includes('"level":40')));
  expect(warning).toContain('Set DATABASE_URL');
});

it('answers the request in progress after SIGTERM, then exits with status 0', async () => {
  const { child, exitCode, waitForOutput, waitForUrl } = await spawnEntryPoint(
    'test/fixtures/drainingServer.ts',
  );
  const response = new ApiClient(await waitForUrl()).transcribe(
    readAudioFixture('tone.webm'),
    'en',
  );
  await waitForOutput(/Task started/);
  child.kill('SIGTERM');
  expect(await response).toEqual({ text: 'drained' });
  expect(await exitCode).toBe(0);
});
