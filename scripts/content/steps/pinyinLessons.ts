import type {
  PinyinItem,
  PinyinItemKind,
  TextbookPage,
  TextbookScene,
} from '@tildes/domain/pinyin/lessons';
import { getSpokenSyllable } from '@tildes/domain/pinyin/syllables';

import { readCharacterRows } from '../chinese/characterRows';
import { createChineseText, createKazakhSpellings } from '../chinese/chineseText';
import { readTable, writeJsonArray } from '../files';

type ItemRow = Record<'text' | 'approximation' | 'example' | 'kk', string> & {
  kind: PinyinItemKind;
};
type PageRow = Record<'page' | 'letters' | 'syllables' | 'scene', string> &
  Pick<TextbookScene, 'setting'>;

/** A row with a picture is a word, and one without is a line of the page's rhyme. */
type TextRow = Record<'page' | 'picture' | 'zh' | 'kk', string>;

function createItems(): PinyinItem[] {
  const characterRows = readCharacterRows();
  return readTable<ItemRow>('pinyin/items.tsv').map(
    ({ kind, text, approximation, example, kk }) => {
      const exampleRow = characterRows.find((row) => row.zh === example);
      if (!exampleRow)
        throw new Error(`The example ${example} of "${text}" is not in characters.tsv.`);
      // Only in the table of tones does the absence of a mark mean the neutral tone.
      const syllable = kind === 'tone' ? text : getSpokenSyllable(text);
      return {
        id: `${kind}/${text}`,
        kind,
        text,
        audioA: syllable,
        audioB: syllable,
        approximation: createKazakhSpellings(approximation),
        hint: createKazakhSpellings(kk),
        example: createChineseText(exampleRow),
      };
    },
  );
}

function createTextbookPages(): TextbookPage[] {
  const textRows = readTable<TextRow>('pinyin/textbook-texts.tsv');
  return readTable<PageRow>('pinyin/textbook-pages.tsv').map((row) => {
    const texts = textRows.filter(({ page }) => page === row.page);
    return {
      letters: row.letters.split(' '),
      syllables: row.syllables.split(' '),
      scene: { setting: row.setting, pictures: row.scene.split(' ') },
      words: texts
        .filter((text) => text.picture)
        .map((text) => ({ ...createChineseText(text), picture: text.picture })),
      rhyme: texts.filter((text) => !text.picture).map(createChineseText),
    };
  });
}

export function buildPinyinLessons(): void {
  writeJsonArray('src/content/generated/pinyinItems.json', createItems());
  writeJsonArray('src/content/generated/textbook.json', createTextbookPages());
}
