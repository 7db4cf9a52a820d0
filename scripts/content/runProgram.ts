import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Resolves to the program's standard output. `input` is its standard input. */
export async function runProgram(
  name: string,
  parameters: string[],
  input?: string | Buffer,
): Promise<Buffer> {
  const execution = promisify(execFile)(name, parameters, { encoding: 'buffer' });
  execution.child.stdin?.end(input);
  return (await execution).stdout;
}
