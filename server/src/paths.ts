import { extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This module runs as src/paths.ts or inside a bundle directly under dist/, at the same depth.
export const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export const MIGRATION_DIRECTORY = join(SERVER_DIRECTORY, 'drizzle');
export const ADAPTER_PATH = join(SERVER_DIRECTORY, 'adapter/translation.safetensors');

/** `modulePath` is relative to src/ and has no extension. The build bundles every *Worker.ts. */
export function resolveWorkerFile(modulePath: `${string}Worker`): string {
  return fileURLToPath(new URL(modulePath + extname(import.meta.url), import.meta.url));
}
