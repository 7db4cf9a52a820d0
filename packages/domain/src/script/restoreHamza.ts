import hamzaHomographs from './generated/hamzaHomographs.json';
import hamzaStems from './generated/hamzaStems.json';
import hamzaWords from './generated/hamzaWords.json';
import { createHamzaStemIndex, hasHamzaStem, type HamzaStemIndex } from './hamzaStems';
import { type AdjacentWords, resolveHomograph } from './homographs';
import { ARABIC_WORD, convertArabicToSkeleton, convertCyrillicToSkeleton, HAMZA } from './skeleton';
import { isSuffixChain } from './suffixes';
import { requiresHamza } from './wordToArabic';

/** A word with a hamza, к, г or е shows its harmony already. */
const FRONT_MARKER = /[\u0621\u0643\u06AF\u06D5]/;

const PREVIOUS_WORD = /([\u0621-\u06D5]+)[ -]$/;
const NEXT_WORD = /^[ -]([\u0621-\u06D5]+)/;
const CONTEXT_WINDOW = 24;

/** A suffix follows a number, an acronym or a quotation (5-ін, МРТ-ны), and is not a word. */
const BEFORE_DETACHED_SUFFIX = /[^\s\u0621-\u06D5]-$/;

// These are built on first use, because the app imports this module at start-up.
let stemIndex: HamzaStemIndex | undefined;
let wordSkeletons: Set<string> | undefined;
const HOMOGRAPH_SKELETONS = new Set(hamzaHomographs.map(convertCyrillicToSkeleton));

function findAdjacentWords(before: string, after: string): AdjacentWords {
  return {
    previous: convertArabicToSkeleton(PREVIOUS_WORD.exec(before)?.[1] ?? ''),
    next: convertArabicToSkeleton(NEXT_WORD.exec(after)?.[1] ?? ''),
  };
}

function hasFrontReading(skeleton: string): boolean {
  stemIndex ??= createHamzaStemIndex(hamzaStems);
  wordSkeletons ??= new Set(hamzaWords.map(convertCyrillicToSkeleton));
  return wordSkeletons.has(skeleton) || hasHamzaStem(skeleton, stemIndex);
}

/** Adds a hamza where the adjacent words require one or, if they do not decide, `isFront` holds. */
function addHamzas(text: string, isFront: (skeleton: string) => boolean): string {
  return text.replace(ARABIC_WORD, (word, offset: number) => {
    if (FRONT_MARKER.test(word)) return word;
    const skeleton = convertArabicToSkeleton(word);
    const before = text.slice(Math.max(0, offset - CONTEXT_WINDOW), offset);
    if (BEFORE_DETACHED_SUFFIX.test(before) && isSuffixChain(skeleton)) return word;
    const after = text.slice(offset + word.length, offset + word.length + CONTEXT_WINDOW);
    const spelling = resolveHomograph(skeleton, findAdjacentWords(before, after));
    return (spelling ? requiresHamza(spelling) : isFront(skeleton)) ? HAMZA + word : word;
  });
}

/** Adds the hamzas that the typist omitted from `text`, which is normalized. */
export function restoreHamzas(text: string): string {
  const restoredText = addHamzas(text, hasFrontReading);
  // A plausible back-vowel reading stands unless another word shows that the typist omits hamzas.
  if (restoredText === text) return text;
  return addHamzas(restoredText, (skeleton) => HOMOGRAPH_SKELETONS.has(skeleton));
}
