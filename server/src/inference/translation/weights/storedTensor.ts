import { decodeFloat16 } from '../../onnx/float16';

/** A row-major matrix whose rows are outputs and whose columns are inputs. */
export interface Matrix {
  rowCount: number;
  columnCount: number;
  values: Float32Array;
}

export interface StoredTensor {
  storageType: number;
  rowCount: number;
  columnCount: number;
  payload: Uint8Array;
}

interface QuantizedFormat {
  bitsPerWeight: number;
  /** Bytes before the scale block. */
  prefixLength: number;
  createLevelDecoder(codes: Uint8Array, payload: Uint8Array): (index: number) => number;
}

const FLOAT16_STORAGE_TYPE = 1;
/** Consecutive weights that share one scale. */
const GROUP_SIZE = 64;

function readFloat16(bytes: Uint8Array, lowOffset: number, highOffset = lowOffset + 1): number {
  return decodeFloat16(bytes[lowOffset] | (bytes[highOffset] << 8));
}

const QUANTIZED_FORMATS: Partial<Record<number, QuantizedFormat>> = {
  3: {
    bitsPerWeight: 4,
    prefixLength: 0,
    createLevelDecoder: (codes) => (index) => ((codes[index >> 1] >> (4 * (index & 1))) & 15) - 7,
  },
  4: {
    bitsPerWeight: 3,
    prefixLength: 0,
    createLevelDecoder(codes) {
      const planeLength = codes.length / 3;
      const readBit = (plane: number, index: number): number =>
        (codes[plane * planeLength + (index >> 3)] >> (index & 7)) & 1;
      return (index) =>
        (2 * readBit(0, index) - 1) * (readBit(1, index) + 2 * readBit(2, index) + 0.5);
    },
  },
  5: {
    bitsPerWeight: 2,
    prefixLength: 2,
    createLevelDecoder(codes, payload) {
      const innerLevel = readFloat16(payload, 0);
      const levels = [-1, -innerLevel, innerLevel, 1];
      return (index) => levels[(codes[index >> 2] >> (2 * (index & 3))) & 3];
    },
  },
};

function getQuantizedFormat(storageType: number): QuantizedFormat {
  const format = QUANTIZED_FORMATS[storageType];
  if (!format) throw new RangeError(`Unsupported storage type ${storageType}`);
  return format;
}

export function computePayloadLength(storageType: number, elementCount: number): number {
  if (storageType === FLOAT16_STORAGE_TYPE) return 2 * elementCount;
  const { prefixLength, bitsPerWeight } = getQuantizedFormat(storageType);
  return prefixLength + (2 * elementCount) / GROUP_SIZE + (bitsPerWeight * elementCount) / 8;
}

/** For a quantised tensor, `start` and `length` are multiples of the group size. */
function dequantizeRange(tensor: StoredTensor, start: number, length: number): Float32Array {
  const { storageType, payload } = tensor;
  const values = new Float32Array(length);
  if (storageType === FLOAT16_STORAGE_TYPE) {
    return values.map((_value, offset) => readFloat16(payload, 2 * (start + offset)));
  }
  const format = getQuantizedFormat(storageType);
  const groupCount = (tensor.rowCount * tensor.columnCount) / GROUP_SIZE;
  const codes = payload.subarray(format.prefixLength + 2 * groupCount);
  const decodeLevel = format.createLevelDecoder(codes, payload);
  for (let groupStart = start; groupStart < start + length; groupStart += GROUP_SIZE) {
    // The scale block stores the low bytes of all scales, then their high bytes.
    const scaleOffset = format.prefixLength + groupStart / GROUP_SIZE;
    const scale = readFloat16(payload, scaleOffset, scaleOffset + groupCount);
    for (let index = groupStart; index < groupStart + GROUP_SIZE; index++) {
      values[index - start] = decodeLevel(index) * scale;
    }
  }
  return values;
}

export function dequantizeRow(tensor: StoredTensor, rowIndex: number): Float32Array {
  return dequantizeRange(tensor, rowIndex * tensor.columnCount, tensor.columnCount);
}

export function dequantizeTensor(tensor: StoredTensor): Matrix {
  const { rowCount, columnCount } = tensor;
  return { rowCount, columnCount, values: dequantizeRange(tensor, 0, rowCount * columnCount) };
}
