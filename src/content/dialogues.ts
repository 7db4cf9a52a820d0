import type { KazakhSpellings } from '@tildes/domain/pinyin/character';
import type { LessonText } from '@tildes/domain/study/word';

export type SceneId =
  | 'greeting'
  | 'family'
  | 'shopping'
  | 'restaurant'
  | 'hospital'
  | 'pharmacy'
  | 'transport'
  | 'directions'
  | 'hotel'
  | 'bank'
  | 'business'
  | 'school'
  | 'phone'
  | 'visiting';

export interface DialogueLine extends Pick<LessonText, 'zh' | 'pinyin' | 'en'> {
  kk: KazakhSpellings;
  speaker: 'a' | 'b';
}

export interface Dialogue {
  id: string;
  scene: SceneId;
  lines: DialogueLine[];
}

export function loadDialogues(): Dialogue[] {
  return require('./generated/dialogues.json');
}
