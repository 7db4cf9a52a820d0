import FFT from 'fft.js';

import { MEL_BAND_COUNT } from './networks/encoder';
import { SAMPLE_RATE } from './speechRecognizer';

const FRAME_LENGTH = 400;
const FRAME_SHIFT = 160;
const FFT_SIZE = 512;
const PREEMPHASIS = 0.97;
const MIN_FREQUENCY = 20;
const MAX_FREQUENCY = 7600;
const MIN_ENERGY = 2 ** -23;

/** The non-zero part of a triangular filter over the FFT bins. */
interface MelFilter {
  firstBin: number;
  weights: Float64Array;
}

function convertToMel(frequency: number): number {
  return 1127 * Math.log1p(frequency / 700);
}

function createMelFilter(bandIndex: number): MelFilter {
  const step = (convertToMel(MAX_FREQUENCY) - convertToMel(MIN_FREQUENCY)) / (MEL_BAND_COUNT + 1);
  const center = convertToMel(MIN_FREQUENCY) + (bandIndex + 1) * step;
  const weights = Float64Array.from(
    { length: FFT_SIZE / 2 },
    (_, bin) => 1 - Math.abs(convertToMel((bin * SAMPLE_RATE) / FFT_SIZE) - center) / step,
  );
  const isPositive = (weight: number): boolean => weight > 0;
  return { firstBin: weights.findIndex(isPositive), weights: weights.filter(isPositive) };
}

const MEL_FILTERS = Array.from({ length: MEL_BAND_COUNT }, (_, index) => createMelFilter(index));
const POVEY_WINDOW = Float64Array.from(
  { length: FRAME_LENGTH },
  (_, index) => (0.5 - 0.5 * Math.cos((2 * Math.PI * index) / (FRAME_LENGTH - 1))) ** 0.85,
);
const fft = new FFT(FFT_SIZE);

function reflectIndex(index: number, length: number): number {
  if (index < 0) return -index - 1;
  return index < length ? index : 2 * length - 1 - index;
}

/** Writes one frame, without its mean, pre-emphasised and windowed, to the start of `frame`. */
function extractFrame(samples: Float32Array, frameIndex: number, frame: Float64Array): void {
  const start = frameIndex * FRAME_SHIFT - (FRAME_LENGTH - FRAME_SHIFT) / 2;
  let sum = 0;
  for (let index = 0; index < FRAME_LENGTH; index++) {
    frame[index] = samples[reflectIndex(start + index, samples.length)];
    sum += frame[index];
  }
  const mean = sum / FRAME_LENGTH;
  let previous = frame[0] - mean;
  for (let index = 0; index < FRAME_LENGTH; index++) {
    const current = frame[index] - mean;
    frame[index] = (current - PREEMPHASIS * previous) * POVEY_WINDOW[index];
    previous = current;
  }
}

/** `spectrum` holds interleaved real and imaginary parts. */
function computeLogEnergy(spectrum: Float64Array, { firstBin, weights }: MelFilter): number {
  let energy = 0;
  for (let index = 0; index < weights.length; index++) {
    const real = spectrum[2 * (firstBin + index)];
    const imaginary = spectrum[2 * (firstBin + index) + 1];
    energy += weights[index] * (real * real + imaginary * imaginary);
  }
  return Math.log(Math.max(energy, MIN_ENERGY));
}

/** Returns log-mel features [frame, MEL_BAND_COUNT] at 100 frames a second. */
export function computeFeatures(samples: Float32Array): Float32Array {
  const frameCount = Math.round(samples.length / FRAME_SHIFT);
  const features = new Float32Array(frameCount * MEL_BAND_COUNT);
  const frame = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    extractFrame(samples, frameIndex, frame);
    fft.realTransform(spectrum, frame);
    for (let band = 0; band < MEL_BAND_COUNT; band++) {
      features[frameIndex * MEL_BAND_COUNT + band] = computeLogEnergy(spectrum, MEL_FILTERS[band]);
    }
  }
  return features;
}
