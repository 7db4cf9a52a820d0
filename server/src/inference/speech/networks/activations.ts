import type { GraphBuilder, Value } from '../../onnx/graphBuilder';

export type Activation = (graph: GraphBuilder, input: Value) => Value;

const LEAK_SLOPE = 0.08;

/** Equal to the Softplus operator, but built from vectorised kernels. */
function applySoftplus(graph: GraphBuilder, input: Value): Value {
  const logSigmoid = graph.addNode('Log', [graph.sigmoid(graph.addNode('Abs', [input]))]);
  return graph.sub(graph.addNode('Relu', [input]), logSigmoid);
}

function createLeakySoftplus(sharpness: number, shift: number, offset: number): Activation {
  return (graph, input) => {
    const softplus = applySoftplus(graph, graph.sub(graph.mul(input, sharpness), shift));
    const leak = graph.add(graph.mul(input, LEAK_SLOPE), offset);
    return graph.sub(graph.mul(softplus, 1 / sharpness), leak);
  };
}

export const applySwash = createLeakySoftplus(4, 1, 0.07831542175);
export const applySwooshL = createLeakySoftplus(1, 4, 0.035);
export const applySwooshR = createLeakySoftplus(1, 1, 0.3132617);
