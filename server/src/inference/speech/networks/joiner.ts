import { HIDDEN_SIZE } from './decoder';
import { selectRows } from './selectRows';
import type { NetworkBuilder } from './networkBuilder';
import { listAllowedTokenIds } from './vocabulary';

/**
 * Joins one encoder frame with a batch of decoder projections. Scores are log-probabilities. The
 * output layer keeps only the rows of the tokens that `languageIndex` allows.
 */
export function buildJoiner(network: NetworkBuilder, languageIndex: number): NetworkBuilder {
  const encoderProjection = network.addInput('encoderProjection', 'float32', [HIDDEN_SIZE]);
  const decoderProjections = network.addInput('decoderProjections', 'float32', [
    'batch',
    HIDDEN_SIZE,
  ]);
  const topTokenCount = network.addInput('topTokenCount', 'int64', [1]);
  const hiddenState = network.addNode('Tanh', [network.add(decoderProjections, encoderProjection)]);

  const allowedIds = listAllowedTokenIds(network.weights, languageIndex);
  const logits = network.applyMatrix(hiddenState, {
    outputSize: allowedIds.length,
    weight: selectRows(network.getValues('joiner.output_linear.weight'), HIDDEN_SIZE, allowedIds),
    bias: selectRows(network.getValues('joiner.output_linear.bias'), 1, allowedIds),
  });
  const topInputs = [network.addNode('LogSoftmax', [logits]), topTokenCount];
  const [tokenScores, rowIndices] = network.addMultiOutputNode('TopK', topInputs, 2);
  const tokenIds = network.gather(network.addConstant(Int32Array.from(allowedIds)), rowIndices);
  network.addOutput('tokenScores', tokenScores);
  network.addOutput('tokenIds', tokenIds, 'int32');

  const durationLogits = network.applyLinear('joiner.duration_linear', hiddenState);
  network.addOutput('durationScores', network.addNode('LogSoftmax', [durationLogits]));
  return network;
}
