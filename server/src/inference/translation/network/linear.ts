import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import { transposeMatrix } from '../../onnx/tensorLayout';
import type { Matrix } from '../weights/storedTensor';
import { addInt8Product, quantizeActivations } from './int8Product';
import type { NetworkContext } from './networkContext';

/** Multiplies `input` [..., columnCount] by the transpose of `matrix` in float32. */
export function addFloatProduct(graph: GraphBuilder, input: Value, matrix: Matrix): Value {
  const { rowCount, columnCount, values } = matrix;
  const transposed = transposeMatrix(values, rowCount);
  return graph.matMul(input, graph.addConstant(transposed, [columnCount, rowCount]));
}

/**
 * Returns a function that multiplies `input` by a named weight matrix and adds the adapter's
 * low-rank update of that matrix. All matrices share one quantisation of `input`.
 */
export function createProjector(context: NetworkContext, input: Value): (name: string) => Value {
  const { graph, weights, adapterScale } = context;
  const activations = weights.format === 'quantized' && quantizeActivations(graph, input);
  return (name) => {
    const matrix = weights.getMatrix(name);
    const product = activations
      ? addInt8Product(graph, activations, matrix)
      : addFloatProduct(graph, input, matrix);
    const update = weights.getLowRankUpdate(name);
    if (!update) return graph.markCheckpoint(name, product);
    const lowRankState = graph.mul(addFloatProduct(graph, input, update.down), adapterScale);
    return graph.add(product, addFloatProduct(graph, lowRankState, update.up));
  };
}

export function addLinear(context: NetworkContext, input: Value, name: string): Value {
  return createProjector(context, input)(name);
}
