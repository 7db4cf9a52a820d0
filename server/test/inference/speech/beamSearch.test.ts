import { expect, it } from 'vitest';

import { searchTokens } from '../../../src/inference/speech/beamSearch';
import { BLANK, createFakeTransducer, ONE_FRAME } from './createFakeTransducer';

function runSearch(...parameters: Parameters<typeof createFakeTransducer>) {
  return searchTokens(createFakeTransducer(...parameters), Infinity);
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

it.each([
  ['keeps', 1, [2]],
  ['drops', 0.1, [1, 1]],
])('%s a hypothesis that starts 0.4 behind at pruningMargin %f', async (_, margin, expected) => {
  const transducer = createFakeTransducer(2, (_, [firstTokenId]) =>
    firstTokenId === 2 ? BLANK : { tokens: [0, 0.6, 0.4], durations: ONE_FRAME },
  );
  expect(await searchTokens(transducer, margin)).toEqual(expected);
});

it('does not prune a first token in favour of the empty sequence', async () => {
  const transducer = createFakeTransducer(10, (frameIndex) =>
    frameIndex === 0 ? { tokens: [0.999, 0.001], durations: ONE_FRAME } : BLANK,
  );
  expect(await searchTokens(transducer, 3)).toEqual([1]);
});
