import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is removed when the current test finishes. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tildes-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
