import { createHash } from 'node:crypto';
import type { Hash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { writeFileAtomically } from '../writeFileAtomically';
import type { GraphBuilder } from './graphBuilder';

export interface GraphCache {
  /**
   * Returns the path of the ONNX file for `name`, and calls `buildGraph` only on a cache miss.
   * `name` must include every run-time parameter of the graph, such as the weight format.
   */
  getGraphPath(
    name: string,
    buildGraph: () => GraphBuilder | Promise<GraphBuilder>,
  ): Promise<string>;
}

async function hashPath(hash: Hash, path: string): Promise<void> {
  if ((await stat(path)).isDirectory()) {
    for (const entry of (await readdir(path)).sort()) await hashPath(hash, join(path, entry));
  } else {
    for await (const chunk of createReadStream(path)) hash.update(chunk);
  }
}

async function removeStaleFiles(directory: string, name: string, key: string): Promise<void> {
  for (const fileName of await readdir(directory)) {
    if (fileName.startsWith(`${name}@`) && !fileName.includes(key)) {
      await rm(join(directory, fileName), { force: true });
    }
  }
}

/**
 * Opens the cache in `directory` for graphs derived from `sourcePaths`: the weight files and the
 * directory of the code that builds the graphs (`import.meta.dirname`, which is the bundle's
 * directory in a production build). The key is a hash of their contents and of this directory's.
 */
export async function openGraphCache(
  directory: string,
  sourcePaths: string[],
): Promise<GraphCache> {
  const hash = createHash('sha256');
  for (const path of new Set([import.meta.dirname, ...sourcePaths])) await hashPath(hash, path);
  const key = hash.digest('hex').slice(0, 16);
  await mkdir(directory, { recursive: true });

  return {
    async getGraphPath(name, buildGraph): Promise<string> {
      const path = join(directory, `${name}@${key}.onnx`);
      if (!existsSync(path)) {
        await removeStaleFiles(directory, name, key);
        await writeFileAtomically(path, (await buildGraph()).serializeModel());
      }
      return path;
    },
  };
}
