import type { Language } from '@tildes/domain/languages';

/** Each language's name in its own script, which its readers find in any interface language. */
export const LANGUAGE_ENDONYMS: Record<Language, string> = {
  'kk-Arab': 'قازاقشا',
  'kk-Cyrl': 'Қазақша',
  zh: '中文',
  en: 'English',
  ru: 'Русский',
};
