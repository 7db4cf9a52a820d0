/** 0.8 s. */
const PADDING_LENGTH = 12_800;
const PADDING_AMPLITUDE = 1e-4;

/**
 * Appends low-level noise from a linear congruential generator. The models need trailing audio to
 * emit the last tokens, and they hallucinate a continuation after digital silence.
 */
export function appendPadding(samples: Float32Array): Float32Array {
  const padded = new Float32Array(samples.length + PADDING_LENGTH);
  padded.set(samples);
  let state = 1;
  for (let index = samples.length; index < padded.length; index++) {
    state = (Math.imul(1_664_525, state) + 1_013_904_223) >>> 0;
    padded[index] = PADDING_AMPLITUDE * (state / 2 ** 31 - 1);
  }
  return padded;
}
