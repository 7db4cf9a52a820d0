import { convertCyrillicToSkeleton, HAMZA } from '@tildes/domain/script/skeleton';
import { convertWordToArabic } from '@tildes/domain/script/wordToArabic';
import {
  joinsNextLetter,
  shapeLetter,
  splitAtLetter,
  type LetterForm,
  type LetterRange,
} from '@tildes/domain/study/letterForms';
import type { LessonText } from '@tildes/domain/study/word';

/** Finds where the Cyrillic `letter` has both the position and the shape of `form` in `kkArab`. */
export function findLetterRange(
  { kkCyrl, kkArab }: Pick<LessonText, 'kkCyrl' | 'kkArab'>,
  letter: string,
  form: LetterForm,
): LetterRange | undefined {
  const glyph = convertWordToArabic(letter);
  const hamzaLength = kkArab.startsWith(HAMZA) ? 1 : 0;
  const ranges = Array.from(kkCyrl.matchAll(new RegExp(letter, 'g')), ({ index }): LetterRange => {
    const end = hamzaLength + convertCyrillicToSkeleton(kkCyrl.slice(0, index + 1)).length;
    return [index === 0 && glyph.startsWith(HAMZA) ? 0 : end - 1, end];
  });
  return ranges.find(([start, end]) => {
    const position = start === 0 ? 'initial' : end === kkArab.length ? 'final' : 'medial';
    const [, shape] = splitAtLetter(kkArab, [start, end]);
    // A joining vowel stands alone only at the end of a word, where it has no hamza.
    if (form === 'isolated')
      return shape === (joinsNextLetter(glyph) ? glyph.replace(HAMZA, '') : glyph);
    return form === position && shape === shapeLetter(glyph, form);
  });
}
