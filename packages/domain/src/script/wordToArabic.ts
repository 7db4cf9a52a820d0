import { convertCyrillicToSkeleton, convertSkeletonToArabic, HAMZA } from './skeleton';

/** These letters already show a front-vowel word, so any of them drops the hamza. */
const FRONT_MARKER = /[кгеэ]/;

/** и, у and ю belong to both harmony classes, so the first other vowel decides. */
const FIRST_VOWEL_IS_FRONT = /^[^аоұыяё]*[әөүі]/;

/** Front-vowel words whose Cyrillic spelling has no front vowel. */
const UNMARKED_FRONT_WORD = /^(?:(?:би|ит|ию|тию)$|бидай)/;

/** `word` is lower-case Cyrillic. */
export function requiresHamza(word: string): boolean {
  if (FRONT_MARKER.test(word)) return false;
  return FIRST_VOWEL_IS_FRONT.test(word) || UNMARKED_FRONT_WORD.test(word);
}

/** Whether the lower-case Cyrillic `word` can be typed so. A redundant hamza (ءبىزگە) is accepted. */
export function agreesWithHamza(word: string, hasHamza: boolean): boolean {
  return requiresHamza(word) === hasHamza || (hasHamza && /^[^аоұыяё]*[әеөүі]/.test(word));
}

export function convertWordToArabic(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  const letters = convertSkeletonToArabic(convertCyrillicToSkeleton(lowerCaseWord));
  return requiresHamza(lowerCaseWord) ? HAMZA + letters : letters;
}
