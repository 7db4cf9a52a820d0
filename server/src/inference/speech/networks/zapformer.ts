import type { Value } from '../../onnx/graphBuilder';
import { applySwash } from './activations';
import { countFrames, listFrameIndices, padFrames } from './frameOperations';
import { applyFrontEnd } from './frontEnd';
import type { NetworkBuilder } from './networkBuilder';
import { addPositionTable, encodeZapformerLag } from './positionTables';
import { createStackContext } from './stackContext';
import { applyRmsNorm, applyZapformerLayer } from './zapformerLayer';

const RESIDUAL_SIZE = 256;
const FRONT_END_SCALE = 0.15;
const MAX_DOWNSAMPLING_FACTOR = 4;

/** Downsamples by concatenating adjacent frames, and adds the stack's result to `residual`. */
function applyStack(
  network: NetworkBuilder,
  stackIndex: number,
  residual: Value,
  positionTable: Value,
): Value {
  const prefix = `encoder.encoders.${stackIndex}`;
  const [, inputSize] = network.getShape(`${prefix}.proj.weight`);
  const input = network.applyLinear(`${prefix}.proj`, network.reshape(residual, [-1, inputSize]));
  const stack = createStackContext(network, stackIndex, input, positionTable);
  const frameIndices = network.cast(listFrameIndices(network, input), 'float32');
  const frameOrdinals = network.reshape(network.add(frameIndices, 1), [-1, 1]);
  network.declareShape(frameOrdinals, [stack.frameDimension, 1]);
  const context = { ...stack, frameOrdinals };

  const [skipScale, ...layerScales] = network.getValues(`${prefix}.residual_scales`);
  let sum = network.mul(input, skipScale);
  let frames = network.mul(input, network.getScalar(`${prefix}.input_scale`));
  for (const [layerIndex, layerScale] of layerScales.entries()) {
    frames = applyZapformerLayer({ ...context, prefix: `${prefix}.layers.${layerIndex}` }, frames);
    sum = network.add(sum, network.mul(frames, layerScale));
  }
  const update = network.matMul(sum, network.addParameter(`${prefix}.proj.weight`));
  return network.add(residual, network.reshape(update, [-1, RESIDUAL_SIZE]));
}

/** The Kazakh encoder. Returns frames of 512 channels at 25 Hz. */
export function applyZapformer(
  network: NetworkBuilder,
  features: Value,
  languageEmbedding: Value,
): Value {
  const subsampled = applyFrontEnd(network, features, {
    convolutionIndices: [0, 3, 5],
    applyConvolutionActivation: applySwash,
    applyConvNextActivation: applySwash,
  });
  const embedded = network.add(network.mul(subsampled, FRONT_END_SCALE), languageEmbedding);
  network.markCheckpoint('front_end.output', embedded);

  const positionTable = addPositionTable(network, encodeZapformerLag);
  let residual = padFrames(network, embedded, MAX_DOWNSAMPLING_FACTOR);
  for (let stackIndex = 0; stackIndex < network.getInteger('n_stacks'); stackIndex++) {
    residual = applyStack(network, stackIndex, residual, positionTable);
    network.markCheckpoint(`stack${stackIndex}.output`, residual);
  }

  const evenFrameCount = countFrames(network, padFrames(network, embedded, 2));
  const trimmed = network.slice(residual, 0, 0, evenFrameCount);
  const framePairs = network.reshape(trimmed, [-1, 2 * RESIDUAL_SIZE]);
  return applyRmsNorm(network, 'encoder.out_norm', framePairs, 2 * RESIDUAL_SIZE);
}
