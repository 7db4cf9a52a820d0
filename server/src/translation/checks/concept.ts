import { compileWords, type Words } from '../wordPattern';
import { countPossibleNegations } from './negationCheck';
import { matchesPattern, type Sentence } from './sentence';

export interface Concept {
  /** Wording that surely expresses the concept. */
  isStated(sentence: Sentence): boolean;
  /** Wording that may express it. */
  isPossible(sentence: Sentence): boolean;
}

/** `negatedWords` express the concept together with a negation: "not more" is "at most". */
export function defineConcept(
  statedWords: Words,
  possibleWords: Words,
  negatedWords?: Words,
): Concept {
  const stated = compileWords(statedWords);
  const possible = compileWords(possibleWords);
  const negated = negatedWords && compileWords(negatedWords);
  return {
    isStated: (sentence) => matchesPattern(sentence, stated),
    isPossible: (sentence) =>
      matchesPattern(sentence, stated) ||
      matchesPattern(sentence, possible) ||
      (!!negated && matchesPattern(sentence, negated) && countPossibleNegations(sentence) > 0),
  };
}
