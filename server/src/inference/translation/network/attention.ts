import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import { HEAD_COUNT, HEAD_WIDTH, MODEL_WIDTH } from '../modelDimensions';

/** Each tensor is [batch, heads, length, 64]. */
interface AttentionInputs {
  queries: Value;
  keys: Value;
  values: Value;
  /** Added to the scores. */
  mask?: Value;
}

/** The mask is 0 at source tokens and a large negative number at padding. */
export function addSourceMask(graph: GraphBuilder): Value {
  return graph.addInput('sourceMask', 'float32', ['sentenceCount', 1, 1, 'sourceLength']);
}

/** Converts [batch, length, 640] to [batch, 10, length, 64]. */
export function splitHeads(graph: GraphBuilder, input: Value): Value {
  return graph.transpose(graph.reshape(input, [0, 0, HEAD_COUNT, HEAD_WIDTH]), [0, 2, 1, 3]);
}

export function mergeHeads(graph: GraphBuilder, heads: Value): Value {
  return graph.reshape(graph.transpose(heads, [0, 2, 1, 3]), [0, 0, MODEL_WIDTH]);
}

function computeAttentionWeights(graph: GraphBuilder, inputs: AttentionInputs): Value {
  const scores = graph.addNode('com.microsoft.FusedMatMul', [inputs.queries, inputs.keys], {
    alpha: { float: 1 / Math.sqrt(HEAD_WIDTH) },
    transB: 1,
  });
  return graph.addNode('Softmax', [inputs.mask ? graph.add(scores, inputs.mask) : scores]);
}

export function addAttention(graph: GraphBuilder, inputs: AttentionInputs): Value {
  return graph.matMul(computeAttentionWeights(graph, inputs), inputs.values);
}
