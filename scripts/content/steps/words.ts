import { convertScript } from '@tildes/domain/script/convertScript';
import type { Word, WordCategory } from '@tildes/domain/study/word';
import { createWordSearchKey } from '@tildes/domain/study/wordSearch';
import { createPinyin } from '../../../server/src/translation/pinyin/createPinyin';
import { readTable, writeJsonArray } from '../files';
import { readWordRows } from '../sourceTables';

/** The word bank, by level and then by id. */
export function createWords(): Word[] {
  // A word has no sentence around it to select the reading of a polyphonic character.
  const pinyinRows = readTable<{ id: string; pinyin: string }>('word-pinyin.tsv');
  const pinyinById = new Map(pinyinRows.map(({ id, pinyin }) => [id, pinyin]));
  return readWordRows().map(({ id, kk, zh, en, level, tableName }) => ({
    id,
    kkCyrl: kk,
    kkArab: convertScript(kk, 'kk-Arab'),
    zh,
    pinyin: pinyinById.get(id) ?? createPinyin(zh),
    en,
    category: tableName as WordCategory,
    audio: kk,
    level: Number(level),
  }));
}

export function buildWords(): void {
  const words = createWords();
  writeJsonArray('src/content/generated/words.json', words);
  writeJsonArray('src/content/generated/wordSearchKeys.json', words.map(createWordSearchKey));
}
