import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import { countFrames } from './frameOperations';
import type { NetworkBuilder } from './networkBuilder';
import { MAX_LAG } from './positionTables';

/** Dimensions and run-time index tensors that all layers of one encoder stack share. */
export interface AttentionLayout {
  headCount: number;
  queryHeadSize: number;
  valueHeadSize: number;
  positionHeadSize: number;
  frameCount: Value;
  lastFrameIndex: Value;
  /** [headCount, frameCount, 2 * frameCount - 1] */
  skewedShape: Value;
  /** One row for each lag from 1 - frameCount to frameCount. */
  lagEncodings: Value;
}

export function createAttentionLayout(
  network: NetworkBuilder,
  stackIndex: number,
  frames: Value,
  positionTable: Value,
): AttentionLayout {
  const headCount = network.getInteger(`num_heads.${stackIndex}`);
  const frameCount = countFrames(network, frames);
  const center = network.addIntegers([MAX_LAG]);
  const [start, end] = [network.sub(center, frameCount), network.add(center, frameCount)];
  const skewedSizes = [network.addIntegers([headCount]), frameCount, network.addIntegers([-1])];
  return {
    headCount,
    queryHeadSize: network.getInteger(`query_head_dim.${stackIndex}`),
    valueHeadSize: network.getInteger(`value_head_dim.${stackIndex}`),
    positionHeadSize: network.getInteger(`pos_head_dim.${stackIndex}`),
    frameCount,
    lastFrameIndex: network.sub(frameCount, network.addIntegers([1])),
    skewedShape: network.concat(skewedSizes, 0),
    lagEncodings: network.markCheckpoint(
      'position_table',
      network.slice(positionTable, 0, start, end),
    ),
  };
}

/**
 * Converts scores [head, query, lag] to [head, query, key], where lag = key - query. Reading the
 * flattened scores with rows one element shorter shifts each row by one more column.
 */
function convertLagsToKeys(graph: GraphBuilder, layout: AttentionLayout, scores: Value): Value {
  const flattened = graph.reshape(scores, [layout.headCount, -1]);
  const shifted = graph.slice(flattened, 1, layout.lastFrameIndex, -1);
  const skewed = graph.addNode('Reshape', [shifted, layout.skewedShape]);
  return graph.slice(skewed, 2, 0, layout.frameCount);
}

/**
 * Returns attention weights [head, query, key]. The columns of `projection` are the queries, the
 * keys and the position queries. The tensor `positionWeightName` maps lag encodings to position keys.
 */
export function computeAttentionWeights(
  network: NetworkBuilder,
  layout: AttentionLayout,
  projection: Value,
  positionWeightName: string,
  queryScale: number,
): Value {
  const { headCount, queryHeadSize, positionHeadSize } = layout;
  const headSizes = [queryHeadSize, queryHeadSize, positionHeadSize];
  network.markCheckpoint('layer.attention_projection', projection);
  const [queries, keys, positionQueries] = network
    .split(
      projection,
      headSizes.map((headSize) => headCount * headSize),
    )
    .map((part, index) => splitHeads(network, part, headCount, headSizes[index]));
  const contentScores = network.addNode('com.microsoft.FusedMatMul', [queries, keys], {
    transB: 1,
    alpha: { float: queryScale },
  });

  const [encodingSize] = network.getShape(positionWeightName).slice(-1);
  const weight = network.addParameter(positionWeightName, [
    headCount * positionHeadSize,
    encodingSize,
  ]);
  const positionKeys = network.addNode('Gemm', [weight, layout.lagEncodings], { transB: 1 });
  const lagScores = network.matMul(
    positionQueries,
    network.reshape(positionKeys, [headCount, positionHeadSize, -1]),
  );

  const scores = network.add(contentScores, convertLagsToKeys(network, layout, lagScores));
  return network.markCheckpoint('layer.attention_weights', network.addNode('Softmax', [scores]));
}

function splitHeads(
  graph: GraphBuilder,
  frames: Value,
  headCount: number,
  headSize: number,
): Value {
  return graph.transpose(graph.reshape(frames, [-1, headCount, headSize]), [1, 0, 2]);
}

/** Averages `values` [frame, head * valueHeadSize] over the frames with each head's weights. */
export function applyAttentionWeights(
  graph: GraphBuilder,
  { headCount, valueHeadSize }: AttentionLayout,
  weights: Value,
  values: Value,
): Value {
  const heads = graph.matMul(weights, splitHeads(graph, values, headCount, valueHeadSize));
  return graph.reshape(graph.transpose(heads, [1, 0, 2]), [-1, headCount * valueHeadSize]);
}
