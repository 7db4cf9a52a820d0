import { splitSyllable } from './syllables';
import { getTone, type Tone } from './tones';

export interface SyllableSound {
  initial: string;
  /** The medial and the final together. */
  rime: string;
  tone: Tone;
}

/** Initials and rimes that learners mistake for one another. */
const CONFUSABLE_GROUPS = [
  'b p',
  'd t',
  'g k',
  'n l',
  'l r',
  'm n',
  'f h',
  'j q x',
  'z c s',
  'zh ch sh',
  'z zh',
  'c ch',
  's sh',
  'an ang',
  'en eng',
  'in ing',
  'ian iang',
  'uan uang',
  'eng ong',
  'un ong',
  'ün üan',
  'ai ei',
  'ao ou',
  'iao iu',
  'ie üe',
  'ou uo',
  'ei ui',
  'u ü',
  'i ü',
  'e uo',
];

const CONFUSABLE_PARTS = new Map<string, string[]>();
for (const group of CONFUSABLE_GROUPS.map((parts) => parts.split(' '))) {
  for (const part of group) {
    CONFUSABLE_PARTS.set(part, [...(CONFUSABLE_PARTS.get(part) ?? []), ...group]);
  }
}

const UNRELATED_DISTANCE = 3;

/** A round parses thousands of syllables, and most of them repeat. */
const soundsBySyllable = new Map<string, SyllableSound>();

export function parseSound(syllable: string): SyllableSound {
  const cachedSound = soundsBySyllable.get(syllable);
  if (cachedSound) return cachedSound;
  const { initial, medial, final } = splitSyllable(syllable);
  const sound = { initial, rime: medial + final, tone: getTone(syllable) };
  soundsBySyllable.set(syllable, sound);
  return sound;
}

function measurePartDistance(first: string, second: string): number {
  if (first === second) return 0;
  return CONFUSABLE_PARTS.get(first)?.includes(second) ? 1 : UNRELATED_DISTANCE;
}

/** 0 for the same sound. Another tone or a confusable part adds 1, and an unrelated part more. */
export function measureSoundDistance(first: SyllableSound, second: SyllableSound): number {
  return (
    measurePartDistance(first.initial, second.initial) +
    measurePartDistance(first.rime, second.rime) +
    Number(first.tone !== second.tone)
  );
}
