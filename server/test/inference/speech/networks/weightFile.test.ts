import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseWeightFile } from '../../../../src/inference/speech/networks/weightFile';
import { dequantizeTensor } from '../../../../src/inference/speech/networks/weightTensor';
import { weightFileArbitrary } from './weightFileArbitrary';

const RUN_OPTIONS = { seed: 1, numRuns: 200 };

it('reads the metadata and the vocabulary', () => {
  const property = fc.property(weightFileArbitrary, ({ content, bytes }) => {
    const { integers, texts, pieces } = parseWeightFile(bytes);
    expect([...integers]).toEqual(Object.entries(content.integers));
    expect([...texts]).toEqual(Object.entries(content.texts));
    expect(pieces).toEqual(content.pieces);
  });
  fc.assert(property, RUN_OPTIONS);
});

it('restores tensor values for every storage format, alignment and row padding', () => {
  const property = fc.property(weightFileArbitrary, ({ content, bytes }) => {
    const { tensors } = parseWeightFile(bytes);
    expect([...tensors.keys()]).toEqual(Object.keys(content.tensors));
    for (const [name, tensor] of tensors) {
      expect(tensor.shape).toEqual(content.tensors[name].shape);
      expect([...dequantizeTensor(tensor)]).toEqual(content.tensors[name].values);
    }
  });
  fc.assert(property, RUN_OPTIONS);
});

it('rejects a truncated file', () => {
  const property = fc.property(weightFileArbitrary, fc.nat(), ({ bytes }, length) => {
    expect(() => parseWeightFile(bytes.subarray(0, length % bytes.length))).toThrow('Cannot read');
  });
  fc.assert(property, RUN_OPTIONS);
});

it('rejects trailing data', () => {
  const property = fc.property(weightFileArbitrary, ({ bytes }) => {
    expect(() => parseWeightFile(Uint8Array.of(...bytes, 0))).toThrow('trailing data');
  });
  fc.assert(property, RUN_OPTIONS);
});

it('reports a corrupt byte as a format error or yields no more values than the file holds', () => {
  const property = fc.property(
    weightFileArbitrary,
    fc.nat(),
    fc.nat(255),
    ({ bytes }, index, byte) => {
      try {
        const { tensors } = parseWeightFile(bytes.with(index % bytes.length, byte));
        return [...tensors.values()].every(
          (tensor) => dequantizeTensor(tensor).length < 2 * bytes.length,
        );
      } catch (error) {
        return /^(Cannot read \S+ bytes|Unsupported)/.test((error as Error).message);
      }
    },
  );
  fc.assert(property, { ...RUN_OPTIONS, numRuns: 1000 });
});

it.each(['TZF1', 'TZF2', 'RIFF'])('rejects the magic %s', (magic) => {
  expect(() => parseWeightFile(Buffer.from(magic.padEnd(20, '\0')))).toThrow(magic);
});
