import { createHash } from 'node:crypto';

import { SAMPLE_RATE } from '../../../src/inference/speech/speechRecognizer';

const SAMPLE_COUNT = 4 * SAMPLE_RATE;

function createSignal(getSample: (seconds: number) => number) {
  return Float32Array.from({ length: SAMPLE_COUNT }, (_, index) => getSample(index / SAMPLE_RATE));
}

function computeTone(frequency: number, seconds: number) {
  return 0.3 * Math.sin(2 * Math.PI * frequency * seconds);
}

export function createWhiteNoise(amplitude: number) {
  const bytes = createHash('shake256', { outputLength: SAMPLE_COUNT }).update('seed').digest();
  return Float32Array.from(bytes, (byte) => amplitude * (byte / 127.5 - 1));
}

function createBrownNoise() {
  let sum = 0;
  return createWhiteNoise(0.02).map((sample) => (sum = 0.99 * sum + sample));
}

export const NON_SPEECH_SIGNALS = {
  'no samples': new Float32Array(),
  'one sample': Float32Array.of(0.5),
  silence: createSignal(() => 0),
  'a DC offset': createSignal(() => 0.2),
  'white noise at -70 dB': createWhiteNoise(0.0003),
  'white noise at -40 dB': createWhiteNoise(0.01),
  'white noise at -6 dB': createWhiteNoise(0.5),
  'brown noise': createBrownNoise(),
  'mains hum': createSignal((seconds) => computeTone(50, seconds) + computeTone(150, seconds) / 3),
  'a 200 Hz tone with a harmonic': createSignal(
    (seconds) => computeTone(200, seconds) + computeTone(400, seconds) / 2,
  ),
  'a 440 Hz tone': createSignal((seconds) => computeTone(440, seconds)),
  'a DTMF tone': createSignal((seconds) => computeTone(697, seconds) + computeTone(1209, seconds)),
  beeps: createSignal((seconds) => (seconds % 0.5 < 0.2 ? computeTone(1000, seconds) : 0)),
  'a frequency sweep': createSignal((seconds) => computeTone(100 + 500 * seconds, seconds)),
  clicks: createSignal((seconds) => (seconds % 0.25 === 0 ? 0.9 : 0)),
};
