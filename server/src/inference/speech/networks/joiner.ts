import type { Value } from '../../onnx/graphBuilder';
import { HIDDEN_SIZE } from './decoder';
import type { NetworkBuilder } from './networkBuilder';
import { listAllowedTokenIds } from './vocabulary';

const TOP_TOKEN_COUNT = 4;
const MASKED_LOGIT = -10_000;

/** Adds one row for each language, with 0 at the allowed token ids. */
function addTokenMasks(network: NetworkBuilder): Value {
  const languageCount = network.getInteger('n_langs');
  const tokenCount = network.weights.pieces.length;
  const masks = new Float32Array(languageCount * tokenCount).fill(MASKED_LOGIT);
  for (let languageIndex = 0; languageIndex < languageCount; languageIndex++) {
    for (const tokenId of listAllowedTokenIds(network.weights, languageIndex)) {
      masks[languageIndex * tokenCount + tokenId] = 0;
    }
  }
  return network.addConstant(masks, [languageCount, tokenCount]);
}

/** Joins one encoder frame with a batch of decoder projections. Scores are log-probabilities. */
export function buildJoiner(network: NetworkBuilder): NetworkBuilder {
  const encoderProjection = network.addInput('encoderProjection', 'float32', [HIDDEN_SIZE]);
  const decoderProjections = network.addInput('decoderProjections', 'float32', [
    'batch',
    HIDDEN_SIZE,
  ]);
  const language = network.addInput('language', 'int32', [1]);
  const hiddenState = network.addNode('Tanh', [network.add(decoderProjections, encoderProjection)]);

  const logits = network.applyLinear('joiner.output_linear', hiddenState);
  const maskedLogits = network.add(logits, network.gather(addTokenMasks(network), language));
  const topInputs = [
    network.addNode('LogSoftmax', [maskedLogits]),
    network.addIntegers([TOP_TOKEN_COUNT]),
  ];
  const [tokenScores, tokenIds] = network.addMultiOutputNode('TopK', topInputs, 2);
  network.addOutput('tokenScores', tokenScores);
  network.addOutput('tokenIds', network.cast(tokenIds, 'int32'), 'int32');

  const durationLogits = network.applyLinear('joiner.duration_linear', hiddenState);
  network.addOutput('durationScores', network.addNode('LogSoftmax', [durationLogits]));
  return network;
}
