import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from 'vitest';

import { DEVELOPMENT_CONFIG, MODEL_DIRECTORY, REFERENCE_DIRECTORY } from '../../../dev/environment';
import { decodeAudio } from '../../../src/inference/audio/decodeAudio';
import { countElements } from '../../../src/inference/onnx/tensorLayout';

export const ENGINE_OPTIONS = {
  modelDirectory: join(MODEL_DIRECTORY, 'speech'),
  cacheDirectory: DEVELOPMENT_CONFIG.cacheDirectory,
  threadCount: 1,
};

interface TensorSummary {
  name: string;
  shape: number[];
  mean: number;
  rms: number;
  /** The first values of selected rows, by row index. */
  rows: Record<string, number[] | undefined>;
}

export async function readReferenceClip(fileName: string) {
  return decodeAudio(await readFile(join(REFERENCE_DIRECTORY, fileName)));
}

export function computeMean(values: Float32Array) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Compares the first `expected.length` values. */
export function expectValuesNear(actual: ArrayLike<number>, expected: number[], tolerance: number) {
  const errors = expected.map((value, index) => Math.abs(actual[index] - value));
  expect(Math.max(...errors)).toBeLessThanOrEqual(tolerance);
}

export function expectSummaryToMatch(
  values: Float32Array,
  { name, shape, mean, rms, rows }: TensorSummary,
  tolerance: { value: number; statistic: number },
) {
  expect(values.length, name).toBe(countElements(shape));
  const actualRms = Math.sqrt(computeMean(values.map((value) => value * value)));
  expect(Math.abs(computeMean(values) - mean) / rms, name).toBeLessThan(tolerance.statistic);
  expect(Math.abs(actualRms - rms) / rms, name).toBeLessThan(tolerance.statistic);
  for (const [rowIndex, expectedRow = []] of Object.entries(rows)) {
    const row = values.subarray(Number(rowIndex) * shape[shape.length - 1]);
    const errors = expectedRow.map(
      (value, index) => Math.abs(row[index] - value) / (rms + Math.abs(value)),
    );
    expect(Math.max(...errors), name).toBeLessThan(tolerance.value);
  }
}
