import type { GraphBuilder, Value } from '../../onnx/graphBuilder';

/** The frame count at 50 Hz of the longest padded segment. */
export const MAX_LAG = 1088;

const ZAPFORMER_FREQUENCIES = Array.from(
  { length: 64 },
  (_, index) => 0.001 * Math.PI * (1001 ** (index / 63) - 1),
);
const ZAPFORMER_FREQUENCY_GAPS = ZAPFORMER_FREQUENCIES.slice(1).map(
  (frequency, index) => frequency - ZAPFORMER_FREQUENCIES[index],
);
const ZIPFORMER_ENCODING_SIZE = 48;

/** Averages `sinusoid` over a triangular band around each frequency. */
function computeBandAverages(sinusoid: (angle: number) => number, lag: number): number[] {
  const gaps = ZAPFORMER_FREQUENCY_GAPS;
  return ZAPFORMER_FREQUENCIES.map((frequency, index) => {
    if (lag === 0) return sinusoid(0);
    const previousGap = gaps[Math.max(index - 1, 0)];
    const nextGap = gaps[Math.min(index, gaps.length - 1)];
    const center = sinusoid(frequency * lag);
    // The weights were trained with the two gaps on these, the opposite, sides.
    const lowerSlope = (center - sinusoid((frequency - nextGap) * lag)) / nextGap;
    const upperSlope = (center - sinusoid((frequency + previousGap) * lag)) / previousGap;
    return (2 * (lowerSlope + upperSlope)) / ((previousGap + nextGap) * lag ** 2);
  });
}

export function encodeZapformerLag(lag: number): number[] {
  return [...computeBandAverages(Math.cos, lag), ...computeBandAverages(Math.sin, lag)];
}

export function encodeZipformerLag(lag: number): number[] {
  const size = ZIPFORMER_ENCODING_SIZE;
  const compressedLag =
    Math.sqrt(size) * Math.sign(lag) * Math.log1p(Math.abs(lag) / Math.sqrt(size));
  const angle = Math.atan((compressedLag * 2 * Math.PI) / size);
  const harmonics = Array.from({ length: size / 2 }, (_, index) => (index + 1) * angle);
  return harmonics.flatMap((harmonic) => [Math.cos(harmonic), Math.sin(harmonic)]).with(-1, 1);
}

/** Adds a constant with one row for each lag from 1 - MAX_LAG to MAX_LAG. */
export function addPositionTable(graph: GraphBuilder, encodeLag: (lag: number) => number[]): Value {
  const rows = Array.from({ length: 2 * MAX_LAG }, (_, index) => encodeLag(index + 1 - MAX_LAG));
  return graph.addConstant(Float32Array.from(rows.flat()), [rows.length, rows[0].length]);
}
