import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, it, vi } from 'vitest';

import { GraphBuilder } from '../../../src/inference/onnx/graphBuilder';
import { openGraphCache } from '../../../src/inference/onnx/graphCache';
import { createTemporaryDirectory } from '../../support/createTemporaryDirectory';

function createFixture() {
  const directory = createTemporaryDirectory();
  const [cacheDirectory, codeDirectory, weightPath] = ['cache', 'code', 'weights'].map((name) =>
    join(directory, name),
  );
  const codePath = join(codeDirectory, 'encoder.ts');
  mkdirSync(codeDirectory);
  for (const path of [weightPath, codePath]) writeFileSync(path, 'version 1');
  const buildGraph = vi.fn(() => new GraphBuilder(23));
  async function getGraphPath(name = 'encoder') {
    const cache = await openGraphCache(cacheDirectory, [weightPath, codeDirectory]);
    return cache.getGraphPath(name, buildGraph);
  }
  return { cacheDirectory, weightPath, codePath, buildGraph, getGraphPath };
}

it('builds a graph once for unchanged sources', async () => {
  const { getGraphPath, buildGraph } = createFixture();
  expect(await getGraphPath()).toBe(await getGraphPath());
  expect(buildGraph).toHaveBeenCalledOnce();
});

it.each(['weightPath', 'codePath'] as const)(
  'replaces the graph when %s changes',
  async (source) => {
    const fixture = createFixture();
    const stalePath = await fixture.getGraphPath();
    writeFileSync(fixture[source], 'version 2');
    const currentPath = await fixture.getGraphPath();
    expect(currentPath).not.toBe(stalePath);
    expect(readdirSync(fixture.cacheDirectory)).toEqual([basename(currentPath)]);
  },
);

it('keeps graphs of other names', async () => {
  const { getGraphPath, weightPath, cacheDirectory } = createFixture();
  await getGraphPath('encoder-float');
  writeFileSync(weightPath, 'version 2');
  await getGraphPath('encoder');
  expect(readdirSync(cacheDirectory)).toHaveLength(2);
});

it('leaves one complete file after concurrent builds', async () => {
  const { getGraphPath, cacheDirectory } = createFixture();
  const [path] = await Promise.all([getGraphPath(), getGraphPath(), getGraphPath()]);
  expect(readdirSync(cacheDirectory)).toEqual([basename(path)]);
  expect(readFileSync(path)).toEqual(Buffer.from(new GraphBuilder(23).serializeModel()));
});

it('stores nothing when the build fails', async () => {
  const { getGraphPath, buildGraph, cacheDirectory } = createFixture();
  buildGraph.mockRejectedValueOnce(new Error('Invalid weights'));
  await expect(getGraphPath()).rejects.toThrow('Invalid weights');
  expect(readdirSync(cacheDirectory)).toEqual([]);
});
