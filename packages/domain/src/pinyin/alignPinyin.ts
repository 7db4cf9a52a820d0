export interface PinyinCell {
  /** One Han character, or a run of other text such as a number. */
  text: string;
  /** Null unless `text` is a Han character. */
  syllable: string | null;
  /** The closing punctuation after `text`, which must not start a line. */
  punctuation: string;
}

const CELL = /(?:(\p{Script=Han})|([^\p{Script=Han}\s]+))([，。！？、；：”’）》…,.!?]*)/gu;

/**
 * Pairs each Han character of `text` with the next syllable of the space-separated `pinyin`.
 * Returns the cells of each line.
 */
export function alignPinyin(text: string, pinyin: string): PinyinCell[][] {
  const syllables = pinyin.split(' ');
  let syllableIndex = 0;
  return text.split('\n').map((line) =>
    Array.from(line.matchAll(CELL), ([, hanCharacter, otherText, punctuation]) => ({
      text: hanCharacter ?? otherText,
      syllable: hanCharacter ? (syllables[syllableIndex++] ?? null) : null,
      punctuation,
    })),
  );
}
