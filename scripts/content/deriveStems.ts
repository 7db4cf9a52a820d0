import { capitalizeWord } from '@tildes/domain/script/convertScript';
import { convertCyrillicToSkeleton } from '@tildes/domain/script/skeleton';
import { addStem, createStemIndex, type StemIndex } from '@tildes/domain/script/stemIndex';
import { isSuffixChain } from '@tildes/domain/script/suffixes';
import { convertWordToArabic } from '@tildes/domain/script/wordToArabic';
import { convertWordToCyrillic } from '@tildes/domain/script/wordToCyrillic';

const WORD = /\p{Script=Cyrillic}+/gu;
const WORD_INSIDE_SENTENCE = /(?<=[\p{L}\d,] )\p{Script=Cyrillic}+/gu;

/** A shorter stem, cut from one word, would match too many others. */
const MIN_TRUNCATED_STEM_LENGTH = 5;

/** The number of occurrences of each lower-case word of `text`. */
export function countWords(text: string): Map<string, number> {
  const counts = new Map<string, number>();
  for (const word of text.toLowerCase().match(WORD) ?? []) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

/** The lower-case words of `text`, least frequent first. */
function sortWordsByFrequency(text: string): string[] {
  return [...countWords(text)].sort(([, left], [, right]) => left - right).map(([word]) => word);
}

/** The instrumental ending hides the hamza (сөзбен, жолмен), so rules cannot restore the vowels. */
function inflectInstrumental(word: string): string[] {
  // к, г, е, қ and ғ show the harmony by themselves; after и and ь the ending is unpredictable.
  if (word.length < 2 || /[кгеқғиь]/.test(word)) return [];
  if (/[аәоөұүыіяю]$/.test(word)) return [`${word}мен`];
  const possessive = `${word}${/[әөүі][^аоұыя]*$/.test(word) ? 'і' : 'ы'}мен`;
  if (/[жз]$/.test(word)) return [`${word}бен`, possessive];
  if (/[стш]$/.test(word)) return [`${word}пен`, possessive];
  if (/[лмнңру]$/.test(word)) return [`${word}мен`, possessive];
  return [word.endsWith('й') ? `${word}мен` : `${word}пен`];
}

/** The words to cover, shortest first. Of homographs, a listed stem wins, then the most frequent. */
function listWords(text: string, listedStems: Set<string>): string[] {
  const words = sortWordsByFrequency(text);
  const candidates = [
    ...words.flatMap(inflectInstrumental),
    ...[...listedStems].filter((stem) => /^\p{Ll}+[мбп]ен$/u.test(stem)),
    ...words,
    ...words.filter((word) => listedStems.has(word)),
  ];
  const wordsByArabic = new Map(candidates.map((word) => [convertWordToArabic(word), word]));
  // ъ and ь alone have no Arabic spelling.
  wordsByArabic.delete('');
  return [...wordsByArabic.values()].sort().sort((left, right) => left.length - right.length);
}

/** The lower-case form of each word that is capitalized inside a sentence and never lower-case. */
function findNames(text: string): Set<string> {
  const words = new Set(text.match(WORD));
  const capitalizedWords = (text.match(WORD_INSIDE_SENTENCE) ?? []).filter((word) =>
    /^\p{Lu}\p{Ll}{3}/u.test(word),
  );
  return new Set(
    capitalizedWords.map((word) => word.toLowerCase()).filter((word) => !words.has(word)),
  );
}

function survivesRoundTrip(word: string, index: StemIndex): boolean {
  return convertWordToCyrillic(convertWordToArabic(word), index).toLowerCase() === word;
}

/** `word` without the suffixes that the rules spell correctly. */
function truncateToStem(word: string): string {
  for (let length = MIN_TRUNCATED_STEM_LENGTH; length < word.length; length++) {
    const stem = word.slice(0, length);
    const hasOnlySuffixes = isSuffixChain(convertCyrillicToSkeleton(word.slice(length)));
    if (hasOnlySuffixes && survivesRoundTrip(word, createStemIndex([stem]))) return stem;
  }
  return word;
}

/**
 * Returns the stems that `listedStems` lacks for every word of `text` to convert to Arabic script
 * and back unchanged. Later stems take priority, so the order of the result matters.
 */
export function deriveStems(text: string, listedStems: string[]): string[] {
  const index = createStemIndex(listedStems);
  const words = listWords(text, new Set(listedStems));
  const names = findNames(text);
  const derivedStems: string[] = [];
  // Truncated stems cover unseen inflections but can capture another word. A whole word affects
  // only longer words, so the second pass repairs those cases without causing new ones.
  for (const selectStem of [truncateToStem, (word: string): string => word]) {
    for (const word of words) {
      if (survivesRoundTrip(word, index)) continue;
      const stem = names.has(word) ? capitalizeWord(selectStem(word)) : selectStem(word);
      addStem(index, stem);
      derivedStems.push(stem);
    }
  }
  return derivedStems;
}
