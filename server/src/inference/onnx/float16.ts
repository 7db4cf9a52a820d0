/** Decodes an IEEE 754 binary16 bit pattern, subnormals included. Node 20 has no Float16Array. */
export function decodeFloat16(bitPattern: number): number {
  const sign = bitPattern & 0x8000 ? -1 : 1;
  const exponent = (bitPattern >> 10) & 0x1f;
  const fraction = bitPattern & 0x3ff;
  if (exponent === 0) return sign * fraction * 2 ** -24;
  if (exponent === 0x1f) return fraction === 0 ? sign * Infinity : NaN;
  return sign * (0x400 + fraction) * (1 << exponent) * 2 ** -25;
}
