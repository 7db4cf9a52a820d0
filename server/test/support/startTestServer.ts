import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { STAND_IN_ENGINES } from '../../dev/standIns';
import { parseConfig, type Config } from '../../src/config';
import type { Engines } from '../../src/engines';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/server';
import { createPhraseTable } from '../../src/translation/phraseTable';

/** Names a Unix socket directory that does not exist. */
export const UNREACHABLE_DATABASE_URL = `postgres:///tildes?host=${join(tmpdir(), randomUUID())}`;

export const TRANSLATE_BODY = { source: 'en', target: 'ru', text: 'hello', wantPinyin: false };

/** Starts the app for one test, by default with stand-in engines and no database. */
export async function startTestServer(
  overrides: { engines?: Partial<Engines>; config?: Partial<Config> } = {},
) {
  const logLines: string[] = [];
  const server = await startServer({
    config: {
      ...parseConfig({ DATABASE_URL: UNREACHABLE_DATABASE_URL, PORT: '0' }),
      ...overrides.config,
    },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    engines: { ...STAND_IN_ENGINES, ...overrides.engines },
    phraseTable: createPhraseTable([]),
  });
  onTestFinished(server.close);
  const url = `http://127.0.0.1:${server.port}`;
  return { url, http: supertest(url), logLines };
}
