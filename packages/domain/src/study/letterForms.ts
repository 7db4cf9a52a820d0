import { HAMZA } from '../script/skeleton';

export const LETTER_FORMS = ['isolated', 'initial', 'medial', 'final'] as const;
export type LetterForm = (typeof LETTER_FORMS)[number];

/** The start index and the exclusive end index of a letter in an Arabic-script word. */
export type LetterRange = [start: number, end: number];

const ZERO_WIDTH_JOINER = '\u200D';
const NON_JOINING_LETTERS = [HAMZA, 'ا', 'ۆ', 'د', 'ە', 'ز', 'و', 'ر', 'ۋ', 'ۇ'];

/** Tells whether the last letter of `text` connects to a letter that follows it. */
export function joinsNextLetter(text: string): boolean {
  return text !== '' && !NON_JOINING_LETTERS.includes(text.slice(-1));
}

/** Returns text that draws `glyph` in `form`. A hamza is written only at the start of a word. */
export function shapeLetter(glyph: string, form: LetterForm): string {
  const followsLetter = form === 'medial' || form === 'final';
  const precedesLetter = form === 'initial' || form === 'medial';
  const start = followsLetter ? ZERO_WIDTH_JOINER + glyph.replace(HAMZA, '') : glyph;
  return precedesLetter && joinsNextLetter(glyph) ? start + ZERO_WIDTH_JOINER : start;
}

/** Splits `word` around `range`, with joiners that keep each part's shape in a separate span. */
export function splitAtLetter(
  word: string,
  [start, end]: LetterRange,
): [before: string, letter: string, after: string] {
  const getJoiner = (index: number): string =>
    index < word.length && joinsNextLetter(word.slice(0, index)) ? ZERO_WIDTH_JOINER : '';
  return [
    word.slice(0, start) + getJoiner(start),
    getJoiner(start) + word.slice(start, end) + getJoiner(end),
    getJoiner(end) + word.slice(end),
  ];
}
