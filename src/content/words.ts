import type { Word } from '@tildes/domain/study/word';
import { searchItems } from '@tildes/domain/study/wordSearch';

let wordsById: Map<string, Word> | undefined;

/** The word bank, by level and then by id. */
export function loadWords(): Word[] {
  return require('./generated/words.json');
}

export function findWord(id: string): Word | undefined {
  wordsById ??= new Map(loadWords().map((word) => [word.id, word]));
  return wordsById.get(id);
}

export function searchWordBank(query: string): Word[] {
  const searchKeys: string[] = require('./generated/wordSearchKeys.json');
  return searchItems(loadWords(), searchKeys, query, ({ kkCyrl, kkArab, pinyin }) => [
    kkCyrl,
    kkArab,
    pinyin,
  ]);
}
