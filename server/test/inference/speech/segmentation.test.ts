import fc from 'fast-check';
import { expect, it } from 'vitest';

import { computeFeatures } from '../../../src/inference/speech/features';
import {
  MAX_FEATURE_FRAME_COUNT,
  MEL_BAND_COUNT,
} from '../../../src/inference/speech/networks/encoder';
import { WINDOW_LENGTH } from '../../../src/inference/speech/networks/voiceActivity';
import { appendPadding } from '../../../src/inference/speech/padding';
import { findSegments } from '../../../src/inference/speech/segmentation';
import vectors from '../../models/speech-vectors.json';

const MAX_SEGMENT_LENGTH = 657;

/** Each run is a window count and a probability. */
function expandRuns(runs: number[][]) {
  return Float32Array.from(runs.flatMap(([count, probability]) => Array(count).fill(probability)));
}

function segmentRuns(...runs: number[][]) {
  return findSegments(expandRuns(runs)).map(({ start, end }) => [start, end]);
}

it.each(vectors.segmentation_cases)('matches test vector %#', (vector) => {
  expect(segmentRuns(...vector.probability_runs)).toEqual(vector.segments);
});

it('does not start speech at a probability of exactly 0.5', () => {
  expect(segmentRuns([100, 0.5])).toEqual([]);
});

it('continues speech only above a probability of 0.35', () => {
  expect(segmentRuns([1, 0.51], [9, 0.36], [50, 0.35])).toEqual([[0, 26]]);
});

it('divides at the first of two equal gaps', () => {
  const [firstSegment] = segmentRuns([300, 1], [10, 0], [300, 1], [10, 0], [300, 1]);
  expect(firstSegment).toEqual([0, 305]);
});

it('divides a long run at the first minimum of its middle half', () => {
  const [firstSegment] = segmentRuns([10, 0.6], [690, 0.9]);
  expect(firstSegment).toEqual([0, 175]);
});

it('puts every speech window in exactly one segment of bounded length', () => {
  const run = fc.tuple(fc.integer({ min: 1, max: 700 }), fc.constantFrom(0.1, 0.4, 0.6, 0.9));
  const property = fc.property(fc.array(run), (runs) => {
    const probabilities = expandRuns(runs);
    const segments = findSegments(probabilities);
    const countSegments = (index: number) =>
      segments.filter(({ start, end }) => start <= index && index < end).length;
    expect(
      probabilities.every((probability, index) => probability < 0.5 || countSegments(index) === 1),
    ).toBe(true);
    for (const { start, end } of segments)
      expect(end - start).toBeLessThanOrEqual(MAX_SEGMENT_LENGTH);
  });
  fc.assert(property, { seed: 1 });
});

it('keeps the longest padded segment within the limit of the encoder', () => {
  const features = computeFeatures(
    appendPadding(new Float32Array(MAX_SEGMENT_LENGTH * WINDOW_LENGTH)),
  );
  expect(features.length / MEL_BAND_COUNT).toBeLessThanOrEqual(MAX_FEATURE_FRAME_COUNT);
});
