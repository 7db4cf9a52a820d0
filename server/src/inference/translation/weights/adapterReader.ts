import { readFile } from 'node:fs/promises';
import type { SpokenLanguage } from '@tildes/domain/languages';
import { z } from 'zod';
import { ByteReader } from '../../onnx/byteReader';
import type { Matrix } from './storedTensor';

/** The tuned matrix is the base matrix plus `up · down`. */
export interface LowRankUpdate {
  down: Matrix;
  up: Matrix;
}

interface Adapter {
  getLowRankUpdate(language: SpokenLanguage, matrixName: string): LowRankUpdate | undefined;
}

const tensorEntrySchema = z.object({
  dtype: z.literal('F16'),
  shape: z.tuple([z.int().positive(), z.int().positive()]),
  data_offsets: z.tuple([z.int().nonnegative(), z.int().nonnegative()]),
});

/** Parses a safetensors file: an 8-byte header length, a JSON header, then the tensor data. */
export function parseAdapter(bytes: Uint8Array): Adapter {
  const reader = new ByteReader(bytes);
  const headerLength = reader.readUint64();
  const header = z.record(z.string(), z.unknown()).parse(JSON.parse(reader.readUtf8(headerLength)));
  const data = reader.readBytes(reader.remainingByteCount);

  function readMatrix(tensorName: string): Matrix {
    const { shape, data_offsets } = tensorEntrySchema.parse(header[tensorName]);
    const [rowCount, columnCount] = shape;
    const tensorReader = new ByteReader(data.subarray(...data_offsets));
    return { rowCount, columnCount, values: tensorReader.readFloat16Array(rowCount * columnCount) };
  }

  return {
    getLowRankUpdate(language, matrixName) {
      const name = `${language}.${matrixName.startsWith('enc_') ? 'encoder' : 'decoder'}.${matrixName}`;
      if (!(`${name}.down` in header)) return undefined;
      return { down: readMatrix(`${name}.down`), up: readMatrix(`${name}.up`) };
    },
  };
}

export async function readAdapter(path: string): Promise<Adapter> {
  return parseAdapter(await readFile(path));
}
