import type { Value } from '../../onnx/graphBuilder';
import type { StackContext } from './stackContext';

/** Converts [frame, head * headSize] to [head, frame, headSize]. */
function splitHeads({ network, headCount }: StackContext, frames: Value, headSize: number): Value {
  return network.transpose(network.reshape(frames, [0, headCount, headSize]), [1, 0, 2]);
}

/** Returns [head, query, lag]. The tensor `weightName` maps lag encodings to position keys. */
function computeLagScores(
  context: StackContext,
  weightName: string,
  positionQueries: Value,
): Value {
  const { network, headCount, positionHeadSize, lagEncodings } = context;
  const [encodingSize] = network.getShape(weightName).slice(-1);
  const weight = network.addParameter(weightName, [headCount * positionHeadSize, encodingSize]);
  const keys = network.addNode('Gemm', [weight, lagEncodings], { transB: 1 });
  return network.matMul(positionQueries, network.reshape(keys, [headCount, positionHeadSize, -1]));
}

/**
 * Converts scores [head, query, lag] to [head, query, key], where lag = key - query. Reading the
 * flattened scores with rows one element shorter shifts each row by one more column.
 */
function convertLagsToKeys(context: StackContext, scores: Value): Value {
  const { network, headCount, frameDimension } = context;
  const flattened = network.reshape(scores, [headCount, -1]);
  const shifted = network.slice(flattened, 1, context.lastFrameIndex, -1);
  const skewed = network.addNode('Reshape', [shifted, context.skewedShape]);
  const keyScores = network.slice(skewed, 2, 0, context.frameCount);
  return network.declareShape(keyScores, [headCount, frameDimension, frameDimension]);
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
  const lagScores = computeLagScores(context, positionWeightName, positionQueries);
  const scores = network.add(contentScores, convertLagsToKeys(context, lagScores));
  return network.markCheckpoint('layer.attention_weights', network.addNode('Softmax', [scores]));
}

/** Averages `values` [frame, head * valueHeadSize] over the frames with each head's weights. */
export function applyAttentionWeights(context: StackContext, weights: Value, values: Value): Value {
  const { network, headCount, valueHeadSize } = context;
  const heads = network.matMul(weights, splitHeads(context, values, valueHeadSize));
  return network.reshape(network.transpose(heads, [1, 0, 2]), [0, headCount * valueHeadSize]);
}
