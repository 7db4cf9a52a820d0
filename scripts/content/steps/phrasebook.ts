import { localizeKazakh } from '@tildes/domain/script/regionalTerms';
import { createPinyin } from '../../../server/src/translation/pinyin/createPinyin';
import { writeJsonArray } from '../files';
import { readPhrasebook } from '../sourceTables';

export function buildPhrasebook(): void {
  const rows = readPhrasebook();
  const situations = [...new Set(rows.map((row) => row.situation))].map((situation) => ({
    id: situation,
    sentences: rows
      .filter((row) => row.situation === situation)
      .map(({ id, kk, zh, en, ru }) => ({
        id,
        kkCyrl: kk,
        kkArab: localizeKazakh(kk, 'kk-Arab'),
        zh,
        pinyin: createPinyin(zh),
        en,
        ru,
      })),
  }));
  writeJsonArray('src/content/generated/phrasebook.json', situations);
}
