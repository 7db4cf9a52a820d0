import { expect, it } from 'vitest';

import { amplifyQuietAudio } from '../../../src/inference/speech/amplification';

it.each([
  ['leaves loud audio unchanged', 0.5, 0.5],
  ['raises quiet audio to the minimum peak', -0.005, -0.05],
  ['limits the gain to 100', 0.0001, 0.01],
  ['leaves silence unchanged', 0, 0],
])('%s', (_, peak, expected) => {
  expect(amplifyQuietAudio(Float32Array.of(peak / 2, peak))[1]).toBeCloseTo(expected, 6);
});
