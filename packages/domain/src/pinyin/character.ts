import type { LessonText } from '../study/word';

export const CHARACTER_STRUCTURES = [
  'single',
  'leftRight',
  'leftMiddleRight',
  'topBottom',
  'topMiddleBottom',
  'halfEnclosed',
  'enclosed',
  'triangle',
] as const;

export type CharacterStructure = (typeof CHARACTER_STRUCTURES)[number];

export type KazakhSpellings = Pick<LessonText, 'kkCyrl' | 'kkArab'>;

/** Chinese text with its Kazakh meaning. */
export type ChineseText = Omit<LessonText, 'en'>;

export interface CharacterAttributes {
  char: string;
  pinyin: string;
  radical: string;
  /** The stroke count. */
  strokes: number;
  wubi: string;
  structure: CharacterStructure;
  /** Space-separated forms, the most common first. */
  traditional: string;
  en: string;
  kk: KazakhSpellings;
}
