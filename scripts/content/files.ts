import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(__dirname, '../..');

const CONTENT_DIRECTORY = join(REPOSITORY_DIRECTORY, 'content');

/** Parses unquoted TSV with a header row. `name` identifies the table in errors. */
export function parseTable<Row>(text: string, name: string): Row[] {
  const [columns, ...rows] = text
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((cells, rowIndex) => {
    if (cells.length !== columns.length) {
      throw new Error(
        `${name}, row ${rowIndex + 2}: expected ${columns.length} cells, got ${cells.length}`,
      );
    }
    return Object.fromEntries(columns.map((column, index) => [column, cells[index]])) as Row;
  });
}

/** `path` is relative to content/. */
export function readTable<Row>(path: string): Row[] {
  return parseTable<Row>(readFileSync(join(CONTENT_DIRECTORY, path), 'utf8'), path);
}

/** Reads every table in `directory`, which is relative to content/, in file name order. */
export function readTables<Row>(directory: string): (Row & { tableName: string })[] {
  return readdirSync(join(CONTENT_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => {
      const tableName = fileName.replace(/\.tsv$/, '');
      return readTable<Row>(join(directory, fileName)).map((row) => ({ ...row, tableName }));
    });
}

/** Writes `items` one to a line, which keeps diffs small. `path` is relative to the repository. */
export function writeJsonArray(path: string, items: readonly unknown[]): void {
  const outputPath = join(REPOSITORY_DIRECTORY, path);
  mkdirSync(dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]\n`);
}
