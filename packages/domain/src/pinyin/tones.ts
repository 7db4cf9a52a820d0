/** 5 is the neutral tone. */
export type Tone = 1 | 2 | 3 | 4 | 5;

/** The combining macron, acute, caron and grave, which mark tones 1 to 4. */
const TONE_MARKS = ['\u0304', '\u0301', '\u030C', '\u0300'];

export function getTone(syllable: string): Tone {
  const decomposedSyllable = syllable.normalize('NFD');
  const markIndex = TONE_MARKS.findIndex((mark) => decomposedSyllable.includes(mark));
  return markIndex === -1 ? 5 : ((markIndex + 1) as Tone);
}

const TONE_MARK = new RegExp(TONE_MARKS.join('|'), 'g');

/** The mark goes on a, o or e, whichever is first; otherwise on the last vowel, as in iu and ui. */
const MARKED_VOWEL = /[aoe]|[iuü](?![aoeiu])/;

export function removeToneMarks(pinyin: string): string {
  return pinyin.normalize('NFD').replace(TONE_MARK, '').normalize('NFC');
}

/** Returns `syllable`, or a final, with `tone` in place of its current tone. */
export function applyTone(syllable: string, tone: Tone): string {
  return removeToneMarks(syllable)
    .replace(MARKED_VOWEL, `$&${TONE_MARKS[tone - 1] ?? ''}`)
    .normalize('NFC');
}
