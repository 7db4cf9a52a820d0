import type { TokenSequence } from './sentenceSearch';

export interface StemConstraint {
  lowerCaseText: string;
  ids: number[];
  /** The ids of the stem with its first letter in upper case, as at the start of a sentence. */
  capitalizedIds: number[];
}

export function createStemConstraint(
  stem: string,
  encodeStem: (text: string) => number[],
): StemConstraint {
  return {
    lowerCaseText: stem.toLowerCase(),
    ids: encodeStem(stem),
    capitalizedIds: encodeStem(stem.replace(/^./u, (letter) => letter.toUpperCase())),
  };
}

/** Returns the length of the longest proper prefix of `stemIds` with which `ids` ends. */
function countMatchedIds(ids: number[], stemIds: number[]): number {
  for (let count = Math.min(ids.length, stemIds.length - 1); count > 0; count--) {
    if (ids.slice(-count).every((id, index) => id === stemIds[index])) return count;
  }
  return 0;
}

/** Returns the share, below 1, of a missing stem that `sequence` has begun to generate. */
export function computePartialProgress(sequence: TokenSequence, stem: StemConstraint): number {
  if (sequence.isFinished) return 0;
  return Math.max(
    countMatchedIds(sequence.ids, stem.ids) / stem.ids.length,
    countMatchedIds(sequence.ids, stem.capitalizedIds) / stem.capitalizedIds.length,
  );
}

/** Returns the ids that would begin or continue a missing stem. */
export function proposeStemIds({ ids }: TokenSequence, stem: StemConstraint): number[] {
  const startableIds = ids.length === 0 ? stem.capitalizedIds : stem.ids;
  return [stem.ids, stem.capitalizedIds].flatMap((stemIds) => {
    const matchedCount = countMatchedIds(ids, stemIds);
    return matchedCount > 0 || stemIds === startableIds ? [stemIds[matchedCount]] : [];
  });
}
