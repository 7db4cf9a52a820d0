import { applyRegionalTerms } from '../script/regionalTerms';
import { createSearchKey } from '../searchKey';
import type { LessonText } from './word';

/** Each word's search key follows a space, so that a match can only begin at the start of a word. */
function createPhraseKey(text: string): string {
  return text
    .split(/\s+/)
    .map((word) => ` ${createSearchKey(word)}`)
    .join('');
}

/** The beginnings that the inflected forms of a word share, in Kazakh and in English. */
function listStems({ kkCyrl, en }: LessonText): string[] {
  const stem = en.startsWith('to ') ? kkCyrl.replace(/(?<=..)у$/, '') : kkCyrl;
  // A final stop is voiced before a vowel: жүрек, жүрегім.
  const voicedStem = stem.replace(/[кқп]$/, (stop) => 'гғб'['кқп'.indexOf(stop)]);
  return [stem, voicedStem, applyRegionalTerms(stem), en.replace(/^to /, '')];
}

/**
 * Splits `chinese` into `words` by longest match. A match counts only if `translation` contains its
 * meaning, which excludes a wrong split (个人 in 三个人) and a sense that the sentence does not use.
 */
export function findSentenceWords<Item extends LessonText>(
  chinese: string,
  translation: string,
  words: Item[],
): Item[] {
  const candidates = words.filter((word) => chinese.includes(word.zh));
  const translationKey = createPhraseKey(translation);
  const isTranslated = (word: Item): boolean =>
    listStems(word).some((stem) => translationKey.includes(createPhraseKey(stem)));

  const sentenceWords = new Set<Item>();
  let index = 0;
  while (index < chinese.length) {
    const matches = candidates.filter((word) => chinese.startsWith(word.zh, index));
    const matchLength = Math.max(1, ...matches.map((word) => word.zh.length));
    const match = matches.find((word) => word.zh.length === matchLength && isTranslated(word));
    if (match) sentenceWords.add(match);
    index += matchLength;
  }
  return [...sentenceWords];
}
