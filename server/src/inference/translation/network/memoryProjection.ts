import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import { DECODER_LAYER_COUNT, MODEL_WIDTH, TAP_LAYER_INDICES } from '../modelDimensions';
import { splitHeads } from './attention';
import { createProjector } from './linear';
import { NetworkContext, type LanguageWeights } from './networkContext';
import { addNormalization } from './normalization';

/** Weights the taps with the softmax of the layer's row of `depth_logits`. */
function mixTaps({ graph, weights }: NetworkContext, taps: Value[], layerIndex: number): Value {
  const exponentials = weights
    .getMatrix('depth_logits')
    .values.slice(layerIndex * taps.length, (layerIndex + 1) * taps.length)
    .map(Math.exp);
  const total = exponentials.reduce((sum, value) => sum + value);
  const weightedTaps = taps.map((tap, index) => graph.mul(tap, exponentials[index] / total));
  return graph.markCheckpoint(`memory_${layerIndex}`, graph.addNode('Sum', weightedTaps));
}

/** The target language's graph that turns the taps into every layer's cross-attention memory. */
export function buildMemoryProjection(weights: LanguageWeights): GraphBuilder {
  const context = new NetworkContext(weights);
  const { graph } = context;
  const taps = TAP_LAYER_INDICES.map((_layerIndex, tapIndex) =>
    graph.addInput(`tap${tapIndex}`, 'float32', ['sentenceCount', 'sourceLength', MODEL_WIDTH]),
  );
  for (let layerIndex = 0; layerIndex < DECODER_LAYER_COUNT; layerIndex++) {
    const name = `dec_layers.${layerIndex}.cross_attn`;
    const projectMemory = createProjector(context, mixTaps(context, taps, layerIndex));
    const keys = splitHeads(graph, projectMemory(`${name}.k_proj`));
    graph.addOutput(`memoryKeys${layerIndex}`, addNormalization(context, keys, `${name}.k_norm`));
    graph.addOutput(
      `memoryValues${layerIndex}`,
      splitHeads(graph, projectMemory(`${name}.v_proj`)),
    );
  }
  return graph;
}
