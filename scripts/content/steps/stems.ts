import { applyRegionalTerms } from '@tildes/domain/script/regionalTerms';
import { deriveHamzaWords } from '../deriveHamzaWords';
import { deriveStems } from '../deriveStems';
import { readTable, readTables, writeJsonArray } from '../files';
import { getTermNames, readGlossary } from '../sourceTables';

export function readKazakhText(): string {
  const rows = ['.', 'corpus', 'pinyin', 'words'].flatMap((directory) =>
    readTables<{ kk?: string }>(directory),
  );
  const termNames = readGlossary().flatMap((row) => getTermNames(row, 'kk'));
  return [...rows.map((row) => row.kk ?? ''), ...termNames].join('\n');
}

export function buildStems(): void {
  const listedStems = readTable<{ stem: string }>('stems.tsv').map((row) => row.stem);
  const text = readKazakhText();
  const derivedStems = deriveStems(`${text}\n${applyRegionalTerms(text)}`, listedStems);
  writeJsonArray('packages/domain/src/script/generated/stems.json', [
    ...listedStems,
    ...derivedStems,
  ]);
  writeJsonArray('packages/domain/src/script/generated/hamzaWords.json', deriveHamzaWords(text));
}
