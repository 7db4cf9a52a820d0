import type { TokenSequence } from './sentenceSearch';

interface Stem {
  lowerCaseText: string;
  ids: number[];
  /** The ids of the stem with its first letter in upper case, as at the start of a sentence. */
  capitalizedIds: number[];
}

/** Synonyms, any one of which satisfies the constraint. */
export type StemConstraint = Stem[];

export function createStemConstraint(
  stems: string[],
  encodeStem: (text: string) => number[],
): StemConstraint {
  return stems.map((stem) => ({
    lowerCaseText: stem.toLowerCase(),
    ids: encodeStem(stem),
    capitalizedIds: encodeStem(stem.replace(/\S/u, (letter) => letter.toUpperCase())),
  }));
}

export function isSatisfied(constraint: StemConstraint, lowerCaseText: string): boolean {
  return constraint.some((stem) => lowerCaseText.includes(stem.lowerCaseText));
}

/** Returns the length of the longest proper prefix of `stemIds` with which `ids` ends. */
function countMatchedIds(ids: number[], stemIds: number[]): number {
  for (let count = Math.min(ids.length, stemIds.length - 1); count > 0; count--) {
    if (ids.slice(-count).every((id, index) => id === stemIds[index])) return count;
  }
  return 0;
}

/** Returns the share, below 1, of an unsatisfied constraint that `sequence` has generated. */
export function computePartialProgress(
  sequence: TokenSequence,
  constraint: StemConstraint,
): number {
  if (sequence.isFinished) return 0;
  const idLists = constraint.flatMap(({ ids, capitalizedIds }) => [ids, capitalizedIds]);
  return Math.max(
    ...idLists.map((stemIds) => countMatchedIds(sequence.ids, stemIds) / stemIds.length),
  );
}

/** Returns the ids that would continue a stem and, if `canStartStem`, those that would begin one. */
export function proposeStemIds(
  { ids }: TokenSequence,
  constraint: StemConstraint,
  canStartStem: boolean,
): number[] {
  return constraint.flatMap((stem) => {
    const startableIds = canStartStem && (ids.length === 0 ? stem.capitalizedIds : stem.ids);
    return [stem.ids, stem.capitalizedIds].flatMap((stemIds) => {
      const matchedCount = countMatchedIds(ids, stemIds);
      return matchedCount > 0 || stemIds === startableIds ? [stemIds[matchedCount]] : [];
    });
  });
}
