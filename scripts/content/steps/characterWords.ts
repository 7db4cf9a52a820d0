import type { ChineseText } from '@tildes/domain/pinyin/character';

import { readCharacterRows } from '../chinese/characterRows';
import { createChineseText } from '../chinese/chineseText';
import { readTable, writeJsonArray } from '../files';
import { createWords } from './words';

const EXAMPLE_COUNT = 3;
const EXAMPLE_WORD = /^\p{Script=Han}{2,4}$/u;

/** Word bank entries above this level are rarer than the words written as examples. */
const MAX_COMMON_LEVEL = 3;

/** Every word that can serve as an example, the most suitable first. */
function listCandidates(): ChineseText[] {
  const excludedWords = new Set(
    readTable<{ zh: string }>('character-word-exclusions.tsv').map((row) => row.zh),
  );
  const bankWords = createWords().filter(
    ({ zh }) => EXAMPLE_WORD.test(zh) && !excludedWords.has(zh),
  );
  const words = [
    ...bankWords.filter((word) => word.level <= MAX_COMMON_LEVEL),
    ...readTable<Record<'zh' | 'kk' | 'pinyin', string>>('character-words.tsv').map(
      createChineseText,
    ),
    ...bankWords,
  ];
  const candidates = new Map<string, ChineseText>();
  for (const { zh, pinyin, kkCyrl, kkArab } of words) {
    if (!candidates.has(zh)) candidates.set(zh, { zh, pinyin, kkCyrl, kkArab });
  }
  return [...candidates.values()];
}

/** Writes the example words of each character, in the order of characters.tsv. */
export function buildCharacterWords(): void {
  const candidates = listCandidates();
  writeJsonArray(
    'src/content/generated/characters/exampleWords.json',
    readCharacterRows().map((row) =>
      candidates.filter((word) => word.zh.includes(row.zh)).slice(0, EXAMPLE_COUNT),
    ),
  );
}
