import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import type { Matrix } from '../weights/storedTensor';

interface QuantizedActivations {
  codes: Value;
  zeroPoint: Value;
  /** The largest magnitude of each token's vector. */
  magnitudes: Value;
}

const ACTIVATION_STEP = 1 / 127;
const ACTIVATION_ZERO_POINT = 128;
/** AVX2 kernels add two uint8 × int8 products in 16 bits, which saturates for larger weights. */
const MAX_WEIGHT_CODE = 64;

/** Scales each token separately, so that a sentence's result does not depend on its batch. */
export function quantizeActivations(graph: GraphBuilder, input: Value): QuantizedActivations {
  const absoluteValues = graph.addNode('Abs', [input]);
  const magnitudes = graph.addNode('ReduceMax', [absoluteValues, graph.addIntegers([-1])]);
  const zeroPoint = graph.addConstant(Uint8Array.of(ACTIVATION_ZERO_POINT), []);
  const unitInput = graph.div(input, magnitudes);
  const codes = graph.addNode('QuantizeLinear', [unitInput, ACTIVATION_STEP, zeroPoint]);
  return { codes, zeroPoint, magnitudes };
}

/** Returns transposed codes [columnCount, rowCount] and one scale for each row. */
function quantizeMatrix(matrix: Matrix): { codes: Int8Array; scales: Float32Array } {
  const { rowCount, columnCount, values } = matrix;
  const codes = new Int8Array(values.length);
  const scales = new Float32Array(rowCount);
  for (let row = 0; row < rowCount; row++) {
    const rowValues = values.subarray(row * columnCount, (row + 1) * columnCount);
    let magnitude = 0;
    for (let column = 0; column < columnCount; column++) {
      magnitude = Math.max(magnitude, Math.abs(rowValues[column]));
    }
    scales[row] = magnitude / MAX_WEIGHT_CODE;
    for (let column = 0; column < columnCount; column++) {
      codes[column * rowCount + row] = Math.floor(rowValues[column] / scales[row] + 0.5);
    }
  }
  return { codes, scales };
}

/** Multiplies the activations by the transpose of `matrix` with 8-bit integer arithmetic. */
export function addInt8Product(
  graph: GraphBuilder,
  activations: QuantizedActivations,
  matrix: Matrix,
): Value {
  const { codes, scales } = quantizeMatrix(matrix);
  const unitProduct = graph.addNode('com.microsoft.MatMulIntegerToFloat', [
    activations.codes,
    graph.addConstant(codes, [matrix.columnCount, matrix.rowCount]),
    ACTIVATION_STEP,
    graph.addConstant(scales),
    activations.zeroPoint,
  ]);
  return graph.mul(unitProduct, activations.magnitudes);
}
