import { LETTER_FORMS, shapeLetter, splitAtLetter } from './letterForms';

const JOINER = '\u200D';

const listShapes = (glyph: string) => LETTER_FORMS.map((form) => shapeLetter(glyph, form));

test('a joining letter has four shapes', () => {
  const letter = 'ب';
  expect(listShapes(letter)).toEqual([
    letter,
    letter + JOINER,
    JOINER + letter + JOINER,
    JOINER + letter,
  ]);
});

test('a letter that does not join the next has two shapes', () => {
  const letter = 'د';
  expect(listShapes(letter)).toEqual([letter, letter, JOINER + letter, JOINER + letter]);
});

test('a front vowel loses its hamza inside a word', () => {
  expect(shapeLetter('ءا', 'medial')).toBe(shapeLetter('ا', 'medial'));
});

test('a split word gets joiners only where its letters connect', () => {
  const parts = splitAtLetter('بالىق', [1, 2]);
  expect(parts.map((part) => [part.startsWith(JOINER), part.endsWith(JOINER)])).toEqual([
    [false, true],
    [true, false],
    [false, false],
  ]);
});
