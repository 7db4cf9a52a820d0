import type { Language } from '@tildes/domain/languages';

export type SituationId =
  | 'registration'
  | 'symptoms'
  | 'doctor'
  | 'tests'
  | 'pharmacy'
  | 'payment'
  | 'emergency'
  | 'greetings'
  | 'shopping'
  | 'travel';

export interface Phrase {
  id: string;
  kkCyrl: string;
  kkArab: string;
  zh: string;
  pinyin: string;
  en: string;
  ru: string;
}

export interface Situation {
  id: SituationId;
  sentences: Phrase[];
}

const PHRASE_FIELDS: Record<Language, keyof Phrase> = {
  'kk-Arab': 'kkArab',
  'kk-Cyrl': 'kkCyrl',
  zh: 'zh',
  en: 'en',
  ru: 'ru',
};

// Content is required inside its loader, so that start-up does not evaluate it.
export function loadPhrasebook(): Situation[] {
  return require('./generated/phrasebook.json');
}

export function getPhraseText(phrase: Phrase, language: Language): string {
  return phrase[PHRASE_FIELDS[language]];
}
