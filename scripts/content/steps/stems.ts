import { applyRegionalTerms } from '@tildes/domain/script/regionalTerms';
import { deriveHamzaStems, deriveHamzaWords } from '../deriveHamzaStems';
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
  const textWithStems = [text, ...listedStems].join('\n');
  const hamzaStems = deriveHamzaStems(textWithStems);
  const { words, homographs } = deriveHamzaWords(textWithStems, hamzaStems);
  writeJsonArray('packages/domain/src/script/generated/hamzaStems.json', hamzaStems);
  writeJsonArray('packages/domain/src/script/generated/hamzaWords.json', words);
  writeJsonArray('packages/domain/src/script/generated/hamzaHomographs.json', homographs);
}
