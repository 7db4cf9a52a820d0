import fc from 'fast-check';
import { countElements } from '../../../../src/inference/onnx/tensorLayout';

const SCALES = [
  { value: 0, float16: 0x0000 },
  { value: 2 ** -24, float16: 0x0001 },
  { value: 0.5, float16: 0x3800 },
  { value: -2.5, float16: 0xc100 },
];

const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 5 });
const sizeArbitrary = fc.integer({ min: 1, max: 5 });

function createFixedArray<Item>(item: fc.Arbitrary<Item>, length: number) {
  return fc.array(item, { minLength: length, maxLength: length });
}

const floatTensorArbitrary = fc.array(sizeArbitrary, { maxLength: 3 }).chain((shape) =>
  createFixedArray(fc.float({ noNaN: true }), countElements(shape)).map((values) => ({
    shape,
    values,
  })),
);

const quantizedTensorArbitrary = fc
  .record({
    shape: fc.array(sizeArbitrary, { minLength: 2, maxLength: 3 }),
    bits: fc.constantFrom(4, 8),
    groupSize: sizeArbitrary,
    hasFloat16Scales: fc.boolean(),
  })
  .chain((format) => {
    const columnCount = countElements(format.shape.slice(1));
    const codeLimit = 2 ** (format.bits - 1);
    const group = fc.record({
      scale: fc.constantFrom(...SCALES),
      codes: createFixedArray(
        fc.integer({ min: -codeLimit, max: codeLimit - 1 }),
        format.groupSize,
      ),
    });
    const row = createFixedArray(group, Math.ceil(columnCount / format.groupSize));
    return createFixedArray(row, format.shape[0]).map((rows) => ({
      ...format,
      groups: rows.flat(),
      values: rows.flatMap((groups) =>
        groups
          .flatMap(({ codes, scale }) => codes.map((code) => code * scale.value))
          .slice(0, columnCount),
      ),
    }));
  });

const tensorArbitrary = fc.oneof(floatTensorArbitrary, quantizedTensorArbitrary);
type TensorContent = typeof tensorArbitrary extends fc.Arbitrary<infer Content> ? Content : never;

class WeightFileWriter {
  readonly bytes = [...Buffer.from('TZF7')];

  writeInteger(value: number, byteCount = 4) {
    for (let index = 0; index < byteCount; index++) this.bytes.push((value >> (8 * index)) & 0xff);
  }

  writeText(text: string) {
    this.writeInteger(Buffer.byteLength(text), 2);
    this.bytes.push(...Buffer.from(text));
  }

  writeAligned(data: ArrayBufferView) {
    while (this.bytes.length % 4 !== 0) this.bytes.push(0);
    this.bytes.push(...new Uint8Array(data.buffer));
  }

  writeDictionary<Item>(dictionary: Record<string, Item>, writeItem: (item: Item) => void) {
    this.writeInteger(Object.keys(dictionary).length);
    for (const [key, item] of Object.entries(dictionary)) {
      this.writeText(key);
      writeItem(item);
    }
  }

  writeTensor(tensor: TensorContent) {
    this.bytes.push(Number('groups' in tensor), tensor.shape.length);
    for (const size of tensor.shape) this.writeInteger(size);
    if (!('groups' in tensor)) return this.writeAligned(Float32Array.from(tensor.values));

    this.bytes.push(tensor.bits);
    this.writeInteger(tensor.groupSize);
    this.bytes.push(Number(tensor.hasFloat16Scales));
    const codes = tensor.groups.flatMap((group) => group.codes);
    this.writeAligned(tensor.bits === 8 ? Int8Array.from(codes) : packNibbles(codes));
    this.writeAligned(
      tensor.hasFloat16Scales
        ? Uint16Array.from(tensor.groups, ({ scale }) => scale.float16)
        : Float32Array.from(tensor.groups, ({ scale }) => scale.value),
    );
  }
}

function packNibbles(codes: number[]) {
  return Uint8Array.from({ length: Math.ceil(codes.length / 2) }, (_, index) => {
    const [low, high = 0] = codes.slice(2 * index);
    return low + 8 + 16 * (high + 8);
  });
}

/** Random content together with its TZF encoding. */
export const weightFileArbitrary = fc
  .record({
    integers: fc.dictionary(textArbitrary, fc.integer()),
    texts: fc.dictionary(textArbitrary, textArbitrary),
    tensors: fc.dictionary(textArbitrary, tensorArbitrary, { maxKeys: 4 }),
    pieces: fc.array(textArbitrary),
  })
  .map((content) => {
    const writer = new WeightFileWriter();
    writer.writeDictionary(content.integers, (integer) => writer.writeInteger(integer));
    writer.writeDictionary(content.texts, (text) => writer.writeText(text));
    writer.writeDictionary(content.tensors, (tensor) => writer.writeTensor(tensor));
    writer.writeInteger(content.pieces.length);
    for (const piece of content.pieces) writer.writeText(piece);
    return { content, bytes: Uint8Array.from(writer.bytes) };
  });
