import type { Value } from '../../onnx/graphBuilder';
import type { StackContext } from './stackContext';

/** Converts [frame, head * headSize] to [head, frame, headSize]. */
function splitHeads({ network, headCount }: StackContext, frames: Value, headSize: number): Value {
  return network.transpose(network.reshape(frames, [0, headCount, headSize]), [1, 0, 2]);
}

/**
 * Converts scores [1, query, lag] to [1, query, key], where lag = key - query. Reading the
 * flattened scores with rows one element shorter shifts each row by one more column.
 */
function convertLagsToKeys(context: StackContext, scores: Value): Value {
  const { network, frameDimension } = context;
  const shifted = network.slice(network.reshape(scores, [-1]), 0, context.lastFrameIndex, -1);
  const skewed = network.addNode('Reshape', [shifted, context.skewedShape]);
  const keyScores = network.slice(skewed, 2, 0, context.frameCount);
  return network.declareShape(keyScores, [1, frameDimension, frameDimension]);
}

/** Returns [head, query, key]. The tensor `weightName` maps lag encodings to position keys. */
function computePositionScores(context: StackContext, weightName: string, queries: Value): Value {
  const { network, headCount, positionHeadSize, lagEncodings } = context;
  const [encodingSize] = network.getShape(weightName).slice(-1);
  const weight = network.addParameter(weightName, [headCount * positionHeadSize, encodingSize]);
  const keys = network.addNode('Gemm', [weight, lagEncodings], { transB: 1 });
  const keysByHead = network.split(keys, Array(headCount).fill(positionHeadSize), 0);
  // The lag scores of all heads together would be the encoder's largest tensor.
  const scoresByHead = network
    .split(queries, Array(headCount).fill(1), 0)
    .map((headQueries, headIndex) => network.matMul(headQueries, keysByHead[headIndex]))
    .map((lagScores) => convertLagsToKeys(context, lagScores));
  return network.concat(scoresByHead, 0);
}

/**
 * Returns attention weights [head, query, key]. The columns of `projection` are the queries, the
 * keys and the position queries.
 */
export function computeAttentionWeights(
  context: StackContext,
  projection: Value,
  positionWeightName: string,
  queryScale: number,
): Value {
  const { network, headCount, queryHeadSize, positionHeadSize } = context;
  const headSizes = [queryHeadSize, queryHeadSize, positionHeadSize];
  const partSizes = headSizes.map((headSize) => headCount * headSize);
  const [queries, keys, positionQueries] = network
    .split(network.markCheckpoint('layer.attention_projection', projection), partSizes)
    .map((part, index) => splitHeads(context, part, headSizes[index]));
  const contentScores = network.addNode('com.microsoft.FusedMatMul', [queries, keys], {
    transB: 1,
    alpha: { float: queryScale },
  });
  const positionScores = computePositionScores(context, positionWeightName, positionQueries);
  const scores = network.add(contentScores, positionScores);
  return network.markCheckpoint('layer.attention_weights', network.addNode('Softmax', [scores]));
}

/** Averages `values` [frame, head * valueHeadSize] over the frames with each head's weights. */
export function applyAttentionWeights(context: StackContext, weights: Value, values: Value): Value {
  const { network, headCount, valueHeadSize } = context;
  const heads = network.matMul(weights, splitHeads(context, values, valueHeadSize));
  return network.reshape(network.transpose(heads, [1, 0, 2]), [0, headCount * valueHeadSize]);
}
