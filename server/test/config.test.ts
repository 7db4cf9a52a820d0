import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, it } from 'vitest';
import { parseConfig } from '../src/config';
import { SERVER_DIRECTORY } from '../src/paths';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1/tildes';

it('has the defaults that .env.example shows', () => {
  const example = readFileSync(join(SERVER_DIRECTORY, '.env.example'), 'utf8');
  const variables = parseEnv(example.replace(/^# (?=[A-Z_]+=)/gm, ''));
  const config = parseConfig({ DATABASE_URL, THREADS_PER_WORKER: '2' });
  expect(Object.keys(variables)).toHaveLength(Object.keys(config).length);
  expect(parseConfig({ ...variables, DATABASE_URL })).toEqual(config);
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

it('names every missing or invalid variable', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow(/PORT.*DATABASE_URL/s);
});

it('does not quote an invalid DATABASE_URL, which can hold a password', () => {
  expect(() => parseConfig({ DATABASE_URL: 'mysql://user:secret@host' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('secret') }),
  );
});
