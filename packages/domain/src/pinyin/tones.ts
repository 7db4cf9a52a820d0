/** 5 is the neutral tone. */
export type Tone = 1 | 2 | 3 | 4 | 5;

/** The combining macron, acute, caron and grave, which mark tones 1 to 4. */
export const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300'];

export function getTone(syllable: string): Tone {
  const decomposedSyllable = syllable.normalize('NFD');
  const markIndex = TONE_MARKS.findIndex((mark) => decomposedSyllable.includes(mark));
  return markIndex === -1 ? 5 : ((markIndex + 1) as Tone);
}
