import {
  createHamzaStemIndex,
  hasHamzaStem,
  MIN_HAMZA_STEM_LENGTH,
} from '@tildes/domain/script/hamzaStems';
import { convertCyrillicToSkeleton } from '@tildes/domain/script/skeleton';
import { isNounSuffixChain, isSuffixChain } from '@tildes/domain/script/suffixes';
import { requiresHamza } from '@tildes/domain/script/wordToArabic';
import { countWords } from './deriveStems';

// Back-vowel roots that differ from a front-vowel root only by the hamza: бол and бөл, от and өт.
// Their inflected forms are real words even where the content has no example of them.
const BACK_VERB_ROOTS =
  'аз ал ары арт ас бар бас бол бұйыр бұр дамы жон жыр жұт оз оң ор сал сат соз сор сыз тат тоз тол тон тос тұр тұт тын тый ұйы ұмыт ұр ұш ысы';
const BACK_NOUN_ROOTS =
  'ар биыл боз борт бұл дам дау дың жай жұп жұрт май мал манту нар он ор от сан сол тас тор тұз тұл тұп тұс тыс ұл ұн шал шай шылым шыр ыза ырыс ыр орт';

/** Stems that are rare in the content, and whose back-vowel homograph is not in use. */
const FRONT_STEMS =
  'біртүрлі білім бүлін бөлінді дәмді дәмхана дүрсіл жүріс зіл мәжбүр сәтсіз сөзі тиімді тиімсіз төсі үзіп үмітім үсіт үйі әрпі түрт түтіні'.split(
    ' ',
  );

/** Above this ratio of front-vowel to back-vowel occurrences, the hamza is restored in any text. */
const STRONG_FREQUENCY_RATIO = 12;

/** Above this ratio, the hamza is restored in a text that omits another one too. */
const WEAK_FREQUENCY_RATIO = 1;

/** A shorter prefix is a stem only if it, or its infinitive, is a word of the text. */
const MIN_UNATTESTED_STEM_LENGTH = 5;

const FRONT_MARKER = /[кгеэ]/;
const OPEN_SYLLABLE = /^[^и][әөүі]$/;

type WordCount = [word: string, count: number];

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

/** The occurrences of one skeleton, and a spelling for each harmony class that has any. */
interface Readings {
  front?: string;
  back?: string;
  frontCount: number;
  backCount: number;
}

function countReadings(spellings: WordCount[]): Map<string, Readings> {
  const readingsBySkeleton = new Map<string, Readings>();
  for (const [spelling, count] of spellings) {
    if (spelling.length < MIN_HAMZA_STEM_LENGTH || FRONT_MARKER.test(spelling)) continue;
    const skeleton = convertCyrillicToSkeleton(spelling);
    const readings = readingsBySkeleton.get(skeleton) ?? { frontCount: 0, backCount: 0 };
    const harmony = requiresHamza(spelling) ? 'front' : 'back';
    readings[harmony] ??= spelling;
    readings[`${harmony}Count`] += count;
    readingsBySkeleton.set(skeleton, readings);
  }
  return readingsBySkeleton;
}

/** The prefixes of `word` that only suffixes follow and that have its harmony. */
function listStems(word: string): string[] {
  const isFront = requiresHamza(word) || FRONT_MARKER.test(word);
  return [...word]
    .map((_, index) => word.slice(0, index + 1))
    .filter((stem) => requiresHamza(stem) === isFront)
    .filter((stem) => isSuffixChain(convertCyrillicToSkeleton(word.slice(stem.length))));
}

/** Whether the front-vowel reading is more than `ratio` times as frequent as the back-vowel one. */
function isMostlyFront(skeleton: string, readings: Readings, ratio: number): boolean {
  // Two letters are often a suffix or an initial, so they count as having a back-vowel reading.
  const minBackCount = skeleton.length === 2 || hasBackRoot(skeleton) ? 1 : 0;
  return readings.frontCount > ratio * Math.max(readings.backCount, minBackCount);
}

/** The stems of `wordCounts`, without the front-vowel prefixes that only look like stems (әзі-л). */
function countStems(wordCounts: WordCount[]): WordCount[] {
  const words = new Set(wordCounts.map(([word]) => word));
  const nextLetters = new Map<string, Set<string>>();
  const stemCounts: WordCount[] = [];
  for (const [word, count] of wordCounts) {
    for (const stem of listStems(word)) {
      nextLetters.set(stem, (nextLetters.get(stem) ?? new Set<string>()).add(word[stem.length]));
      stemCounts.push([stem, count]);
    }
  }
  const isFrontStem = (stem: string): boolean =>
    !OPEN_SYLLABLE.test(stem) &&
    (words.has(stem) ||
      words.has(`${stem}у`) ||
      (stem.length >= MIN_UNATTESTED_STEM_LENGTH && nextLetters.get(stem)?.size !== 1));
  return stemCounts.filter(([stem]) => !requiresHamza(stem) || isFrontStem(stem));
}

/**
 * The front-vowel stems of `text` whose back-vowel reading is rare or absent, and the back-vowel
 * stems that they would otherwise capture. A stem is omitted if a shorter one gives the same result.
 */
export function deriveHamzaStems(text: string): string[] {
  const backVerbRoots = new Set(BACK_VERB_ROOTS.split(' ').map(convertCyrillicToSkeleton));
  const rootCounts = countWords(`${BACK_VERB_ROOTS} ${BACK_NOUN_ROOTS}`);
  const candidates = [...countReadings([...countStems([...countWords(text)]), ...rootCounts])];
  const index = createHamzaStemIndex(FRONT_STEMS);
  for (const [skeleton, readings] of candidates.sort(
    ([left], [right]) => left.length - right.length,
  )) {
    if (index.has(skeleton)) continue;
    // A verb root has too many forms for the text to list as exceptions: сызып is not from сіз.
    const isFront =
      !backVerbRoots.has(skeleton) && isMostlyFront(skeleton, readings, STRONG_FREQUENCY_RATIO);
    const stem = isFront ? readings.front : readings.back;
    if (!stem) continue;
    // A back-vowel root is always listed: жұрт is not жүр with suffixes, but жұрттың could be.
    if (rootCounts.has(stem) || isFront !== hasHamzaStem(skeleton, index))
      index.set(skeleton, stem);
  }
  return [...index.values()].sort();
}

interface HamzaWords {
  /** Words whose back-vowel reading is rare or absent. */
  words: string[];
  /** Words whose back-vowel reading is less frequent but plausible. */
  homographs: string[];
}

/** The front-vowel words of `text` that `hamzaStems` miss. */
export function deriveHamzaWords(text: string, hamzaStems: string[]): HamzaWords {
  const index = createHamzaStemIndex(hamzaStems);
  const words: string[] = [];
  const homographs: string[] = [];
  for (const [skeleton, readings] of countReadings([...countWords(text)])) {
    if (!readings.front || hasHamzaStem(skeleton, index)) continue;
    if (isMostlyFront(skeleton, readings, STRONG_FREQUENCY_RATIO)) words.push(readings.front);
    else if (isMostlyFront(skeleton, readings, WEAK_FREQUENCY_RATIO))
      homographs.push(readings.front);
  }
  return { words: words.sort(), homographs: homographs.sort() };
}
