import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { EVALUATION_DATA_DIRECTORY } from './environment';

/** Reads unquoted TSV with a header row. A relative `path` starts at EVALUATION_DATA_DIRECTORY. */
export async function readTable<Row = Record<string, string>>(path: string): Promise<Row[]> {
  const text = await readFile(resolve(EVALUATION_DATA_DIRECTORY, path), 'utf8');
  const [columns, ...rows] = text
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map(
    (cells) => Object.fromEntries(columns.map((column, index) => [column, cells[index]])) as Row,
  );
}
