import { expect, it } from 'vitest';

import { searchTokens } from '../../../src/inference/speech/beamSearch';

const ONE_FRAME = [0, 1, 0];
const BLANK = { tokens: [1], durations: ONE_FRAME };

/** `getProbabilities` returns probabilities indexed by token id (0 is the blank) and by duration. */
function runSearch(
  frameCount: number,
  getProbabilities: (frameIndex: number, tokenIds: number[]) => typeof BLANK,
) {
  const computeScores = (probabilities: number[]) =>
    Float32Array.from(probabilities, (probability) => Math.log(probability + 1e-9));
  return searchTokens({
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
  });
}

it('advances by the predicted duration', async () => {
  expect(await runSearch(6, () => ({ tokens: [0, 1], durations: [0, 0, 1] }))).toEqual([1, 1, 1]);
});

it('emits at most six tokens at one frame', async () => {
  expect(await runSearch(2, () => ({ tokens: [0, 1], durations: [1, 0, 0] }))).toHaveLength(12);
});

it('penalises a blank only before the first token', async () => {
  expect(await runSearch(2, () => ({ tokens: [0.7, 0.3], durations: ONE_FRAME }))).toEqual([1]);
});

it('adds the probabilities of two alignments of one sequence', async () => {
  const tokenIds = await runSearch(2, (frameIndex, [firstTokenId]) => {
    if (frameIndex === 0) return { tokens: [0, 0.55, 0.45], durations: [0, 0.5, 0.5] };
    return firstTokenId === 2 ? BLANK : { tokens: [0, 1], durations: ONE_FRAME };
  });
  expect(tokenIds).toEqual([2]);
});

it('recovers from a first token that leads to improbable continuations', async () => {
  const tokenIds = await runSearch(2, (frameIndex, [firstTokenId]) =>
    frameIndex === 1 && firstTokenId === 2
      ? BLANK
      : { tokens: [0, 0.6, 0.4], durations: ONE_FRAME },
  );
  expect(tokenIds).toEqual([2]);
});
