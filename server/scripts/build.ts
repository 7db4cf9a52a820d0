import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import packageJson from '../package.json';
import { SERVER_DIRECTORY } from '../src/paths';

await rm(join(SERVER_DIRECTORY, 'dist'), { recursive: true, force: true });
await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: ['src/main.ts', 'src/migrate.ts', 'src/listFeedback.ts', 'src/**/*Worker.ts'],
  outbase: 'src',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The domain package is TypeScript source, so it is the one dependency that is bundled.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@tildes/domain'),
  logLevel: 'warning',
});
