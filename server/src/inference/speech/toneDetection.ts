import FFT from 'fft.js';

import { WINDOW_LENGTH } from './networks/voiceActivity';
import { SPEECH_START_PROBABILITY } from './segmentation';

/** 1 s. Voice activity detection mistakes only the onset of a tone for speech. */
const MAX_TONE_WINDOW_COUNT = 31;
const MAX_TONE_PEAK_COUNT = 3;
/** -40 dB relative to the strongest bin. A voice has many harmonics above this level. */
const MIN_RELATIVE_PEAK_POWER = 1e-4;

const fft = new FFT(WINDOW_LENGTH);

function countSpectralPeaks(samples: Float32Array): number {
  const windowed = Array.from(
    { length: WINDOW_LENGTH },
    (_, index) => (samples[index] ?? 0) * Math.sin((Math.PI * index) / WINDOW_LENGTH) ** 2,
  );
  const spectrum = new Float64Array(2 * WINDOW_LENGTH);
  fft.realTransform(spectrum, windowed);
  const powers = Array.from(
    { length: WINDOW_LENGTH / 2 },
    (_, bin) => spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2,
  );
  const minPower = Math.max(...powers) * MIN_RELATIVE_PEAK_POWER;
  return powers.filter(
    (power, bin) => power > minPower && power > powers[bin - 1] && power >= powers[bin + 1],
  ).length;
}

/**
 * Detects a segment that passed voice activity detection only because of a tone in the pitch range
 * of a voice. `probabilities` holds the speech probability of each window of `samples`.
 */
export function isTone(samples: Float32Array, probabilities: Float32Array): boolean {
  const speechIndices = [...probabilities.keys()].filter(
    (index) => probabilities[index] > SPEECH_START_PROBABILITY,
  );
  if (speechIndices.length > MAX_TONE_WINDOW_COUNT) return false;
  const tonalIndices = speechIndices.filter((index) => {
    const peakCount = countSpectralPeaks(samples.subarray(index * WINDOW_LENGTH));
    return peakCount > 0 && peakCount <= MAX_TONE_PEAK_COUNT;
  });
  return tonalIndices.length > speechIndices.length / 2;
}
