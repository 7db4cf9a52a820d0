import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { ByteReader } from '../../onnx/byteReader';
import type { VocabularyEntry } from '../text/tokenizer';
import { computePayloadLength, type StoredTensor } from './storedTensor';

interface WeightPack {
  vocabulary: VocabularyEntry[];
  tensors: Map<string, StoredTensor>;
}

const SIGNATURE = 'TTPACK03';
const KIND_AND_FLAGS_BYTE_COUNT = 2;
/** The header repeats the model's dimensions, which the files' pinned hashes make constant. */
const DIMENSIONS_BYTE_COUNT = 40;

function readTensorRecord(reader: ByteReader): [name: string, tensor: StoredTensor] {
  const name = reader.readUtf8(reader.readUint16());
  const storageType = reader.readUint8();
  reader.readUint16(); // The group size follows from the storage type.
  const rowCount = reader.readUint32();
  const columnCount = reader.readUint32();
  const payloadLength = reader.readUint64();
  const expectedLength = computePayloadLength(storageType, rowCount * columnCount);
  if (payloadLength !== expectedLength) {
    throw new RangeError(
      `Tensor ${name} has payload length ${payloadLength}, expected ${expectedLength}`,
    );
  }
  return [name, { storageType, rowCount, columnCount, payload: reader.readBytes(payloadLength) }];
}

/** Parses a decompressed container. Tensor payloads are views of `bytes`. */
export function parsePack(bytes: Uint8Array): WeightPack {
  const reader = new ByteReader(bytes);
  if (reader.readUtf8(SIGNATURE.length) !== SIGNATURE) {
    throw new RangeError(`Weight file does not start with signature ${SIGNATURE}`);
  }
  reader.readBytes(KIND_AND_FLAGS_BYTE_COUNT);
  const languageCodeLength = reader.readUint8();
  reader.readBytes(languageCodeLength + DIMENSIONS_BYTE_COUNT);
  const vocabularyCount = reader.readUint32();
  const tensorCount = reader.readUint32();

  const pack: WeightPack = { vocabulary: [], tensors: new Map() };
  for (let index = 0; index < vocabularyCount; index++) {
    const piece = reader.readUtf8(reader.readUint16());
    pack.vocabulary.push({ piece, score: reader.readFloat32() });
  }
  for (let index = 0; index < tensorCount; index++) pack.tensors.set(...readTensorRecord(reader));
  if (reader.remainingByteCount > 0) {
    throw new RangeError(
      `Weight file has ${reader.remainingByteCount} bytes after its last tensor`,
    );
  }
  return pack;
}

export async function readPack(path: string): Promise<WeightPack> {
  return parsePack(gunzipSync(await readFile(path)));
}

export function getTensor(tensors: WeightPack['tensors'], name: string): StoredTensor {
  const tensor = tensors.get(`${name}.weight`) ?? tensors.get(name);
  if (!tensor) throw new Error(`Weight files have no tensor ${name}`);
  return tensor;
}
