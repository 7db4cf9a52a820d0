import { compileWords, type ByLanguage, joinWords, type Words } from '../wordPattern';

export interface Unit {
  /** Quantities of one dimension are compared after multiplication by `factor`. */
  dimension: string;
  factor: number;
  /** Matches the unit anywhere in a sentence. Absent when a translation may leave it implicit. */
  mentionPatterns?: ByLanguage<RegExp>;
}

export interface SuffixUnit extends Unit {
  /** Sticky; matches the unit directly after a number. */
  suffixPatterns: ByLanguage<RegExp>;
}

/** `impliedBy` lists further words that carry the unit; `null` lets a translation omit it. */
export function defineUnit(
  dimension: string,
  factor: number,
  words: Words,
  impliedBy: Words | null = words,
): SuffixUnit {
  return {
    dimension,
    factor,
    suffixPatterns: compileWords(words, 'y'),
    mentionPatterns: impliedBy ? compileWords(joinWords(words, impliedBy)) : undefined,
  };
}

/** Adds an international symbol, which any of the languages may use. */
export function addSymbol(symbol: string, words: Words): Words {
  return joinWords(words, [symbol, symbol, symbol, symbol]);
}
