import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { SERVER_DIRECTORY } from './paths';

const positiveInteger = z.coerce.number().int().positive();
const directory = z.string().transform((path) => resolve(SERVER_DIRECTORY, path));

const environmentSchema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
    MODEL_DIRECTORY: directory.prefault('models'),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://raw.githubusercontent.com'),
    WEIGHT_FORMAT: z.enum(['quantized', 'float']).default('quantized'),
    CACHE_DIRECTORY: directory.prefault('.cache'),
    WORKERS_PER_ENGINE: positiveInteger.default(1),
    THREADS_PER_WORKER: positiveInteger.default(Math.min(2, availableParallelism())),
    MAX_QUEUE_LENGTH: positiveInteger.default(16),
    RATE_LIMIT_PER_MINUTE: positiveInteger.default(600),
    TRUSTED_PROXIES: z.string().default('loopback'),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .transform((environment) => ({
    host: environment.HOST,
    port: environment.PORT,
    databaseUrl: environment.DATABASE_URL,
    modelDirectory: environment.MODEL_DIRECTORY,
    modelBaseUrl: environment.MODEL_BASE_URL,
    weightFormat: environment.WEIGHT_FORMAT,
    cacheDirectory: environment.CACHE_DIRECTORY,
    workerCount: environment.WORKERS_PER_ENGINE,
    threadCount: environment.THREADS_PER_WORKER,
    maxQueueLength: environment.MAX_QUEUE_LENGTH,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    trustedProxies: environment.TRUSTED_PROXIES,
    logLevel: environment.LOG_LEVEL,
  }));

export type Config = z.infer<typeof environmentSchema>;

/** Validates the variables of `.env.example`. An empty variable counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid environment (see .env.example):\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
