/**
 * Without VNNI, x86 processors sum pairs of uint8 x int8 products in 16 bits with saturation.
 * 2 * 255 * 64 is the largest such sum that fits.
 */
const MAX_INT8_CODE = 64;

/** Quantises a row-major matrix symmetrically, with one scale for each row. */
export function quantizeRows(
  values: Float32Array,
  rowCount: number,
): { codes: Int8Array; scales: Float32Array } {
  const columnCount = values.length / rowCount;
  const codes = new Int8Array(values.length);
  const scales = new Float32Array(rowCount);
  for (let row = 0; row < rowCount; row++) {
    const start = row * columnCount;
    const end = start + columnCount;
    let peak = 0;
    for (let index = start; index < end; index++) peak = Math.max(peak, Math.abs(values[index]));
    const scale = peak / MAX_INT8_CODE || 1;
    for (let index = start; index < end; index++) codes[index] = Math.round(values[index] / scale);
    scales[row] = scale;
  }
  return { codes, scales };
}
