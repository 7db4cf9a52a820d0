/** -26 dBFS. Voice activity detection and recognition both degrade well below this level. */
const MIN_PEAK = 0.05;
const MAX_GAIN = 100;

/** Raises the peak of quiet audio to `MIN_PEAK`, and returns louder audio unchanged. */
export function amplifyQuietAudio(samples: Float32Array): Float32Array {
  let peak = 0;
  for (const sample of samples) {
    peak = Math.max(peak, Math.abs(sample));
    if (peak >= MIN_PEAK) return samples;
  }
  const gain = Math.min(MIN_PEAK / peak, MAX_GAIN);
  return samples.map((sample) => sample * gain);
}
