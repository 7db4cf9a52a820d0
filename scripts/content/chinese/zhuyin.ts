import { spellStandalone } from '@tildes/domain/pinyin/syllables';
import { applyTone, type Tone } from '@tildes/domain/pinyin/tones';

const SYMBOLS = 'ㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄓㄔㄕㄖㄗㄘㄙㄧㄨㄩㄚㄛㄜㄝㄞㄟㄠㄡㄢㄣㄤㄥㄦ';
const LETTERS =
  'b p m f d t n l g k h j q x zh ch sh r z c s i u ü a o e e ai ei ao ou an en ang eng er'.split(
    ' ',
  );

/** Pinyin contracts these sequences. The rules apply in order. */
const SPELLING_RULES: [RegExp, string][] = [
  [/üeng/, 'iong'],
  [/([iü])en/, '$1n'],
  [/(.)ueng/, '$1ong'],
  [/ue([in])$/, 'u$1'],
  [/iou/, 'iu'],
];

const TONES_BY_SUFFIX: Record<string, Tone> = { '': 1, 2: 2, 3: 3, 4: 4, 1: 5 };

/** Converts a gcin-voice directory name. No digit is the first tone, and 1 the neutral tone. */
export function convertZhuyinToPinyin(name: string): string {
  const symbols = name.replace(/\d$/, '');
  const letters = [...symbols].map((symbol) => LETTERS[SYMBOLS.indexOf(symbol)]).join('');
  const syllable = SPELLING_RULES.reduce((text, rule) => text.replace(...rule), letters);
  return applyTone(spellStandalone(syllable), TONES_BY_SUFFIX[name.slice(symbols.length)]);
}
