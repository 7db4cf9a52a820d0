/**
 * A skeleton is a word's Arabic-script spelling without its hamza, with one Cyrillic letter for
 * each Arabic letter: both "сөз" and "соз" have the skeleton "соз". The conversion rules work on
 * skeletons, which keeps right-to-left literals out of their patterns.
 */
const ARABIC_BY_SKELETON_LETTER: Record<string, string> = {
  а: 'ا',
  б: 'ب',
  в: 'ۆ',
  г: 'گ',
  ғ: 'ع',
  д: 'د',
  е: 'ە',
  ж: 'ج',
  з: 'ز',
  й: 'ي',
  к: 'ك',
  қ: 'ق',
  л: 'ل',
  м: 'م',
  н: 'ن',
  ң: 'ڭ',
  о: 'و',
  п: 'پ',
  р: 'ر',
  с: 'س',
  т: 'ت',
  у: 'ۋ',
  ұ: 'ۇ',
  ф: 'ف',
  х: 'ح',
  һ: 'ھ',
  ч: 'چ',
  ш: 'ش',
  ы: 'ى',
};

const SKELETON_BY_ARABIC_LETTER: Record<string, string> = Object.fromEntries(
  Object.entries(ARABIC_BY_SKELETON_LETTER).map(([skeleton, arabic]) => [arabic, skeleton]),
);

const SKELETON_BY_SPELLING: Record<string, string> = {
  ий: 'й',
  ый: 'й',
  ия: 'йа',
  ию: 'йу',
  ье: 'йе',
  ьи: 'йй',
  ъе: 'йе',
  нц: 'нс',
  ә: 'а',
  ө: 'о',
  ү: 'ұ',
  і: 'ы',
  э: 'е',
  и: 'й',
  я: 'йа',
  ю: 'йу',
  ё: 'йо',
  ц: 'тс',
  щ: 'шш',
  ь: '',
  ъ: '',
};

// Two-letter spellings precede single letters in the table, so they match first.
const SPELLING = new RegExp(Object.keys(SKELETON_BY_SPELLING).join('|'), 'g');

export const HAMZA = 'ء';

// No word has 48 letters. The bound keeps conversion linear on text without spaces.
export const ARABIC_WORD = /[\u0621-\u063A\u0641-\u064A\u0671-\u06D3\u06D5]{1,48}/g;

/** `word` is lower-case Cyrillic. */
export function convertCyrillicToSkeleton(word: string): string {
  return word.replace(SPELLING, (spelling) => SKELETON_BY_SPELLING[spelling]);
}

export function convertArabicToSkeleton(word: string): string {
  return mapLetters(word.replaceAll(HAMZA, ''), SKELETON_BY_ARABIC_LETTER);
}

export function convertSkeletonToArabic(skeleton: string): string {
  return mapLetters(skeleton, ARABIC_BY_SKELETON_LETTER);
}

/** Replaces each letter of `text` that is a key of `replacements`. */
export function mapLetters(text: string, replacements: Record<string, string>): string {
  let result = '';
  for (const letter of text) result += replacements[letter] ?? letter;
  return result;
}
