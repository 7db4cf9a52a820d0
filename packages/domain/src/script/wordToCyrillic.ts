import { splitAtFinalRoot, splitAtInitialRoot } from './compounds';
import { convertArabicToSkeleton, convertCyrillicToSkeleton, HAMZA } from './skeleton';
import { spellSkeleton } from './spellSkeleton';
import { findStems, type StemIndex } from './stemIndex';
import { isNounSuffixChain, isSuffixChain } from './suffixes';
import { hasLoanwordSpelling } from './vowelHarmony';
import { agreesWithHamza } from './wordToArabic';

/** A stem of this length rarely starts an unrelated word, so any letters may follow it. */
const UNAMBIGUOUS_STEM_LENGTH = 6;

const NATIVE_FRONT_STEM = /^[^аеоұүыіи]?[әө][^аәоұы]*$/;

/** A name loses its capital letter before these suffixes: қазақстандық, қытайша. */
const COMMON_NOUN_SUFFIX = /^(?:[лдт]ы[қкғг]|ш[ае])/;

/** An acronym takes its suffixes after a hyphen, where they are a separate word. */
const ACRONYM = /^[А-ЯӘҒҚҢӨҰҮІ]{2,}$/;

/** Names, and stems with a letter that only loanwords have, need a suffix to become verbs. */
const NOUN_STEM = /[А-ЯӘҒҚӨҰҮІвфцчьэё]|ий$/;
const VERB_FORMING_SUFFIX = /^[лдт][ае](?![рс])/;

/** Sequences that look like suffixes but that no native word has: Боллен, Сандерс. */
const FOREIGN_SEQUENCE = /лл|рр|ерс(?![аеы])/;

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
      if (agreesWithHamza(spelling, hasHamza)) return restoreCapitals(spelling, stem, suffix);
    }
  }
  return undefined;
}

function restoreCapitals(spelling: string, stem: string, suffix: string): string {
  if (suffix === '') return stem;
  return COMMON_NOUN_SUFFIX.test(suffix) ? spelling : stem[0] + spelling.slice(1);
}

/** Whether the skeleton `suffix` can follow a short `stem`. */
function acceptsSuffix(stem: string, suffix: string): boolean {
  if (ACRONYM.test(stem)) return suffix === '';
  if (NOUN_STEM.test(stem) && !VERB_FORMING_SUFFIX.test(suffix)) return isNounSuffixChain(suffix);
  if (!NATIVE_FRONT_STEM.test(stem)) return isSuffixChain(suffix);
  if (FOREIGN_SEQUENCE.test(stem + suffix)) return false;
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
  const initial = hasHamza ? undefined : splitAtInitialRoot(skeleton);
  if (initial) return initial.root + spellWord(initial.tail, false, stemIndex).toLowerCase();
  const final = splitAtFinalRoot(skeleton);
  if (!final) return undefined;
  // A к, г or е in the last root removes the hamza of the first: Әнуар, Әнуарбек.
  const name = stemIndex.get(final.head)?.find((stem) => stem !== stem.toLowerCase());
  const head = name ?? spellWord(final.head, hasHamza, stemIndex);
  return head + spellSkeleton(final.tail, false, final.root);
}
