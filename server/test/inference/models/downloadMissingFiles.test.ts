import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { downloadMissingFiles } from '../../../src/inference/models/downloadMissingFiles';
import { createProgressPrinter } from '../../../src/inference/models/progressPrinter';
import { formatErrorChain } from '../../../src/runCommand';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';
import { listenOnLoopback } from '../../support/listenOnLoopback';

const CONTENT = 'weights '.repeat(25_000);
const SHA256 = createHash('sha256').update(CONTENT).digest('hex');
const SOURCE = {
  repository: 'owner/model',
  commit: 'abc123',
  files: [{ name: 'core.gz', byteCount: CONTENT.length, sha256: SHA256 }],
};

async function startFileServer(
  sendResponse = (response: ServerResponse): unknown => response.end(CONTENT),
) {
  const requestedPaths: unknown[] = [];
  const progressLines: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    sendResponse(response);
  });
  const baseUrl = `http://127.0.0.1:${(await listenOnLoopback(server)).port}`;
  const directory = createTemporaryDirectory();
  const onProgress = createProgressPrinter({ write: (line) => progressLines.push(line) });
  const downloadFiles = () => downloadMissingFiles(SOURCE, { baseUrl, directory, onProgress });
  return {
    server,
    directory,
    path: join(directory, 'core.gz'),
    requestedPaths,
    progressLines,
    downloadFiles,
  };
}

it('downloads a missing file from the pinned commit', async () => {
  const { downloadFiles, path, requestedPaths } = await startFileServer();
  await downloadFiles();
  expect(requestedPaths).toEqual(['/owner/model/abc123/models/core.gz']);
  expect(readFileSync(path, 'utf8')).toBe(CONTENT);
});

it('prints progress up to 100%', async () => {
  const { downloadFiles, progressLines } = await startFileServer();
  await downloadFiles();
  expect(progressLines.at(-1)).toBe('Downloading core.gz [####################] 100% of 0.2 MB\n');
});

it('sends no request for a file that is present', async () => {
  const { downloadFiles, path, requestedPaths } = await startFileServer();
  writeFileSync(path, CONTENT);
  await downloadFiles();
  expect(requestedPaths).toEqual([]);
});

it('replaces a partly copied file', async () => {
  const { downloadFiles, path } = await startFileServer();
  writeFileSync(path, CONTENT.slice(0, 100));
  await downloadFiles();
  expect(readFileSync(path, 'utf8')).toBe(CONTENT);
});

it.each<[string, (response: ServerResponse) => unknown, string]>([
  ['a wrong hash', (response) => response.end(CONTENT.toUpperCase()), `expected ${SHA256}`],
  ['an oversized body', (response) => response.end(CONTENT + CONTENT), 'more than 200000 bytes'],
  ['an error status', (response) => response.writeHead(404).end(), 'HTTP status 404'],
  [
    'an interrupted transfer',
    (response) => response.write(CONTENT.slice(0, 1000), () => response.destroy()),
    'other side closed',
  ],
])('reports %s and leaves no file', async (_name, sendResponse, expectedReason) => {
  const { downloadFiles, directory } = await startFileServer(sendResponse);
  expect(await downloadFiles().catch(formatErrorChain)).toContain(expectedReason);
  expect(readdirSync(directory)).toEqual([]);
});

it('names the file and its destination when there is no connection', async () => {
  const { downloadFiles, path, server } = await startFileServer();
  server.close();
  const message = await downloadFiles().catch(formatErrorChain);
  expect(message).toContain(`/models/core.gz to ${path}`);
  expect(message).toContain('ECONNREFUSED');
});
