import type { SpokenLanguage } from '@tildes/domain/languages';
import { foldCase, type ByLanguage } from '../wordPattern';

/** A source sentence or a translation, case-folded for the checks. */
export interface Sentence {
  text: string;
  language: SpokenLanguage;
}

export function createSentence(text: string, language: SpokenLanguage): Sentence {
  return { text: foldCase(text), language };
}

export function matchesPattern(
  { text, language }: Sentence,
  patterns: ByLanguage<RegExp>,
): boolean {
  return text.search(patterns[language]) >= 0;
}

/** Chinese often has no comma between a condition and its consequence, which starts with 就. */
export function splitClauses({ text, language }: Sentence): Sentence[] {
  return text.split(/[,;:](?!\d)|[，；：]|(?=就)/).map((clause) => ({ text: clause, language }));
}
