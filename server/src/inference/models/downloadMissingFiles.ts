import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFileAtomically } from '../writeFileAtomically';
import type { ModelFile, ModelSource } from './modelSources';

export type ProgressListener = (file: ModelFile, receivedByteCount: number) => void;

interface DownloadOptions {
  baseUrl: string;
  directory: string;
  onProgress: ProgressListener;
}

/** Downloads each file that is absent or has the wrong size. A complete directory is only read. */
export async function downloadMissingFiles(
  { repository, commit, files }: ModelSource,
  { baseUrl, directory, onProgress }: DownloadOptions,
): Promise<void> {
  for (const file of files) {
    const path = join(directory, file.name);
    if (statSync(path, { throwIfNoEntry: false })?.size === file.byteCount) continue;
    const url = `${baseUrl}/${repository}/${commit}/models/${file.name}`;
    try {
      await mkdir(directory, { recursive: true });
      await writeFileAtomically(path, fetchVerifiedChunks(url, file, onProgress));
    } catch (cause) {
      throw new Error(`Cannot download ${file.name}. Copy ${url} to ${path}.`, { cause });
    }
  }
}

async function* fetchVerifiedChunks(
  url: string,
  file: ModelFile,
  onProgress: ProgressListener,
): AsyncGenerator<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  const hash = createHash('sha256');
  let receivedByteCount = 0;
  for await (const chunk of response.body) {
    receivedByteCount += chunk.length;
    if (receivedByteCount > file.byteCount)
      throw new Error(`Received more than ${file.byteCount} bytes`);
    hash.update(chunk);
    onProgress(file, receivedByteCount);
    yield chunk;
  }
  const sha256 = hash.digest('hex');
  if (sha256 !== file.sha256) throw new Error(`SHA-256 is ${sha256}, expected ${file.sha256}`);
}
