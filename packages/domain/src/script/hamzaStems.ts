import { convertCyrillicToSkeleton } from './skeleton';
import { isSuffixChain } from './suffixes';
import { requiresHamza } from './wordToArabic';

/** Cyrillic stems by skeleton. A back-vowel stem (осы) is an exception to a shorter front one (өс). */
export type HamzaStemIndex = Map<string, string>;

export const MIN_HAMZA_STEM_LENGTH = 2;

const ENDS_IN_FRONT_SYLLABLE = /[әөүіи][^аоұыя]*$/;
const BACK_SUFFIX = /[аоқғ]/;

export function createHamzaStemIndex(stems: readonly string[]): HamzaStemIndex {
  return new Map(stems.map((stem) => [convertCyrillicToSkeleton(stem), stem]));
}

/** Whether the longest stem of `skeleton` in `index` requires a hamza. Only suffixes may follow it. */
export function hasHamzaStem(skeleton: string, index: HamzaStemIndex): boolean {
  for (let length = skeleton.length; length >= MIN_HAMZA_STEM_LENGTH; length--) {
    const stem = index.get(skeleton.slice(0, length));
    const suffix = skeleton.slice(length);
    if (stem === undefined || !isSuffixChain(suffix)) continue;
    if (!requiresHamza(stem)) return false;
    if (!ENDS_IN_FRONT_SYLLABLE.test(stem) || !BACK_SUFFIX.test(suffix)) return true;
  }
  return false;
}
