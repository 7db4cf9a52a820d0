import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { fromBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';

import { ByteReader } from '../../onnx/byteReader';
import type { Value } from '../../onnx/graphBuilder';
import { countElements } from '../../onnx/tensorLayout';
import { NetworkBuilder } from './networkBuilder';
import type { WeightFile } from './weightFile';
import type { WeightTensor } from './weightTensor';

/** Each window of 32 ms is preceded by the last samples of the previous window. */
export const WINDOW_LENGTH = 512;
export const WINDOW_OVERLAP = 64;

const STFT_STRIDE = 128;
const STFT_BIN_COUNT = 129;
const ENCODER_STRIDES = [1, 2, 2, 1];
const LSTM_SIZE = 128;
/** The weights order the gates input, forget, cell, output; ONNX input, output, forget, cell. */
const LSTM_GATE_ORDER = [0, 3, 1, 2];

/** Reads the tensors of the 16 kHz branch of Silero VAD's ONNX file. */
async function readSileroWeights(path: string): Promise<WeightFile> {
  const model = fromBinary(ModelProtoSchema, gunzipSync(await readFile(path)));
  const attributes = model.graph?.node.flatMap((node) => node.attribute);
  const branch = attributes?.find(({ name }) => name === 'then_branch')?.g;
  const tensors = new Map<string, WeightTensor>();
  for (const { name, dims, rawData } of branch?.initializer ?? []) {
    const shape = dims.map(Number);
    const values = new ByteReader(rawData).readFloat32Array(countElements(shape));
    tensors.set(name.replace('16k/', ''), { kind: 'float', shape, values });
  }
  return { tensors, integers: new Map(), texts: new Map(), pieces: [] };
}

/** Convolves `image` [1, channel, position, window] over the positions within each window. */
function convolveWindows(
  network: NetworkBuilder,
  image: Value,
  [weightName, biasName]: string[],
  stride: number,
  padding: number,
): Value {
  const weight = network.addParameter(weightName, [...network.getShape(weightName), 1]);
  const bias = biasName ? network.addParameter(biasName) : null;
  return network.addNode('Conv', [image, weight, bias], {
    strides: [stride, 1],
    pads: [padding, 0, padding, 0],
  });
}

function computeMagnitudeSpectrum(network: NetworkBuilder, windows: Value): Value {
  const pads = network.addIntegers([0, 0, 0, WINDOW_OVERLAP]);
  const padded = network.addNode('Pad', [windows, pads], { mode: 'reflect' });
  const image = network.addNode('Unsqueeze', [
    network.transpose(padded, [1, 0]),
    network.addIntegers([0, 1]),
  ]);
  const spectrum = convolveWindows(network, image, ['stft.forward_basis_buffer'], STFT_STRIDE, 0);
  const squares = network.split(
    network.mul(spectrum, spectrum),
    [STFT_BIN_COUNT, STFT_BIN_COUNT],
    1,
  );
  return network.addNode('Sqrt', [network.addNode('Add', squares)]);
}

function applyLstm(network: NetworkBuilder, sequence: Value): Value {
  const addGateParameter = (name: string, shape: number[]): Value => {
    const gates = network.reshape(network.addParameter(`decoder.rnn.${name}`), [4, -1]);
    return network.reshape(network.gather(gates, network.addIntegers(LSTM_GATE_ORDER)), shape);
  };
  const weights = ['weight_ih', 'weight_hh'].map((name) =>
    addGateParameter(name, [1, -1, LSTM_SIZE]),
  );
  const biases = ['bias_ih', 'bias_hh'].map((name) => addGateParameter(name, [1, -1]));
  const inputs = [sequence, ...weights, network.concat(biases, 1)];
  return network.reshape(network.addNode('LSTM', inputs, { hidden_size: LSTM_SIZE }), [
    -1,
    LSTM_SIZE,
  ]);
}

/**
 * Rebuilds Silero VAD so that one run covers a whole recording; the original graph needs a run for
 * each window. Input `windows` [window, sample]; output `probabilities` [window, 1].
 */
export async function buildVoiceActivityNetwork(modelPath: string): Promise<NetworkBuilder> {
  const network = new NetworkBuilder(await readSileroWeights(modelPath), 'float');
  const windows = network.addInput('windows', 'float32', [
    'window',
    WINDOW_OVERLAP + WINDOW_LENGTH,
  ]);
  let image = computeMagnitudeSpectrum(network, windows);
  for (const [index, stride] of ENCODER_STRIDES.entries()) {
    const names = ['weight', 'bias'].map((name) => `encoder.${index}.reparam_conv.${name}`);
    image = network.addNode('Relu', [convolveWindows(network, image, names, stride, 1)]);
  }
  const sequence = network.transpose(network.reshape(image, [LSTM_SIZE, 1, -1]), [2, 1, 0]);
  const hiddenStates = network.addNode('Relu', [applyLstm(network, sequence)]);
  const logits = network.applyLinear('decoder.decoder.2', hiddenStates);
  network.addOutput('probabilities', network.sigmoid(logits));
  return network;
}
