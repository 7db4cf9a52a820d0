import type { SpokenLanguage } from '@tildes/domain/languages';

export type ByLanguage<Value> = Record<SpokenLanguage, Value>;

/** One word pattern for each language. */
export type Words = [kk: string, zh: string, en: string, ru: string];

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

export function compileWords([kk, zh, en, ru]: Words, flags = ''): ByLanguage<RegExp> {
  return mapLanguages((language) => compileWordPattern({ kk, zh, en, ru }[language], flags));
}

export function joinWords([kk, zh, en, ru]: Words, other: Words): Words {
  return [`${kk}|${other[0]}`, `${zh}|${other[1]}`, `${en}|${other[2]}`, `${ru}|${other[3]}`];
}

export function mapLanguages<Value>(
  getValue: (language: SpokenLanguage) => Value,
): ByLanguage<Value> {
  return { kk: getValue('kk'), zh: getValue('zh'), en: getValue('en'), ru: getValue('ru') };
}
