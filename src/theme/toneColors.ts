import { getTone, type Tone } from '@tildes/domain/pinyin/tones';

import type { ColorName } from './tokens';

export const TONE_COLORS: Record<Tone, ColorName> = {
  1: 'tone1',
  2: 'tone2',
  3: 'tone3',
  4: 'tone4',
  5: 'toneNeutral',
};

export function getSyllableColor(syllable: string): ColorName {
  return TONE_COLORS[getTone(syllable)];
}
