import type { GraphBuilder, Value } from '../../onnx/graphBuilder';

export type Activation = (graph: GraphBuilder, input: Value) => Value;

const LEAK_SLOPE = 0.08;

/**
 * With t = sigmoid(-|u| - shift), softplus(u) - relu(u) equals scale * t / (pole - t^2) to within
 * 3e-5. This avoids the Softplus and Log kernels, which are several times slower than Sigmoid.
 */
const SOFTPLUS_FIT = { shift: 0.685, scale: 5.533819, pole: 2.788091 };

/** Returns softplus(sharpness * input) / sharpness - relu(input). */
function computeSoftplusResidual(graph: GraphBuilder, input: Value, sharpness: number): Value {
  const distance = graph.mul(graph.addNode('Abs', [input]), sharpness);
  const sigmoid = graph.sigmoid(graph.sub(-SOFTPLUS_FIT.shift, distance));
  const denominator = graph.sub(SOFTPLUS_FIT.pole, graph.mul(sigmoid, sigmoid));
  return graph.mul(graph.div(sigmoid, denominator), SOFTPLUS_FIT.scale / sharpness);
}

/** Builds softplus(sharpness * (x - center)) / sharpness - LEAK_SLOPE * x - offset. */
function createLeakySoftplus(sharpness: number, center: number, offset: number): Activation {
  return (graph, input) => {
    const centered = graph.sub(input, center);
    const alpha = { float: -LEAK_SLOPE / (1 - LEAK_SLOPE) };
    const asymptotes = graph.mul(graph.addNode('LeakyRelu', [centered], { alpha }), 1 - LEAK_SLOPE);
    const curve = graph.add(asymptotes, computeSoftplusResidual(graph, centered, sharpness));
    return graph.sub(curve, offset + LEAK_SLOPE * center);
  };
}

export const applySwash = createLeakySoftplus(4, 0.25, 0.07831542175);
export const applySwooshL = createLeakySoftplus(1, 4, 0.035);
export const applySwooshR = createLeakySoftplus(1, 1, 0.3132617);
