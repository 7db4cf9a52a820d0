import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encodeWav } from '../../../dev/encodeWav';
import { decodeAudio } from '../../../src/inference/audio/decodeAudio';
import { SAMPLE_RATE } from '../../../src/inference/speech/speechRecognizer';
import { readAudioFixture } from '../../support/readAudioFixture';

const TONE_FIXTURES = [
  'tone-16k.m4a',
  'tone-44k-stereo.m4a',
  'tone.webm',
  'tone-opus.ogg',
  'tone-vorbis.ogg',
  'tone.mp3',
];

function createToneWav(seconds: number, sampleRate: number) {
  const samples = new Float32Array(seconds * sampleRate).map(
    (_, index) => 0.125 * Math.sin((2 * Math.PI * 440 * index) / sampleRate),
  );
  return encodeWav(samples, sampleRate);
}

function expectOneSecondTone(samples: Float32Array) {
  const middleHalf = samples.subarray(SAMPLE_RATE / 4, (3 * SAMPLE_RATE) / 4);
  const cycleCount = middleHalf.filter(
    (sample, index) => sample < 0 && middleHalf[index + 1] >= 0,
  ).length;
  expect(samples.length / SAMPLE_RATE).toBeCloseTo(1, 1);
  expect(Math.abs(cycleCount - 220)).toBeLessThanOrEqual(1);
  expect(Math.hypot(...middleHalf) / Math.sqrt(middleHalf.length / 2) / 0.125).toBeCloseTo(0.98, 1);
}

async function expectSamplesOrInputError(file: Uint8Array) {
  const outcome = await decodeAudio(file).then(
    (samples) => (samples.every(Number.isFinite) ? 'decoded' : 'not finite'),
    (error) => error.code,
  );
  expect(['decoded', 'invalid_audio', 'audio_too_long']).toContain(outcome);
}

it.each(TONE_FIXTURES)('decodes %s to mono at 16 kHz', async (name) => {
  expectOneSecondTone(await decodeAudio(readAudioFixture(name)));
});

it.each([8000, 16_000, 48_000])('decodes WAV at %i Hz', async (sampleRate) => {
  expectOneSecondTone(await decodeAudio(createToneWav(1, sampleRate)));
});

it.each(TONE_FIXTURES)(
  'decodes %s from an unaligned view, as a worker receives it',
  async (name) => {
    const view = Buffer.concat([Buffer.alloc(3), readAudioFixture(name)]).subarray(3);
    expectOneSecondTone(await decodeAudio(view));
  },
);

it('accepts a recording that overshoots 60 s by a fraction of a second', async () => {
  const samples = await decodeAudio(createToneWav(60.75, SAMPLE_RATE));
  expect(samples.length).toBe(60.75 * SAMPLE_RATE);
});

it('refuses a recording of 62 s', async () => {
  await expect(decodeAudio(createToneWav(62, 8000))).rejects.toMatchObject({
    code: 'audio_too_long',
  });
});

it('refuses a sample rate that would need extreme upsampling', async () => {
  await expect(decodeAudio(createToneWav(30, 10))).rejects.toMatchObject({ code: 'invalid_audio' });
});

it('returns no samples for a valid file without any', async () => {
  expect(await decodeAudio(createToneWav(0, SAMPLE_RATE))).toHaveLength(0);
});

it('replaces NaN and clamps samples outside [-1, 1]', async () => {
  const file = encodeWav(Float32Array.of(NaN, Infinity, -7, 0.5), SAMPLE_RATE);
  expect([...(await decodeAudio(file))]).toEqual([0, 1, -1, 0.5]);
});

it.each(TONE_FIXTURES)('decodes or refuses any truncation of %s', async (name) => {
  const file = readAudioFixture(name);
  const property = fc.asyncProperty(fc.nat(file.length), (length) =>
    expectSamplesOrInputError(file.subarray(0, length)),
  );
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

it.each(TONE_FIXTURES)('still decodes %s after corrupted copies of it', async (name) => {
  const file = readAudioFixture(name);
  const edits = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { minLength: 1 });
  const property = fc.asyncProperty(edits, async (byteEdits) => {
    const corruptedFile = Uint8Array.from(file);
    for (const [offset, value] of byteEdits) corruptedFile[offset] = value;
    await expectSamplesOrInputError(corruptedFile);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
  expectOneSecondTone(await decodeAudio(file));
});
