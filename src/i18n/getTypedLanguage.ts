import type { Language } from '@tildes/domain/languages';

const ARABIC_LETTER = /[\u0621-\u06D5]/;

/** The language whose font and direction suit `text`, which a user may type in any script. */
export function getTypedLanguage(text: string): Language {
  return ARABIC_LETTER.test(text) ? 'kk-Arab' : 'en';
}
