import type { Glyph } from './ocrPage';

/** Characters of one group parse alike inside a number. The first stands for its group. */
const EQUIVALENT_CHARACTERS = ['.,，。·、:：', '-~～—一－', '0Oo', '1lIL', '<＜≤', '>＞≥'];
const NUMERIC_CHARACTER = /[\d.<>+]/;
/** Two readings that agree on a digit with a lower mean confidence do not confirm it. */
const MIN_DIGIT_CONFIDENCE = 0.72;

/** Returns `reading` with `isDisputed` set wherever `secondReading` has different digits or signs. */
export function markDisputedGlyphs(reading: Glyph[], secondReading: Glyph[]): Glyph[] {
  const result = reading.map((glyph) => ({ ...glyph }));
  const [first, second] = [result, secondReading].map((glyphs) =>
    glyphs.filter(({ character }) => character !== ' '),
  );
  const [firstText, secondText] = [first, second].map((glyphs) => glyphs.map(foldGlyph).join(''));
  let [firstStart, secondStart] = [0, 0];
  for (const [firstEnd, secondEnd] of alignTexts(firstText, secondText)) {
    if (
      NUMERIC_CHARACTER.test(
        firstText.slice(firstStart, firstEnd) + secondText.slice(secondStart, secondEnd),
      )
    ) {
      // A character that only the second reading has disputes the glyphs on both sides of it.
      const margin = firstStart === firstEnd ? 1 : 0;
      for (const glyph of first.slice(Math.max(0, firstStart - margin), firstEnd + margin))
        glyph.isDisputed = true;
    }
    if (firstText.startsWith('1U', firstEnd) && second[secondEnd].character === 'I') {
      first[firstEnd].character = 'I';
    } else if (/\d/.test(firstText.charAt(firstEnd))) {
      const confidence = (first[firstEnd].confidence + second[secondEnd].confidence) / 2;
      first[firstEnd].isDisputed ||= confidence < MIN_DIGIT_CONFIDENCE;
    }
    [firstStart, secondStart] = [firstEnd + 1, secondEnd + 1];
  }
  return result;
}

function foldGlyph({ character }: Glyph): string {
  return EQUIVALENT_CHARACTERS.find((group) => group.includes(character))?.[0] ?? character;
}

/** Returns the index pairs of a longest common subsequence, followed by the two lengths. */
function alignTexts(first: string, second: string): [number, number][] {
  const lengths = Array.from(
    { length: first.length + 1 },
    () => new Uint16Array(second.length + 1),
  );
  for (let row = first.length - 1; row >= 0; row--) {
    for (let column = second.length - 1; column >= 0; column--) {
      lengths[row][column] =
        first[row] === second[column]
          ? lengths[row + 1][column + 1] + 1
          : Math.max(lengths[row + 1][column], lengths[row][column + 1]);
    }
  }
  const pairs: [number, number][] = [];
  for (let row = 0, column = 0; row < first.length && column < second.length;) {
    if (first[row] === second[column]) pairs.push([row++, column++]);
    else if (lengths[row + 1][column] >= lengths[row][column + 1]) row++;
    else column++;
  }
  return [...pairs, [first.length, second.length]];
}
