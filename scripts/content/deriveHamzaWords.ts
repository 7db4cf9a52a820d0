import { convertCyrillicToSkeleton } from '@tildes/domain/script/skeleton';
import { isNounSuffixChain, isSuffixChain } from '@tildes/domain/script/suffixes';
import { requiresHamza } from '@tildes/domain/script/wordToArabic';
import { countWords } from './deriveStems';

// Back-vowel roots that differ from a front-vowel root only by the hamza: бол and бөл, от and өт.
// Their inflected forms are real words even where the content has no example of them.
const BACK_VERB_ROOTS =
  'аз ал ары ас бар бас бол бұйыр бұр дамы дары жыр жұт оз оң ор ос сал сат соз сор сыз тат тоз тол тон тос тұр тұт тын тый ұмыт ұр ұш';
const BACK_NOUN_ROOTS =
  'ар боз бұл дам дау дың зар жай жон жұп май мал нар он ор от сан сол тор тұз тұл тұп тұс тұн тыл тыс ұл ұн шал шай шол шыр ыза ырыс ыр орт';

/** Two letters are often a suffix or an initial, not a word. */
const MIN_LENGTH = 3;

/** A word this frequent (үшін) outweighs a back-vowel form that never occurs (ұшын). */
const FREQUENT_WORD_COUNT = 30;

function isInflectedForm(
  skeleton: string,
  roots: string,
  isSuffix: (suffix: string) => boolean,
): boolean {
  return roots
    .split(' ')
    .map(convertCyrillicToSkeleton)
    .some((root) => skeleton.startsWith(root) && isSuffix(skeleton.slice(root.length)));
}

function hasBackRoot(skeleton: string): boolean {
  return (
    isInflectedForm(skeleton, BACK_VERB_ROOTS, isSuffixChain) ||
    isInflectedForm(skeleton, BACK_NOUN_ROOTS, isNounSuffixChain)
  );
}

/** The words of `text` that need a hamza and that spell no other known word without it. */
export function deriveHamzaWords(text: string): string[] {
  const counts = countWords(text);
  const backSkeletons = new Set(
    [...counts.keys()].filter((word) => !requiresHamza(word)).map(convertCyrillicToSkeleton),
  );
  return [...counts]
    .filter(([word, count]) => {
      const skeleton = convertCyrillicToSkeleton(word);
      if (!requiresHamza(word) || backSkeletons.has(skeleton)) return false;
      return (
        skeleton.length >= MIN_LENGTH && (count >= FREQUENT_WORD_COUNT || !hasBackRoot(skeleton))
      );
    })
    .map(([word]) => word)
    .sort();
}
