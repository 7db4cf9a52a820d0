import type { ChineseText } from '@tildes/domain/pinyin/character';
import type { TextbookPage } from '@tildes/domain/pinyin/lessons';
import { getSpokenSyllable } from '@tildes/domain/pinyin/syllables';

import type { SyllableStep } from '../useSyllablePlayback';

const ITEM_PAUSE_MS = 450;

/** In reading order. */
export const PAGE_SECTIONS = ['letters', 'syllables', 'words', 'rhyme'] as const;

export type PageSection = (typeof PAGE_SECTIONS)[number];

/** The steps of each item of each section. A step's id starts with its section's name. */
export type PageSteps = Record<PageSection, SyllableStep[][]>;

function createSectionSteps(section: PageSection, pinyinOfItems: string[]): SyllableStep[][] {
  return pinyinOfItems.map((pinyin, itemIndex) =>
    pinyin.split(' ').map((syllable, index, syllables) => ({
      id: `${section}/${itemIndex}/${index}`,
      syllable,
      pauseMs: index === syllables.length - 1 ? ITEM_PAUSE_MS : 0,
    })),
  );
}

export function createPageSteps(page: TextbookPage): PageSteps {
  const getPinyin = ({ pinyin }: ChineseText): string => pinyin;
  return {
    letters: createSectionSteps('letters', page.letters.map(getSpokenSyllable)),
    syllables: createSectionSteps('syllables', page.syllables.map(getSpokenSyllable)),
    words: createSectionSteps('words', page.words.map(getPinyin)),
    rhyme: createSectionSteps('rhyme', page.rhyme.map(getPinyin)),
  };
}
