import type { GraphBuilder, Value } from './graphBuilder';

export const QUANTIZATION_BLOCK_SIZE = 64;

/** MatMulNBits quantises the activations to int8 at this accuracy level. */
const INT8_ACCURACY_LEVEL = 4;

/** A weight matrix [outputSize, inputSize] whose rows are padded to whole blocks. */
export interface BlockQuantizedMatrix {
  outputSize: number;
  inputSize: number;
  bits: 4 | 8;
  /** Unsigned, low nibble first, with zero point 8 (4 bits) or 128 (8 bits). */
  codes: Uint8Array;
  /** One scale for each block of each row. */
  scales: Float32Array;
}

/** Multiplies `input` [..., inputSize] by the transpose of `matrix`. */
export function addMatMulNBits(
  graph: GraphBuilder,
  input: Value,
  matrix: BlockQuantizedMatrix,
): Value {
  const { outputSize, inputSize, bits } = matrix;
  const blockCount = Math.ceil(inputSize / QUANTIZATION_BLOCK_SIZE);
  const bytesPerBlock = (QUANTIZATION_BLOCK_SIZE * bits) / 8;
  const codes = graph.addConstant(matrix.codes, [outputSize, blockCount, bytesPerBlock]);
  const scales = graph.addConstant(matrix.scales, [outputSize, blockCount]);
  return graph.addNode('com.microsoft.MatMulNBits', [input, codes, scales], {
    K: inputSize,
    N: outputSize,
    bits,
    block_size: QUANTIZATION_BLOCK_SIZE,
    accuracy_level: INT8_ACCURACY_LEVEL,
  });
}
