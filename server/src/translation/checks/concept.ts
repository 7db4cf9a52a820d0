import { compileWords, joinWords, type Words } from '../wordPattern';
import { isNegated } from './negationCheck';
import { matchesPattern, splitClauses, type Sentence } from './sentence';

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
  const possible = compileWords(joinWords(statedWords, possibleWords));
  const negated = negatedWords && compileWords(negatedWords);
  return {
    isStated: (sentence) => matchesPattern(sentence, stated),
    isPossible: (sentence) =>
      matchesPattern(sentence, possible) ||
      (!!negated && matchesPattern(sentence, negated) && isNegated(sentence)),
  };
}

/** Returns a concept that is `concept` in an affirmative clause and `opposite` in a negated one. */
export function invertUnderNegation(concept: Concept, opposite: Concept): Concept {
  const selectConcept = (clause: Sentence): Concept => (isNegated(clause) ? opposite : concept);
  return {
    isStated: (sentence) =>
      splitClauses(sentence).some((clause) => selectConcept(clause).isStated(clause)),
    isPossible: (sentence) =>
      splitClauses(sentence).some((clause) => selectConcept(clause).isPossible(clause)),
  };
}
