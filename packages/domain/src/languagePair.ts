import type { Language } from './languages';

export interface LanguagePair {
  source: Language;
  target: Language;
}

export function swapLanguages({ source, target }: LanguagePair): LanguagePair {
  return { source: target, target: source };
}

/** Sets one side of `pair`. Choosing the other side's language swaps the two. */
export function setPairLanguage(
  pair: LanguagePair,
  side: keyof LanguagePair,
  language: Language,
): LanguagePair {
  const changedPair = { ...pair, [side]: language };
  return changedPair.source === changedPair.target ? swapLanguages(pair) : changedPair;
}
