import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import { quantizeRows } from '../../onnx/quantizeRows';
import { transposeMatrix } from '../../onnx/tensorLayout';
import type { Matrix } from '../weights/storedTensor';

interface QuantizedActivations {
  codes: Value;
  zeroPoint: Value;
  /** The largest magnitude of each token's vector. */
  magnitudes: Value;
}

const ACTIVATION_STEP = 1 / 127;
const ACTIVATION_ZERO_POINT = 128;

/** Scales each token separately, so that a sentence's result does not depend on its batch. */
export function quantizeActivations(graph: GraphBuilder, input: Value): QuantizedActivations {
  const absoluteValues = graph.addNode('Abs', [input]);
  const magnitudes = graph.addNode('ReduceMax', [absoluteValues, graph.addIntegers([-1])]);
  const zeroPoint = graph.addConstant(Uint8Array.of(ACTIVATION_ZERO_POINT), []);
  const unitInput = graph.div(input, magnitudes);
  const codes = graph.addNode('QuantizeLinear', [unitInput, ACTIVATION_STEP, zeroPoint]);
  return { codes, zeroPoint, magnitudes };
}

/** Multiplies the activations by the transpose of `matrix` with 8-bit integer arithmetic. */
export function addInt8Product(
  graph: GraphBuilder,
  activations: QuantizedActivations,
  matrix: Matrix,
): Value {
  const { codes, scales } = quantizeRows(matrix.values, matrix.rowCount);
  const unitProduct = graph.addNode('com.microsoft.MatMulIntegerToFloat', [
    activations.codes,
    graph.addConstant(transposeMatrix(codes, matrix.rowCount), [
      matrix.columnCount,
      matrix.rowCount,
    ]),
    ACTIVATION_STEP,
    graph.addConstant(scales),
    activations.zeroPoint,
  ]);
  return graph.mul(unitProduct, activations.magnitudes);
}
