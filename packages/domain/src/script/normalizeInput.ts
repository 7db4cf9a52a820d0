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
  '\u0654': HAMZA, // combining hamza
  '\u0623': `${HAMZA}\u0627`, // alef with hamza above
  '\u0625': `${HAMZA}\u0627`, // alef with hamza below
  '\u0624': `${HAMZA}\u0648`, // waw with hamza above
  '\u0626': `${HAMZA}${DOTLESS_YEH}`, // yeh with hamza above
  '\u06C8': `${HAMZA}\u06C7`, // Uyghur ü
  '\u06D0': '\u06D5', // Uyghur é for е
  '\u062E': '\u062D', // khah for х
  '\u0698': '\u062C', // jeh for ж
  '\u0622': '\u0627', // alef with madda
  '\u0629': '\u06D5', // teh marbuta for е
  '\u0763': '\u06AD', // keheh with three dots for ң
  '\u0647': '\u06D5', // heh for е
  '\u06A9': '\u0643', // keheh for к
  '\u063A': '\u0639', // ghain for ғ
};

const PRESENTATION_FORMS = /[\uFB50-\uFDFF\uFE70-\uFEFC]+/g;
const ARABIC_LETTER = '[\\u0621-\\u063A\\u0641-\\u064A\\u0671-\\u06D5]';
const INVISIBLE_MARKS =
  '[\\u00AD\\u061C\\u064B-\\u0652\\u200B-\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069\\uFEFF]';

// Marks away from Arabic letters stay, because U+200D also joins emoji.
const MARKED_WORD = new RegExp(`(?:${ARABIC_LETTER}|${INVISIBLE_MARKS}|[\\u0640\\u0654])+`, 'g');
const HAS_ARABIC_LETTER = new RegExp(ARABIC_LETTER);
const MARKS_AND_PADDING = new RegExp(
  `${INVISIBLE_MARKS}|(?<=${ARABIC_LETTER})\\u0640+(?=${ARABIC_LETTER})`,
  'g',
);

/** Farsi yeh stands for both ы and й: it is й beside a vowel, since vowels are never adjacent. */
const CONSONANTAL_FARSI_YEH =
  /(?<=[\u0627\u0648\u06C7\u06D5])\u06CC|\u06CC(?=[\u0627\u0648\u06C7\u06D5\u06CB\u0649\u06CC])/g;

/** Uyghur spelling puts U+0626 before every initial vowel, front or back, and has U+06C6 for ө. */
const UYGHUR_INITIAL_OE = /^\u0626\u06C6/;
const UYGHUR_VOWEL_CARRIER = /^\u0626(?=[\u0627\u0647-\u064A\u06C7\u06C8\u06CC\u06D0\u06D5])/;

/** Heh stands for both е and һ: it is һ beside а, since vowels are never adjacent in native words. */
const CONSONANTAL_HEH = /(?<=^|[\u0627\u064A\u06CB])\u0647(?=\u0627)/g;

/** A hamza that a space separates from its word, or a modifier letter typed in its place. */
const DETACHED_HAMZA = new RegExp(
  `(?<!${ARABIC_LETTER})(?:[\u0621\u0674] |[\u02BB\u02BC\u02BE\u02BF])(?=${ARABIC_LETTER})`,
  'g',
);

const ARABIC_NUMBER_SIGNS: Record<string, string> = { '\u066A': '%', '\u066B': '.' };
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
    .replace(DETACHED_HAMZA, HAMZA)
    .replace(MARKED_WORD, normalizeArabicWord)
    .replace(/\u0640+/g, '-')
    .replace(/[\u066A\u066B]/g, (sign) => ARABIC_NUMBER_SIGNS[sign])
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

function normalizeArabicWord(word: string): string {
  if (!HAS_ARABIC_LETTER.test(word)) return word;
  const variantLetters = word
    .replace(MARKS_AND_PADDING, '')
    .replace(UYGHUR_INITIAL_OE, `${HAMZA}\u0648`)
    .replace(UYGHUR_VOWEL_CARRIER, '')
    .replace(CONSONANTAL_HEH, '\u06BE');
  const letters = mapLetters(variantLetters, ARABIC_VARIANTS)
    .replace(CONSONANTAL_FARSI_YEH, DOTTED_YEH)
    .replaceAll('\u06CC', DOTLESS_YEH);
  return letters.includes(HAMZA) ? HAMZA + letters.replaceAll(HAMZA, '') : letters;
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
