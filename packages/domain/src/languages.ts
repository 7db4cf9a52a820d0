/** Written languages: Kazakh counts once for each script. */
export const LANGUAGES = ['kk-Arab', 'kk-Cyrl', 'zh', 'en', 'ru'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Languages of voices and models, for which the script makes no difference. */
export const SPOKEN_LANGUAGES = ['kk', 'zh', 'en', 'ru'] as const;
export type SpokenLanguage = (typeof SPOKEN_LANGUAGES)[number];

export const KAZAKH_LANGUAGES = ['kk-Arab', 'kk-Cyrl'] as const;
export type KazakhLanguage = (typeof KAZAKH_LANGUAGES)[number];

export function isKazakh(language: Language): language is KazakhLanguage {
  return language === 'kk-Arab' || language === 'kk-Cyrl';
}

export function getSpokenLanguage(language: Language): SpokenLanguage {
  return isKazakh(language) ? 'kk' : language;
}
