import type { Concept } from './concept';
import { OPPOSITE_PAIRS, REQUIRED_CONCEPTS } from './concepts';
import type { Sentence } from './sentence';

/** Whether `other` drops a side, limit, time or prohibition of `sentence`, or says its opposite. */
export function hasContradiction(sentence: Sentence, other: Sentence): boolean {
  const isMissing = (concept: Concept): boolean =>
    concept.isStated(sentence) && !concept.isPossible(other);
  const isReplaced = (concept: Concept, opposite: Concept): boolean =>
    isMissing(concept) && opposite.isStated(other) && !opposite.isStated(sentence);
  return (
    REQUIRED_CONCEPTS.some(isMissing) ||
    OPPOSITE_PAIRS.some(([first, second]) => isReplaced(first, second) || isReplaced(second, first))
  );
}
