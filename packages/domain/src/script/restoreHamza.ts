import { convertArabicToSkeleton, convertCyrillicToSkeleton, HAMZA } from './skeleton';

/**
 * Returns a function that adds the omitted hamza to an Arabic-script word. `hamzaWords` are the
 * Cyrillic words that spell no other word without their hamza: біз, but not түр (тұр).
 */
export function createHamzaRestorer(hamzaWords: readonly string[]): (word: string) => string {
  const skeletons = new Set(hamzaWords.map(convertCyrillicToSkeleton));
  return (word) =>
    !word.includes(HAMZA) && skeletons.has(convertArabicToSkeleton(word)) ? HAMZA + word : word;
}
