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

/** Chinese and English often have no comma between a condition and its consequence. */
const CLAUSE_BOUNDARY = /[,;:](?!\d)|[，；：]|(?=就)|(?<=时|的话)(?=不要|不能|别)| (?=if |when )/;

export function splitClauses({ text, language }: Sentence): Sentence[] {
  return text.split(CLAUSE_BOUNDARY).map((clause) => ({ text: clause, language }));
}
