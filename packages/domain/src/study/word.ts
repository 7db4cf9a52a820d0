export const WORD_CATEGORIES = [
  'greetings',
  'hospital',
  'health',
  'body',
  'family',
  'people',
  'numbers',
  'time',
  'food',
  'kitchen',
  'home',
  'clothes',
  'colors',
  'shopping',
  'city',
  'transport',
  'travel',
  'business',
  'work',
  'school',
  'animals',
  'plants',
  'nature',
  'farming',
  'science',
  'technology',
  'sports',
  'arts',
  'culture',
  'society',
  'feelings',
  'concepts',
  'verbs',
  'adjectives',
  'grammar',
] as const;

export type WordCategory = (typeof WORD_CATEGORIES)[number];

/** A word or a sentence in the languages that lessons show. */
export interface LessonText {
  kkCyrl: string;
  kkArab: string;
  zh: string;
  /** Space-separated, one syllable for each Han character of `zh`. */
  pinyin: string;
  en: string;
}

export interface Word extends LessonText {
  id: string;
  category: WordCategory;
  /** The Cyrillic text that is read aloud, which is also the key of its clip. */
  audio: string;
  /** From 1, the most common, to 5. */
  level: number;
}
