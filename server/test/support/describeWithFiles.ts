import { existsSync } from 'node:fs';
import { describe, it } from 'vitest';

/** Like `describe`, but prints the reason and never calls `defineTests` if a path is missing. */
export function describeWithFiles(name: string, requiredPaths: string[], defineTests: () => void) {
  const missingPath = requiredPaths.find((path) => !existsSync(path));
  if (missingPath === undefined) {
    describe(name, defineTests);
    return;
  }
  process.stderr.write(`Skipping "${name}": ${missingPath} does not exist.\n`);
  it.skip(name);
}
