import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import {
  CONTROL_BIT_COUNT,
  DECODER_LAYER_COUNT,
  MODEL_WIDTH,
  PADDING_ID,
  SHARED_DECODER_LAYER_COUNT,
  VOCABULARY_SIZE,
  MASKED_SCORE,
} from '../modelDimensions';
import { addCrossAttention, addSelfAttention, DecoderContext } from './decoderAttention';
import { addEmbedding } from './embedding';
import { addFeedForward, addLanguageBottleneck } from './feedForward';
import { addFloatProduct, addLinear } from './linear';
import type { LanguageWeights } from './networkContext';
import { addNormalization } from './normalization';

/** Sums the rows of the set control bits. The table `name` holds one block of rows for each layer. */
function addControlTerm(context: DecoderContext, name: string, layerIndex: number): Value {
  const { graph, weights, controlBits } = context;
  const blockLength = CONTROL_BIT_COUNT * MODEL_WIDTH;
  const { values } = weights.getMatrix(name);
  const block = values.slice(layerIndex * blockLength, (layerIndex + 1) * blockLength);
  return graph.matMul(controlBits, graph.addConstant(block, [CONTROL_BIT_COUNT, MODEL_WIDTH]));
}

function addDecoderLayer(context: DecoderContext, input: Value, layerIndex: number): Value {
  const { graph } = context;
  const name = `dec_layers.${layerIndex}`;
  const isShared = layerIndex < SHARED_DECODER_LAYER_COUNT;
  const [selfAttentionGain, crossAttentionGain, feedForwardGain] = [0, 1, 2].map((normIndex) =>
    isShared ? `dec_lang_norms.${layerIndex}.${normIndex}` : `${name}.norm${normIndex + 1}`,
  );

  let state = input;
  const normalizeState = (gainName: string): Value => addNormalization(context, state, gainName);
  state = graph.add(
    state,
    addSelfAttention(context, normalizeState(selfAttentionGain), layerIndex),
  );
  state = graph.add(
    state,
    addCrossAttention(context, normalizeState(crossAttentionGain), layerIndex),
  );
  state = graph.add(state, addFeedForward(context, normalizeState(feedForwardGain), `${name}.ffn`));
  if (isShared) {
    state = graph.add(state, addLanguageBottleneck(context, state, `dec_lang_loras.${layerIndex}`));
  }
  return graph.markCheckpoint(`${name}.output`, state);
}

function addOutputDistribution(context: DecoderContext, finalState: Value): Value {
  const { graph, weights } = context;
  const outputEmbedding = addFloatProduct(graph, finalState, weights.getMatrix('emb_out_proj'));
  const logits = addLinear(context, outputEmbedding, 'token_emb');
  graph.markCheckpoint('decoder.logits', logits);
  const paddingPenalty = new Float32Array(VOCABULARY_SIZE);
  paddingPenalty[PADDING_ID] = MASKED_SCORE;
  return graph.addNode('LogSoftmax', [graph.add(logits, graph.addConstant(paddingPenalty))]);
}

/** The target language's graph that computes one token's `logProbabilities` for every row. */
export function buildDecoderStep(weights: LanguageWeights): GraphBuilder {
  const context = new DecoderContext(weights);
  const { graph } = context;
  const embedding = addEmbedding(context, 'rowsPerSentence');
  let hiddenState = graph.add(embedding, addControlTerm(context, 'dec_ctrl_emb', 0));
  graph.markCheckpoint('decoder.embedding', hiddenState);
  for (let layerIndex = 0; layerIndex < DECODER_LAYER_COUNT; layerIndex++) {
    hiddenState = addDecoderLayer(context, hiddenState, layerIndex);
    if (layerIndex === DECODER_LAYER_COUNT - 1) {
      hiddenState = addNormalization(context, hiddenState, 'dec_final_norm');
    }
    hiddenState = graph.add(hiddenState, addControlTerm(context, 'dec_ctrl_layer_emb', layerIndex));
  }
  graph.markCheckpoint('decoder.final_state', hiddenState);
  graph.addOutput('logProbabilities', addOutputDistribution(context, hiddenState));
  graph.addOutput('cacheEntries', graph.concat(context.cacheEntries, 0));
  return graph;
}
