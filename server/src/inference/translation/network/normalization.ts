import type { Value } from '../../onnx/graphBuilder';
import type { NetworkContext } from './networkContext';

const EPSILON = 1e-6;

/** Root-mean-square normalisation over the last axis. */
export function addNormalization(context: NetworkContext, input: Value, gainName: string): Value {
  const { graph, weights } = context;
  const gain = graph.addConstant(weights.getMatrix(gainName).values);
  return graph.addNode('RMSNormalization', [input, gain], {
    axis: -1,
    epsilon: { float: EPSILON },
  });
}
