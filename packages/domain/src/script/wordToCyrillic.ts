import { convertArabicToSkeleton, HAMZA } from './skeleton';
import { spellSkeleton } from './spellSkeleton';
import { findStems, type StemIndex } from './stemIndex';
import { isSuffixChain } from './suffixes';
import { requiresHamza } from './wordToArabic';

/** A stem of this length rarely starts an unrelated word, so any letters may follow it. */
const UNAMBIGUOUS_STEM_LENGTH = 6;

/** Converts a normalized Arabic-script `word` by its longest known stem, or else by rule. */
export function convertWordToCyrillic(word: string, stemIndex: StemIndex): string {
  const hasHamza = word.includes(HAMZA);
  const skeleton = convertArabicToSkeleton(word);
  for (let length = skeleton.length; length > 0; length--) {
    const suffix = skeleton.slice(length);
    for (const stem of findStems(stemIndex, skeleton.slice(0, length), suffix)) {
      if (length < UNAMBIGUOUS_STEM_LENGTH && !isSuffixChain(suffix)) break;
      const spelling = spellSkeleton(suffix, hasHamza, stem.toLowerCase());
      if (requiresHamza(spelling) === hasHamza) return stem + spelling.slice(stem.length);
    }
  }
  return spellSkeleton(skeleton, hasHamza);
}
