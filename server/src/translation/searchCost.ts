import type { SpokenLanguage } from '@tildes/domain/languages';
import type { ByLanguage } from './wordPattern';

const BYTES_PER_TOKEN: ByLanguage<number> = { kk: 8, zh: 4.5, en: 4.5, ru: 8 };
/** The start and end ids. */
const TOKENS_PER_SENTENCE = 2;

export function estimateTokenCount(text: string, language: SpokenLanguage): number {
  return Buffer.byteLength(text) / BYTES_PER_TOKEN[language] + TOKENS_PER_SENTENCE;
}

/** The unit of cost is one token of greedy search. Each further beam adds about 40%. */
export function estimateSearchCost(tokenCount: number, beamWidth: number): number {
  return tokenCount * (0.6 + 0.4 * beamWidth);
}
