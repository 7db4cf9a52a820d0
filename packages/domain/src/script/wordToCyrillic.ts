import { convertArabicToSkeleton, convertCyrillicToSkeleton, HAMZA } from './skeleton';
import { spellSkeleton } from './spellSkeleton';
import { findStems, type StemIndex } from './stemIndex';
import { isSuffixChain } from './suffixes';
import { hasLoanwordSpelling } from './vowelHarmony';
import { requiresHamza } from './wordToArabic';

/** A stem of this length rarely starts an unrelated word, so any letters may follow it. */
const UNAMBIGUOUS_STEM_LENGTH = 6;

const NATIVE_FRONT_STEM = /^[^аеоұүыіи]?[әө][^аәоұы]*$/;

/** A name loses its capital letter before these suffixes: қазақстандық, қытайша. */
const COMMON_NOUN_SUFFIX = /^(?:[лдт]ы[қкғг]|ш[ае])/;

/** Roots that form compounds freely. Each has к, г or е, so its compounds have no hamza. */
const INITIAL_ROOTS =
  'әуе әлде аэро бейне еш кино көк көп микро өнер теле төле экс электро этно'.split(' ');
const INITIAL_ROOT_BY_SKELETON = new Map(
  INITIAL_ROOTS.map((root) => [convertCyrillicToSkeleton(root), root]),
);
const INITIAL_ROOT = new RegExp(`^(?:${[...INITIAL_ROOT_BY_SKELETON.keys()].join('|')})(?=....)`);

/** The last roots of personal names (Асылбек, Айгүл, Берікұлы), in skeleton letters. */
const FINAL_ROOT = /(?<=...)(?:бек|гұл|ұлы|қызы)(?=$|ов|[нмтпкгдұқ])/;

/** Converts a normalized Arabic-script `word` by its longest known stem, or else by rule. */
export function convertWordToCyrillic(word: string, stemIndex: StemIndex): string {
  return spellWord(convertArabicToSkeleton(word), word.includes(HAMZA), stemIndex);
}

function spellWord(skeleton: string, hasHamza: boolean, stemIndex: StemIndex): string {
  return (
    spellByStem(skeleton, hasHamza, stemIndex) ??
    spellCompound(skeleton, hasHamza, stemIndex) ??
    spellSkeleton(skeleton, hasHamza)
  );
}

function spellByStem(
  skeleton: string,
  hasHamza: boolean,
  stemIndex: StemIndex,
): string | undefined {
  for (let length = skeleton.length; length > 0; length--) {
    const suffix = skeleton.slice(length);
    for (const stem of findStems(stemIndex, skeleton.slice(0, length), suffix)) {
      if (length < UNAMBIGUOUS_STEM_LENGTH && !acceptsSuffix(stem, suffix)) continue;
      const spelling = spellSkeleton(suffix, hasHamza, stem.toLowerCase());
      if (requiresHamza(spelling) !== hasHamza) continue;
      return COMMON_NOUN_SUFFIX.test(suffix) ? spelling : stem[0] + spelling.slice(1);
    }
  }
  return undefined;
}

/** Whether the skeleton `suffix` can follow a short `stem`. */
function acceptsSuffix(stem: string, suffix: string): boolean {
  if (!NATIVE_FRONT_STEM.test(stem)) return isSuffixChain(suffix);
  if (/[аоқғ]|.бек/.test(suffix.replace(/хана.*/, ''))) return false;
  // Before the instrumental ending, a word with no other к, г or е is more often back: дамуымен.
  if (/^[^кге]+[мбп]ен$/.test(stem + suffix) && suffix !== '') return false;
  // Native roots also take derivational suffixes that isSuffixChain omits: көрермен, өтпелі.
  return (
    isSuffixChain(suffix) ||
    (stem.length > 2 && !hasLoanwordSpelling(convertCyrillicToSkeleton(stem) + suffix))
  );
}

/** Spells the roots of a compound separately, because each has its own vowel harmony. */
function spellCompound(
  skeleton: string,
  hasHamza: boolean,
  stemIndex: StemIndex,
): string | undefined {
  const initialRoot = INITIAL_ROOT.exec(skeleton)?.[0];
  const splitIndex = initialRoot?.length ?? skeleton.search(FINAL_ROOT);
  if (splitIndex < 0) return undefined;
  const [head, tail] = [skeleton.slice(0, splitIndex), skeleton.slice(splitIndex)];
  if (initialRoot && (isSuffixChain(tail) || /^[ыйу]/.test(tail))) return undefined;
  const headSpelling = INITIAL_ROOT_BY_SKELETON.get(head) ?? spellWord(head, hasHamza, stemIndex);
  return headSpelling + spellWord(tail, false, stemIndex).toLowerCase();
}
