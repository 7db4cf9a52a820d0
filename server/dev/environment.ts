import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseConfig, type Config } from '../src/config';
import { SERVER_DIRECTORY } from '../src/paths';

const SHARED_DIRECTORY = resolve(SERVER_DIRECTORY, '../../shared');
const ENVIRONMENT_FILE = join(SERVER_DIRECTORY, '.env');

if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);

function resolveDirectory(configuredPath: string | undefined, name: string): string {
  if (configuredPath) return resolve(SERVER_DIRECTORY, configuredPath);
  const sharedPath = join(SHARED_DIRECTORY, name);
  return existsSync(sharedPath) ? sharedPath : join(SERVER_DIRECTORY, name);
}

export const MODEL_DIRECTORY = resolveDirectory(process.env.MODEL_DIRECTORY, 'models');
export const EVALUATION_DATA_DIRECTORY = resolveDirectory(
  process.env.EVALUATION_DATA_DIRECTORY,
  'data',
);
/** Holds the WAV clips of the speech test vectors. */
export const REFERENCE_DIRECTORY = resolveDirectory(process.env.REFERENCE_DIRECTORY, 'reference');

/** The process environment with the defaults of development, tests, evaluation and benchmarks. */
export const DEVELOPMENT_ENVIRONMENT = {
  ...process.env,
  MODEL_DIRECTORY,
  DATABASE_URL: process.env.DATABASE_URL || 'postgres://tildes:tildes@127.0.0.1:5432/tildes',
};

export const DEVELOPMENT_CONFIG: Config = parseConfig(DEVELOPMENT_ENVIRONMENT);
