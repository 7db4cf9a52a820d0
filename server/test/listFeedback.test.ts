import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { SERVER_DIRECTORY } from '../src/paths';
import { createTestDatabase } from './support/createTestDatabase';

it('prints a line for each item, newest first, with control characters escaped', async () => {
  const { databaseUrl, repository } = await createTestDatabase();
  await repository.insertItem({ id: 'a', text: 'Рақмет 谢谢', createdAt: new Date('2027-01-01') });
  await repository.insertItem({
    id: 'b',
    text: '\x1b[2J\n\x9b\x7f',
    contact: '\u202e\u2028',
    createdAt: new Date('2027-01-02'),
  });

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/listFeedback.ts'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL: databaseUrl },
    },
  );

  expect(stdout.trimEnd().split('\n')).toEqual([
    String.raw`{"createdAt":"2027-01-02T00:00:00.000Z","id":"b","contact":"\u202e\u2028","text":"\u001b[2J\n\u009b\u007f"}`,
    '{"createdAt":"2027-01-01T00:00:00.000Z","id":"a","contact":null,"text":"Рақмет 谢谢"}',
  ]);
});
