import type { Transducer } from '../../../src/inference/speech/beamSearch';

export const ONE_FRAME = [0, 1, 0];
export const BLANK = { tokens: [1], durations: ONE_FRAME };

function computeScores(probabilities: number[]) {
  return Float32Array.from(probabilities, (probability) => Math.log(probability + 1e-9));
}

/** `getProbabilities` returns probabilities indexed by token id (0 is the blank) and by duration. */
export function createFakeTransducer(
  frameCount: number,
  getProbabilities: (frameIndex: number, tokenIds: number[]) => typeof BLANK,
): Transducer {
  return {
    frameCount,
    predictNext: async (frameIndex, sequences) =>
      sequences.map((sequence) => {
        const { tokens, durations } = getProbabilities(frameIndex, sequence.listTokenIds());
        return {
          tokenIds: Int32Array.from(tokens.keys()),
          tokenScores: computeScores(tokens),
          durationScores: computeScores(durations),
        };
      }),
  };
}
