import { expect, it } from 'vitest';

import { WINDOW_LENGTH } from '../../../src/inference/speech/networks/voiceActivity';
import { SAMPLE_RATE } from '../../../src/inference/speech/speechRecognizer';
import { isTone } from '../../../src/inference/speech/toneDetection';

it.each([
  { harmonicCount: 1, windowCount: 8, expected: true },
  { harmonicCount: 3, windowCount: 8, expected: true },
  { harmonicCount: 4, windowCount: 8, expected: false },
  { harmonicCount: 1, windowCount: 32, expected: false },
])(
  'returns $expected for $harmonicCount harmonics in $windowCount speech windows',
  ({ harmonicCount, windowCount, expected }) => {
    const harmonics = Array.from({ length: harmonicCount }, (_, index) => index + 1);
    const samples = Float32Array.from({ length: windowCount * WINDOW_LENGTH }, (_, index) => {
      const phase = (2 * Math.PI * 200 * index) / SAMPLE_RATE;
      return harmonics.reduce((sum, harmonic) => sum + Math.sin(harmonic * phase) / harmonic, 0);
    });
    expect(isTone(samples, new Float32Array(windowCount).fill(0.9))).toBe(expected);
  },
);
