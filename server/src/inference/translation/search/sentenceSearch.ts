import { END_ID } from '../modelDimensions';

export interface TokenSequence {
  /** Generated ids, without the start and end ids. */
  ids: number[];
  logProbability: number;
  isFinished: boolean;
  /** Index, among the previous step's active sequences, of the one that this extends. */
  parentIndex: number;
}

/** The search state of one sentence. The decoder advances all searches of a batch together. */
export interface SentenceSearch {
  /** The sequences to extend at the next step; empty once the search is complete. */
  getActiveSequences(): TokenSequence[];
  /** `distributions[i]` holds the next-token log-probabilities of active sequence `i`. */
  advanceStep(distributions: Float32Array[]): void;
  /** At least one sequence, best first. */
  getRankedSequences(): TokenSequence[];
}

export const EMPTY_SEQUENCE: TokenSequence = {
  ids: [],
  logProbability: 0,
  isFinished: false,
  parentIndex: 0,
};

export function extendSequence(
  sequence: TokenSequence,
  parentIndex: number,
  id: number,
  distribution: Float32Array,
): TokenSequence {
  const isFinished = id === END_ID;
  return {
    ids: isFinished ? sequence.ids : [...sequence.ids, id],
    logProbability: sequence.logProbability + distribution[id],
    isFinished,
    parentIndex,
  };
}

/** Returns the `count` most probable ids in descending order, in one pass over `distribution`. */
export function selectTopIds(distribution: Float32Array, count: number): number[] {
  const topIds: number[] = [];
  let threshold = -Infinity;
  for (let id = 0; id < distribution.length; id++) {
    if (distribution[id] <= threshold) continue;
    let rank = Math.min(topIds.length, count - 1);
    for (; rank > 0 && distribution[topIds[rank - 1]] < distribution[id]; rank--) {
      topIds[rank] = topIds[rank - 1];
    }
    topIds[rank] = id;
    if (topIds.length === count) threshold = distribution[topIds[count - 1]];
  }
  return topIds;
}
