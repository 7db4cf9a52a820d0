import { HAMZA, mapLetters } from './skeleton';

const DOTLESS_YEH = '\u0649';
const DOTTED_YEH = '\u064A';

/** Code points that other keyboards and legacy fonts use for Kazakh letters. */
const ARABIC_VARIANTS: Record<string, string> = {
  '\u0674': HAMZA, // high hamza
  '\u0675': `${HAMZA}\u0627`, // high hamza alef
  '\u0676': `${HAMZA}\u0648`, // high hamza waw
  '\u0677': `${HAMZA}\u06C7`, // u with hamza above
  '\u0678': `${HAMZA}${DOTLESS_YEH}`, // high hamza yeh
  '\u0647': '\u06D5', // heh for е
  '\u06A9': '\u0643', // keheh for к
  '\u063A': '\u0639', // ghain for ғ
};

const PRESENTATION_FORMS = /[\uFB50-\uFDFF\uFE70-\uFEFC]+/g;
const ARABIC_LETTER = '[\\u0621-\\u063A\\u0641-\\u064A\\u0671-\\u06D5]';
const INVISIBLE_MARKS =
  '[\\u00AD\\u061C\\u064B-\\u0652\\u200B-\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069\\uFEFF]';

// Marks away from Arabic letters stay, because U+200D also joins emoji.
const MARKED_WORD = new RegExp(`(?:${ARABIC_LETTER}|${INVISIBLE_MARKS}|\\u0640)+`, 'g');
const HAS_ARABIC_LETTER = new RegExp(ARABIC_LETTER);
const MARKS_AND_PADDING = new RegExp(
  `${INVISIBLE_MARKS}|(?<=${ARABIC_LETTER})\\u0640+(?=${ARABIC_LETTER})`,
  'g',
);

/** Farsi yeh stands for both ы and й: it is й beside a vowel, since vowels are never adjacent. */
const CONSONANTAL_FARSI_YEH =
  /(?<=[\u0627\u0648\u06C7\u06D5])\u06CC|\u06CC(?=[\u0627\u0648\u06C7\u06D5\u06CB\u0649\u06CC])/g;

const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

const CYRILLIC_BY_LOOKALIKE: Record<string, string> = {
  a: 'а',
  c: 'с',
  e: 'е',
  h: 'һ',
  i: 'і',
  o: 'о',
  p: 'р',
  x: 'х',
  y: 'у',
  ə: 'ә',
  ɵ: 'ө',
  A: 'А',
  B: 'В',
  C: 'С',
  E: 'Е',
  H: 'Н',
  I: 'І',
  K: 'К',
  M: 'М',
  O: 'О',
  P: 'Р',
  T: 'Т',
  X: 'Х',
  Ə: 'Ә',
};

const LATIN_OR_CYRILLIC_WORD = /[A-Za-zəƏɵ\u0400-\u04FF\u0301\u0306\u0308]+/g;
const CYRILLIC_LETTER = /[\u0400-\u04FF]/;
const MARK_IN_CYRILLIC_WORD = new RegExp(
  `(?<=[\\u0400-\\u04FF])${INVISIBLE_MARKS}+(?=[\\u0400-\\u04FF])`,
  'g',
);

/** Rewrites the Arabic-script parts of `text` with the code points that the converter emits. */
export function normalizeArabic(text: string): string {
  // NFKC would turn U+0678 into a dotted yeh, so only presentation forms go through it.
  return text
    .replace(PRESENTATION_FORMS, (forms) => forms.normalize('NFKC'))
    .replace(MARKED_WORD, normalizeArabicWord)
    .replace(/\u0640+/g, '-')
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

function normalizeArabicWord(word: string): string {
  if (!HAS_ARABIC_LETTER.test(word)) return word;
  return mapLetters(word.replace(MARKS_AND_PADDING, ''), ARABIC_VARIANTS)
    .replace(CONSONANTAL_FARSI_YEH, DOTTED_YEH)
    .replaceAll('\u06CC', DOTLESS_YEH);
}

/** Folds Latin look-alike letters and combining marks inside the Cyrillic words of `text`. */
export function normalizeCyrillic(text: string): string {
  return text.replace(MARK_IN_CYRILLIC_WORD, '').replace(LATIN_OR_CYRILLIC_WORD, (word) => {
    if (!/[^\u0400-\u04FF]/.test(word) || !CYRILLIC_LETTER.test(word)) return word;
    const folded = mapLetters(word.replaceAll('\u0301', ''), CYRILLIC_BY_LOOKALIKE).normalize(
      'NFC',
    );
    // A Latin name or abbreviation can carry a Kazakh suffix: WeChatпен, CTға.
    const hasLatinStem = /[A-Za-z]/.test(folded) || /[A-Za-z][A-Z]/.test(word);
    return hasLatinStem ? word : folded;
  });
}
