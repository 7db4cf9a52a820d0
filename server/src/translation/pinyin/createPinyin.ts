import { removeToneMarks } from '@tildes/domain/pinyin/tones';
import { pinyin } from 'pinyin-pro';
import { findNeutralToneOffsets } from './neutralTones';
import { findPolyphoneReading } from './polyphones';

const HAN_CHARACTER = /\p{Script=Han}/u;

/** Stands in for a character with no known reading, which keeps the syllables aligned. */
const UNKNOWN_SYLLABLE = '?';

/** Returns one syllable with its tone mark for each Han character of `text`, space-separated. */
export function createPinyin(text: string): string {
  const neutralToneOffsets = findNeutralToneOffsets(text);
  const syllables: string[] = [];
  let offset = 0;
  for (const { origin, pinyin: defaultReading } of pinyin(text, { type: 'all' })) {
    if (HAN_CHARACTER.test(origin)) {
      const reading = findPolyphoneReading(text, offset) ?? (defaultReading || UNKNOWN_SYLLABLE);
      syllables.push(neutralToneOffsets.has(offset) ? removeToneMarks(reading) : reading);
    }
    offset += origin.length;
  }
  return syllables.join(' ');
}
