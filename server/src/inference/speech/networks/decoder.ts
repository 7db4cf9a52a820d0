import type { Value } from '../../onnx/graphBuilder';
import type { NetworkBuilder } from './networkBuilder';
import { requireEntry } from './weightFile';

/** The width of the embeddings, the LSTM and both projections. */
export const HIDDEN_SIZE = 512;

/** The table stays int8 in the graph; only the gathered rows are dequantised. */
function embedTokens(network: NetworkBuilder, tokenIds: Value): Value {
  const table = requireEntry(network.weights.tensors, 'decoder.embedding.weight');
  if (table.kind !== 'quantized' || table.bits !== 8 || table.groupSize !== HIDDEN_SIZE) {
    throw new Error('decoder.embedding.weight must have 8-bit codes and one scale for each row');
  }
  const codes = network.addConstant(new Int8Array(table.codes), table.shape);
  const scales = network.addConstant(table.scales, [table.scales.length, 1]);
  const rows = network.cast(network.gather(codes, tokenIds), 'float32');
  return network.mul(rows, network.gather(scales, tokenIds));
}

/** Maps embeddings [batch, token, channel] to [batch, channel, position]. */
function applyGroupedConvolution(network: NetworkBuilder, embeddings: Value): Value {
  const [, groupSize] = network.getShape('decoder.conv.weight');
  const inputs = [
    network.transpose(embeddings, [0, 2, 1]),
    network.addParameter('decoder.conv.weight'),
  ];
  return network.addNode('Relu', [
    network.addNode('Conv', inputs, { group: HIDDEN_SIZE / groupSize }),
  ]);
}

function applyGatedConvolution(network: NetworkBuilder, convolved: Value): Value {
  const [, , kernelSize] = network.getShape('decoder.conv2_dw.weight');
  const kernel = network.addParameter('decoder.conv2_dw.weight', [HIDDEN_SIZE, kernelSize]);
  const products = network.mul(convolved, kernel);
  const sums = network.addNode('ReduceSum', [products, network.addIntegers([2])], { keepdims: 0 });
  const filtered = network.add(sums, network.addParameter('decoder.conv2_dw.bias'));
  const [values, gate] = network.applySplitLinear('decoder.conv2_in', filtered, 2);
  const output = network.applyLinear('decoder.conv2_out', network.mul(values, network.silu(gate)));
  return network.mul(output, network.getScalar('decoder.conv2_gate.g'));
}

/** Adds the input `state` and the output `nextState`: the hidden state, then the cell state. */
function applyLstmStep(network: NetworkBuilder, embedding: Value): Value {
  const state = network.addInput('state', 'float32', ['batch', 2 * HIDDEN_SIZE]);
  const [hiddenState, cellState] = network.split(state, [HIDDEN_SIZE, HIDDEN_SIZE]);
  const gates = network.add(
    network.applyAffine('decoder.lstm.weight_ih_l0', 'decoder.lstm.bias_ih_l0', embedding),
    network.applyAffine('decoder.lstm.weight_hh_l0', 'decoder.lstm.bias_hh_l0', hiddenState),
  );
  const [inputGate, forgetGate, candidate, outputGate] = network.split(
    gates,
    Array(4).fill(HIDDEN_SIZE),
  );
  const nextCellState = network.add(
    network.mul(network.sigmoid(forgetGate), cellState),
    network.mul(network.sigmoid(inputGate), network.addNode('Tanh', [candidate])),
  );
  const nextHiddenState = network.mul(
    network.sigmoid(outputGate),
    network.addNode('Tanh', [nextCellState]),
  );
  network.addOutput('nextState', network.concat([nextHiddenState, nextCellState], 1));
  const output = network.applyLinear('decoder.lstm_proj', nextHiddenState);
  return network.mul(output, network.getScalar('decoder.lstm_gate_m.g'));
}

/** Inputs `context` [batch, token], oldest first, and `language` [1]; output `projection`. */
export function buildDecoder(network: NetworkBuilder): NetworkBuilder {
  const context = network.addInput('context', 'int32', ['batch', network.getInteger('context')]);
  const language = network.addInput('language', 'int32', [1]);
  const lastIndex = network.addIntegers(-1);
  const embeddings = embedTokens(network, context);
  const convolved = applyGroupedConvolution(network, embeddings);
  const newest = network.markCheckpoint('decoder.conv', network.gather(convolved, lastIndex, 2));
  const update = network.hasTensor('decoder.lstm_proj.weight')
    ? applyLstmStep(network, network.gather(embeddings, lastIndex, 1))
    : applyGatedConvolution(network, convolved);
  let output = network.add(newest, update);
  if (network.hasTensor('lang_dec.weight')) {
    output = network.add(output, network.gather(network.addParameter('lang_dec.weight'), language));
  }
  network.markCheckpoint('decoder.output', output);
  network.addOutput('projection', network.applyLinear('joiner.decoder_proj', output));
  return network;
}
