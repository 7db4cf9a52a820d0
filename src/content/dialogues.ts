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

export interface DialogueLine extends LessonText {
  speaker: 'a' | 'b';
}

export interface Dialogue {
  id: SceneId;
  lines: DialogueLine[];
}

export function loadDialogues(): Dialogue[] {
  return require('./generated/dialogues.json');
}
