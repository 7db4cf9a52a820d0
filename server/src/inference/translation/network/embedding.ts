import type { Value } from '../../onnx/graphBuilder';
import { EMBEDDING_WIDTH, MODEL_WIDTH } from '../modelDimensions';
import { addFloatProduct } from './linear';
import type { NetworkContext } from './networkContext';

/** The caller looks up the embedding rows, which saves a 25 MB table in every graph. */
export function addEmbedding({ graph, weights }: NetworkContext, lengthDimension: string): Value {
  const shape = ['sentenceCount', lengthDimension, EMBEDDING_WIDTH];
  const tokenRows = graph.addInput('tokenRows', 'float32', shape);
  const projected = addFloatProduct(graph, tokenRows, weights.getMatrix('emb_in_proj'));
  return graph.mul(projected, Math.sqrt(MODEL_WIDTH));
}
