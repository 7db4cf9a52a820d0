import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { ByteReader } from '../../onnx/byteReader';
import { countElements } from '../../onnx/tensorLayout';
import type { QuantizedTensor, WeightTensor } from './weightTensor';

/** The digit only indicates which metadata keys may occur; the layout is the same. */
const SUPPORTED_MAGICS = ['TZF3', 'TZF6', 'TZF7'];
const ALIGNMENT = 4;
const FLOAT_KIND = 0;
const QUANTIZED_KIND = 1;
const FLOAT16_SCALE_TYPE = 1;

export interface WeightFile {
  integers: Map<string, number>;
  texts: Map<string, string>;
  tensors: Map<string, WeightTensor>;
  /** The text of each token id. */
  pieces: string[];
}

function readString(reader: ByteReader): string {
  return reader.readUtf8(reader.readUint16());
}

function readList<Item>(reader: ByteReader, readItem: () => Item): Item[] {
  const itemCount = reader.readUint32();
  const items: Item[] = [];
  while (items.length < itemCount) items.push(readItem());
  return items;
}

function readMap<Item>(reader: ByteReader, readItem: () => Item): Map<string, Item> {
  return new Map(readList(reader, () => [readString(reader), readItem()] as const));
}

function readQuantizedTensor(reader: ByteReader, shape: number[]): QuantizedTensor {
  const bits = reader.readUint8();
  const groupSize = reader.readUint32();
  const scaleType = reader.readUint8();
  if ((bits !== 4 && bits !== 8) || groupSize === 0 || scaleType > FLOAT16_SCALE_TYPE) {
    throw new Error(
      `Unsupported quantization: bits ${bits}, groupSize ${groupSize}, scaleType ${scaleType}`,
    );
  }
  const groupCount = shape[0] * Math.ceil(countElements(shape.slice(1)) / groupSize);
  reader.alignOffset(ALIGNMENT);
  const codes = reader.readBytes(Math.ceil((groupCount * groupSize * bits) / 8));
  reader.alignOffset(ALIGNMENT);
  const scales =
    scaleType === FLOAT16_SCALE_TYPE
      ? reader.readFloat16Array(groupCount)
      : reader.readFloat32Array(groupCount);
  return { kind: 'quantized', shape, bits, groupSize, codes, scales };
}

function readTensor(reader: ByteReader): WeightTensor {
  const kind = reader.readUint8();
  const shape = Array.from({ length: reader.readUint8() }, () => reader.readUint32());
  if (kind === QUANTIZED_KIND) return readQuantizedTensor(reader, shape);
  if (kind !== FLOAT_KIND) throw new Error(`Unsupported tensor kind ${kind}`);
  reader.alignOffset(ALIGNMENT);
  return { kind: 'float', shape, values: reader.readFloat32Array(countElements(shape)) };
}

/** Parses a decompressed TZF container; docs/speech-model.md has the layout. */
export function parseWeightFile(bytes: Uint8Array): WeightFile {
  const reader = new ByteReader(bytes);
  const magic = reader.readUtf8(4);
  if (!SUPPORTED_MAGICS.includes(magic)) {
    throw new Error(`Unsupported weight file magic ${JSON.stringify(magic)}`);
  }
  const integers = readMap(reader, () => reader.readInt32());
  const texts = readMap(reader, () => readString(reader));
  const tensors = readMap(reader, () => readTensor(reader));
  const pieces = readList(reader, () => readString(reader));
  if (reader.remainingByteCount > 0) {
    throw new Error(`Unsupported trailing data of ${reader.remainingByteCount} bytes`);
  }
  return { integers, texts, tensors, pieces };
}

export async function readWeightFile(path: string): Promise<WeightFile> {
  return parseWeightFile(gunzipSync(await readFile(path)));
}

/** Looks up a tensor or a metadata value that the weight file must have. */
export function requireEntry<Item>(entries: Map<string, Item>, name: string): Item {
  const entry = entries.get(name);
  if (entry === undefined) throw new Error(`Weight file has no entry named ${name}`);
  return entry;
}
