import type { Value } from '../../onnx/graphBuilder';
import {
  CACHE_HEAD_COUNT,
  CONTROL_BIT_COUNT,
  HEAD_COUNT,
  HEAD_WIDTH,
  MODEL_WIDTH,
} from '../modelDimensions';
import { addAttention, addSourceMask, mergeHeads, splitHeads } from './attention';
import { addLinear, createProjector } from './linear';
import { NetworkContext } from './networkContext';
import { addNormalization } from './normalization';
import { addRotaryEmbedding } from './rotaryEmbedding';

/** The hidden state is [sentences, rows per sentence, 640], and each row is one hypothesis. */
export class DecoderContext extends NetworkContext {
  readonly sourceMask = addSourceMask(this.graph);
  readonly rotateHeads = addRotaryEmbedding(this.graph, ['rowCount', 1]);
  readonly controlBits = this.graph.addInput('controlBits', 'float32', [1, CONTROL_BIT_COUNT]);
  /** The current position's slice of each cache tensor, in the order of the cache inputs. */
  readonly cacheEntries: Value[] = [];
}

function extendCache({ graph, cacheEntries }: DecoderContext, entry: Value): Value {
  const shape = ['rowCount', CACHE_HEAD_COUNT, 'position', HEAD_WIDTH];
  const past = graph.addInput(`cache${cacheEntries.length}`, 'float32', shape);
  cacheEntries.push(entry);
  return graph.declareShape(graph.concat([past, entry], 2), shape.with(2, 'length'));
}

export function addSelfAttention(context: DecoderContext, input: Value, layerIndex: number): Value {
  const { graph, rotateHeads } = context;
  const name = `dec_layers.${layerIndex}.self_attn`;
  const projectInput = createProjector(context, input);
  const reshapeRows = (value: Value, rowShape: number[]): Value =>
    graph.declareShape(graph.reshape(value, [-1, ...rowShape]), ['rowCount', ...rowShape]);
  const projectHeads = (matrixName: string, headCount: number): Value =>
    reshapeRows(projectInput(`${name}.${matrixName}`), [headCount, 1, HEAD_WIDTH]);

  const queries = addNormalization(context, projectHeads('q_proj', HEAD_COUNT), `${name}.q_norm`);
  const keys = addNormalization(
    context,
    projectHeads('k_proj', CACHE_HEAD_COUNT),
    `${name}.k_norm`,
  );
  // The query heads of one key/value head form its query sequence, so the cache is not repeated.
  const groupedShape = [CACHE_HEAD_COUNT, HEAD_COUNT / CACHE_HEAD_COUNT, HEAD_WIDTH];
  const attended = addAttention(graph, {
    queries: reshapeRows(rotateHeads(queries), groupedShape),
    keys: extendCache(context, rotateHeads(keys)),
    values: extendCache(context, projectHeads('v_proj', CACHE_HEAD_COUNT)),
  });
  const merged = graph.addNode('Reshape', [attended, graph.addNode('Shape', [input])]);
  graph.declareShape(merged, ['sentenceCount', 'rowsPerSentence', MODEL_WIDTH]);
  return addLinear(context, merged, `${name}.o_proj`);
}

/** A sentence's hypotheses form its query sequence, so the memory is not copied for each one. */
export function addCrossAttention(
  context: DecoderContext,
  input: Value,
  layerIndex: number,
): Value {
  const { graph } = context;
  const name = `dec_layers.${layerIndex}.cross_attn`;
  const memoryShape = ['sentenceCount', HEAD_COUNT, 'sourceLength', HEAD_WIDTH];
  const queries = splitHeads(graph, addLinear(context, input, `${name}.q_proj`));
  const attended = addAttention(graph, {
    queries: addNormalization(context, queries, `${name}.q_norm`),
    keys: graph.addInput(`memoryKeys${layerIndex}`, 'float32', memoryShape),
    values: graph.addInput(`memoryValues${layerIndex}`, 'float32', memoryShape),
    mask: context.sourceMask,
  });
  return addLinear(context, mergeHeads(graph, attended), `${name}.o_proj`);
}
