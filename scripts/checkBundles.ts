// Exports the production bundles, then checks their size and that they hold no stand-in.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_PLATFORM_MEGABYTES = 60;
const NON_PRODUCTION_SOURCE = /^\/?(dev|test|e2e|server|scripts)\//;

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8'));
}

function checkPlatform(platform: string, { bundle, assets }: PlatformFiles): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list /index.ts, so it cannot be checked.`);
  }
  const standIns = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (standIns.length > 0) throw new Error(`The ${platform} bundle holds ${standIns.join(', ')}.`);

  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const megabytes =
    [...paths].reduce((sum, path) => sum + statSync(join(OUTPUT_DIRECTORY, path)).size, 0) / 1e6;
  console.log(`${platform}: ${sources.length} modules, ${megabytes.toFixed(1)} MB with assets`);
  if (megabytes >= MAX_PLATFORM_MEGABYTES) {
    throw new Error(`The ${platform} export must stay under ${MAX_PLATFORM_MEGABYTES} MB.`);
  }
}

// The Hermes compiler has no Linux build for Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`, {
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformFiles> }>(
  'metadata.json',
);
for (const platform of ['android', 'ios']) checkPlatform(platform, fileMetadata[platform]);
