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

const CONFUSABLE_PAIRS = new Set(
  CONFUSABLE_GROUPS.map((group) => group.split(' ')).flatMap((group) =>
    group.flatMap((first) => group.map((second) => `${first} ${second}`)),
  ),
);

const UNRELATED_DISTANCE = 3;

export function parseSound(syllable: string): SyllableSound {
  const { initial, medial, final } = splitSyllable(syllable);
  return { initial, rime: medial + final, tone: getTone(syllable) };
}

function measurePartDistance(first: string, second: string): number {
  if (first === second) return 0;
  return CONFUSABLE_PAIRS.has(`${first} ${second}`) ? 1 : UNRELATED_DISTANCE;
}

/** 0 for the same sound. Another tone or a confusable part adds 1, and an unrelated part more. */
export function measureSoundDistance(first: SyllableSound, second: SyllableSound): number {
  return (
    measurePartDistance(first.initial, second.initial) +
    measurePartDistance(first.rime, second.rime) +
    Number(first.tone !== second.tone)
  );
}
