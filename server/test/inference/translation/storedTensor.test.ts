import { describe, expect, it } from 'vitest';
import {
  dequantizeRow,
  dequantizeTensor,
} from '../../../src/inference/translation/weights/storedTensor';

/** Two rows of 64 weights with the scales 1 and 2: low bytes first, then high bytes. */
const SCALE_BLOCK = [0x00, 0x00, 0x3c, 0x40];
const repeatByte = (byte: number, count: number) => Array<number>(count).fill(byte);

describe('dequantizeTensor', () => {
  it.each([
    { storageType: 3, bytes: [...SCALE_BLOCK, ...repeatByte(0xe0, 64)], levels: [-7, 7, -7, 7] },
    {
      storageType: 4,
      bytes: [
        ...SCALE_BLOCK,
        ...[0b0101, 0b0110, 0b1100].flatMap((plane) => repeatByte(plane, 16)),
      ],
      levels: [0.5, -1.5, 3.5, -2.5],
    },
    {
      storageType: 5,
      bytes: [0x00, 0x34, ...SCALE_BLOCK, ...repeatByte(0b11100100, 32)],
      levels: [-1, -0.25, 0.25, 1],
    },
  ])(
    'decodes the levels and scales of storage type $storageType',
    ({ storageType, bytes, levels }) => {
      const tensor = { storageType, rowCount: 2, columnCount: 64, payload: Uint8Array.from(bytes) };
      expect([...dequantizeTensor(tensor).values.subarray(0, 4)]).toEqual(levels);
      expect([...dequantizeRow(tensor, 1).subarray(0, 4)]).toEqual(
        levels.map((level) => 2 * level),
      );
    },
  );

  it('rejects an unknown storage type', () => {
    const tensor = { storageType: 2, rowCount: 1, columnCount: 64, payload: new Uint8Array(64) };
    expect(() => dequantizeTensor(tensor)).toThrow('Unsupported storage type 2');
  });
});
