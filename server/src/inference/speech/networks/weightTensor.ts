import { countElements } from '../../onnx/tensorLayout';

interface FloatTensor {
  kind: 'float';
  shape: number[];
  values: Float32Array;
}

/** Each row (first dimension) is padded to whole groups, and each group has one scale. */
export interface QuantizedTensor {
  kind: 'quantized';
  shape: number[];
  bits: 4 | 8;
  groupSize: number;
  codes: Uint8Array;
  scales: Float32Array;
}

export type WeightTensor = FloatTensor | QuantizedTensor;

/** 8-bit codes are two's complement; 4-bit codes have offset 8, low nibble first. */
function readCode({ bits, codes }: QuantizedTensor, index: number): number {
  if (bits === 8) return (codes[index] << 24) >> 24;
  return ((codes[index >> 1] >> ((index & 1) * 4)) & 0xf) - 8;
}

/** Returns the row-major values without the row padding. */
export function dequantizeTensor(tensor: WeightTensor): Float32Array {
  if (tensor.kind === 'float') return tensor.values;
  const { shape, groupSize, scales } = tensor;
  const columnCount = countElements(shape.slice(1));
  const groupsPerRow = Math.ceil(columnCount / groupSize);
  const values = new Float32Array(countElements(shape));
  let valueIndex = 0;
  for (let groupIndex = 0; groupIndex < scales.length; groupIndex++) {
    const codeCount = Math.min(groupSize, columnCount - (groupIndex % groupsPerRow) * groupSize);
    for (let offset = 0; offset < codeCount; offset++) {
      values[valueIndex++] = readCode(tensor, groupIndex * groupSize + offset) * scales[groupIndex];
    }
  }
  return values;
}
