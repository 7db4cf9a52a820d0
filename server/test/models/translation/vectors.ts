import { join } from 'node:path';
import { expect } from 'vitest';
import { DEVELOPMENT_CONFIG, MODEL_DIRECTORY } from '../../../dev/environment';

export { default as vectors } from '../translation-vectors.json';

export const BASE_MODEL_OPTIONS = {
  modelDirectory: join(MODEL_DIRECTORY, 'translation'),
  cacheDirectory: DEVELOPMENT_CONFIG.cacheDirectory,
  threadCount: 1,
  adapterPath: null,
};

export const getPackPath = (fileName: string) => join(BASE_MODEL_OPTIONS.modelDirectory, fileName);

export const REQUIRED_PATHS = [getPackPath('core.ttpack.gz')];

interface Checkpoint {
  name: string;
  mean: number;
  rms: number;
  first_8: number[];
  last_8: number[];
}

export function expectCheckpoint(values: Float32Array, expected: Checkpoint, errorOverRms: number) {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const rms = Math.sqrt(values.reduce((sum, value) => sum + value ** 2, 0) / values.length);
  const actualSummary = [mean, rms, ...values.subarray(0, 8), ...values.subarray(-8)];
  const expectedSummary = [expected.mean, expected.rms, ...expected.first_8, ...expected.last_8];
  const errors = actualSummary.map((value, index) => Math.abs(value - expectedSummary[index]));
  expect(Math.max(...errors), expected.name).toBeLessThanOrEqual(errorOverRms * expected.rms);
}
