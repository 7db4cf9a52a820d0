import type { ChineseText, KazakhSpellings } from '@tildes/domain/pinyin/character';
import { convertScript } from '@tildes/domain/script/convertScript';

import { createPinyin } from '../../../server/src/translation/pinyin/createPinyin';

export function createKazakhSpellings(cyrillic: string): KazakhSpellings {
  return { kkCyrl: cyrillic, kkArab: convertScript(cyrillic, 'kk-Arab') };
}

/** A row's `pinyin` is filled only where `createPinyin` selects the wrong reading. */
export function createChineseText(row: { zh: string; kk: string; pinyin?: string }): ChineseText {
  return {
    zh: row.zh,
    pinyin: row.pinyin || createPinyin(row.zh),
    ...createKazakhSpellings(row.kk),
  };
}
