import { expect, it } from 'vitest';

import { ByteReader } from '../../../src/inference/onnx/byteReader';

it.each([
  [0x0000, 0],
  [0x8000, -0],
  [0x0001, 2 ** -24],
  [0x03ff, 1023 * 2 ** -24],
  [0x0400, 2 ** -14],
  [0x3c00, 1],
  [0xc100, -2.5],
  [0x7bff, 65_504],
  [0xfc00, -Infinity],
  [0x7e00, NaN],
])('reads the float16 bit pattern %i as %f', (bitPattern, expected) => {
  const reader = new ByteReader(Uint8Array.of(bitPattern & 0xff, bitPattern >> 8));
  expect(reader.readFloat16Array(1)[0]).toBe(expected);
});

it('reads float32 values from an unaligned view of a larger buffer', () => {
  const buffer = Buffer.alloc(5);
  buffer.writeFloatLE(1.5, 1);
  expect(new ByteReader(buffer.subarray(1)).readFloat32Array(1)).toEqual(Float32Array.of(1.5));
});

it.each([
  [0, 0],
  [1, 4],
  [4, 4],
  [7, 8],
])('aligns offset %i to %i', (offset, expected) => {
  const reader = new ByteReader(new Uint8Array(8));
  reader.readBytes(offset);
  reader.alignOffset(4);
  expect(reader.offset).toBe(expected);
});

it.each([5, -1, NaN, 2 ** 40])('rejects a read of %d bytes from a view of 4', (byteCount) => {
  const reader = new ByteReader(new Uint8Array(16).subarray(0, 4));
  expect(() => reader.readBytes(byteCount)).toThrow(`Cannot read ${byteCount} bytes`);
});
