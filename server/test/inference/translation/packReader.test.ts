import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getTensor, parsePack } from '../../../src/inference/translation/weights/packReader';
import { computePayloadLength } from '../../../src/inference/translation/weights/storedTensor';

const SEED = { seed: 13 };

function encodeInteger(value: number, byteCount: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeBigUInt64LE(BigInt(value));
  return bytes.subarray(0, byteCount);
}

const encodeString = (text: string) => [
  encodeInteger(Buffer.byteLength(text), 2),
  Buffer.from(text),
];

const tensorArbitrary = fc
  .record({ storageType: fc.constantFrom(1, 3, 4, 5), rowCount: fc.integer({ min: 1, max: 3 }) })
  .chain(({ storageType, rowCount }) => {
    const length = computePayloadLength(storageType, rowCount * 64);
    return fc
      .uint8Array({ minLength: length, maxLength: length })
      .map((payload) => ({ storageType, rowCount, columnCount: 64, payload }));
  });

const pieceArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.constant('\uFEFF'));

const packArbitrary = fc
  .record({
    vocabulary: fc.array(fc.record({ piece: pieceArbitrary, score: fc.float({ noNaN: true }) })),
    tensors: fc.array(tensorArbitrary, { maxLength: 3 }),
  })
  .map(({ vocabulary, tensors }) => {
    const bytes = Buffer.concat([
      Buffer.from('TTPACK03\x04\x07\x02kk'),
      Buffer.alloc(40),
      encodeInteger(vocabulary.length, 4),
      encodeInteger(tensors.length, 4),
      ...vocabulary.flatMap(({ piece, score }) => [
        ...encodeString(piece),
        Buffer.from(Float32Array.of(score).buffer),
      ]),
      ...tensors.flatMap(({ storageType, rowCount, columnCount, payload }, index) => [
        ...encodeString(`tensor${index}.weight`),
        encodeInteger(storageType, 1),
        encodeInteger(64, 2),
        encodeInteger(rowCount, 4),
        encodeInteger(columnCount, 4),
        encodeInteger(payload.length, 8),
        payload,
      ]),
    ]);
    return { vocabulary, tensors, bytes };
  });

describe('parsePack', () => {
  it('reads back every vocabulary entry and tensor', () => {
    const property = fc.property(packArbitrary, ({ vocabulary, tensors, bytes }) => {
      const pack = parsePack(bytes);
      expect(pack.vocabulary).toEqual(vocabulary);
      expect(tensors.map((_tensor, index) => getTensor(pack.tensors, `tensor${index}`))).toEqual(
        tensors,
      );
    });
    fc.assert(property, SEED);
  });

  it('rejects every truncated file', () => {
    const property = fc.property(packArbitrary, fc.nat(), ({ bytes }, length) => {
      expect(() => parsePack(bytes.subarray(0, length % bytes.length))).toThrow(RangeError);
    });
    fc.assert(property, SEED);
  });

  it('rejects trailing data', () => {
    const property = fc.property(packArbitrary, ({ bytes }) => {
      expect(() => parsePack(Buffer.concat([bytes, Buffer.of(0)]))).toThrow(
        /after its last tensor/,
      );
    });
    fc.assert(property, SEED);
  });

  it('rejects random bytes after the signature with a RangeError', () => {
    const property = fc.property(fc.uint8Array({ minLength: 400, maxLength: 800 }), (bytes) => {
      expect(() => parsePack(Buffer.concat([Buffer.from('TTPACK03'), bytes]))).toThrow(RangeError);
    });
    fc.assert(property, SEED);
  });

  it('rejects another signature', () => {
    expect(() => parsePack(Buffer.from('TTPACK02'.padEnd(80)))).toThrow(/signature/);
  });
});
