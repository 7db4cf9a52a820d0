import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import {
  ENCODER_LAYER_COUNT,
  PRIVATE_ENCODER_LAYER_COUNT,
  TAP_LAYER_INDICES,
} from '../modelDimensions';
import { addAttention, addSourceMask, mergeHeads, splitHeads } from './attention';
import { addEmbedding } from './embedding';
import { addFeedForward, addLanguageBottleneck } from './feedForward';
import { addLinear, createProjector } from './linear';
import { NetworkContext, type LanguageWeights } from './networkContext';
import { addNormalization } from './normalization';
import { addRotaryEmbedding } from './rotaryEmbedding';

class EncoderContext extends NetworkContext {
  readonly sourceMask = addSourceMask(this.graph);
  readonly rotateHeads = addRotaryEmbedding(this.graph, ['sentenceCount', 'sourceLength']);
}

function addSelfAttention(context: EncoderContext, input: Value, name: string): Value {
  const { graph, rotateHeads } = context;
  const projectInput = createProjector(context, input);
  const [queries, keys, values] = ['q_proj', 'k_proj', 'v_proj'].map((matrixName) =>
    splitHeads(graph, projectInput(`${name}.${matrixName}`)),
  );
  const attended = addAttention(graph, {
    queries: rotateHeads(addNormalization(context, queries, `${name}.q_norm`)),
    keys: rotateHeads(addNormalization(context, keys, `${name}.k_norm`)),
    values,
    mask: context.sourceMask,
  });
  return addLinear(context, mergeHeads(graph, attended), `${name}.o_proj`);
}

function addEncoderLayer(context: EncoderContext, input: Value, layerIndex: number): Value {
  const { graph } = context;
  const name = `enc_layers.${layerIndex}`;
  const sharedIndex = layerIndex - PRIVATE_ENCODER_LAYER_COUNT;
  const isShared = sharedIndex >= 0;
  const normalizeState = (state: Value, normIndex: number): Value =>
    addNormalization(
      context,
      state,
      isShared ? `enc_lang_norms.${sharedIndex}.${normIndex}` : `${name}.norm${normIndex + 1}`,
    );

  let state = input;
  state = graph.add(
    state,
    addSelfAttention(context, normalizeState(state, 0), `${name}.self_attn`),
  );
  state = graph.add(state, addFeedForward(context, normalizeState(state, 1), `${name}.ffn`));
  if (isShared) {
    state = graph.add(
      state,
      addLanguageBottleneck(context, state, `enc_lang_loras.${sharedIndex}`),
    );
  }
  return graph.markCheckpoint(`${name}.output`, state);
}

/** The source language's graph. Its outputs `tap0` to `tap4` are [sentences, length, 640]. */
export function buildEncoder(weights: LanguageWeights): GraphBuilder {
  const context = new EncoderContext(weights);
  const { graph } = context;
  let hiddenState = graph.markCheckpoint(
    'encoder.embedding',
    addEmbedding(context, 'sourceLength'),
  );
  for (let layerIndex = 0; layerIndex < ENCODER_LAYER_COUNT; layerIndex++) {
    hiddenState = addEncoderLayer(context, hiddenState, layerIndex);
    const tapIndex = TAP_LAYER_INDICES.indexOf(layerIndex);
    if (tapIndex >= 0) {
      const tap = addNormalization(context, hiddenState, 'enc_final_norm');
      graph.addOutput(`tap${tapIndex}`, graph.markCheckpoint(`tap_${tapIndex}`, tap));
    }
  }
  return graph;
}
