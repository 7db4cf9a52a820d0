import type { SpokenLanguage } from '@tildes/domain/languages';

export type ByLanguage<Value> = Record<SpokenLanguage, Value>;

const WORD_LETTER = '[a-zμ\\u0400-\\u04FF]';

export const SCRIPT_PATTERNS: ByLanguage<RegExp> = {
  kk: /\p{Script=Cyrillic}/u,
  zh: /\p{Script=Han}/u,
  en: /\p{Script=Latin}/u,
  ru: /\p{Script=Cyrillic}/u,
};

/** Russian writes ё and е interchangeably. */
export function foldCase(text: string): string {
  return text.toLowerCase().replaceAll('ё', 'е');
}

/**
 * Compiles a pattern for case-folded text. A match cannot start or end inside a Latin or Cyrillic
 * word, and `~` stands for the rest of a word, so `юан~` matches юань and юаньға.
 */
export function compileWordPattern(source: string, flags = ''): RegExp {
  const boundary = `(?:(?<!${WORD_LETTER})|(?!${WORD_LETTER}))`;
  const alternatives = source.replaceAll('~', `${WORD_LETTER}*`);
  return new RegExp(`${boundary}(?:${alternatives})${boundary}`, `u${flags}`);
}

export function compileWordPatterns(sources: ByLanguage<string>, flags = ''): ByLanguage<RegExp> {
  return mapLanguages((language) => compileWordPattern(sources[language], flags));
}

export function mapLanguages<Value>(
  getValue: (language: SpokenLanguage) => Value,
): ByLanguage<Value> {
  return { kk: getValue('kk'), zh: getValue('zh'), en: getValue('en'), ru: getValue('ru') };
}
