import type { Value } from '../../onnx/graphBuilder';
import { applySwooshL, applySwooshR } from './activations';
import { listFrameIndices, padFrames } from './frameOperations';
import { applyFrontEnd } from './frontEnd';
import type { NetworkBuilder } from './networkBuilder';
import { addPositionTable, encodeZipformerLag } from './positionTables';
import { createStackContext } from './stackContext';
import { computeEdgeRowIndices } from './zipformerConvolution';
import { applyBiasNorm, applyBypass, applyZipformerLayer } from './zipformerLayer';

interface FrameMatrix {
  frames: Value;
  channelCount: number;
}

/** Replaces each group of adjacent frames by a learned weighted mean. */
function downsampleFrames(network: NetworkBuilder, prefix: string, input: FrameMatrix): Value {
  const [factor] = network.getShape(`${prefix}.bias`);
  const weights = network.addNode('Softmax', [network.addParameter(`${prefix}.bias`)]);
  const padded = padFrames(network, input.frames, factor);
  return network.matMul(weights, network.reshape(padded, [-1, factor, input.channelCount]));
}

function applyLayers(
  network: NetworkBuilder,
  stackIndex: number,
  prefix: string,
  input: Value,
  positionTable: Value,
): Value {
  const kernelSize = network.getInteger(`cnn_module_kernel.${stackIndex}`);
  const layerCount = network.getInteger(`num_encoder_layers.${stackIndex}`);
  const context = {
    ...createStackContext(network, stackIndex, input, positionTable),
    edgeRowIndices: computeEdgeRowIndices(network, input, kernelSize),
  };
  let frames = input;
  for (let layerIndex = 0; layerIndex < layerCount; layerIndex++) {
    frames = applyZipformerLayer(context, `${prefix}.layers.${layerIndex}`, frames);
  }
  return frames;
}

/** Stack 0 runs at 50 Hz. The others downsample, and upsample again by repeating frames. */
function applyStack(
  network: NetworkBuilder,
  stackIndex: number,
  input: FrameMatrix,
  positionTable: Value,
): Value {
  const prefix = `encoder.encoders.${stackIndex}`;
  if (stackIndex === 0) return applyLayers(network, 0, prefix, input.frames, positionTable);

  const downsampled = downsampleFrames(network, `${prefix}.downsample`, input);
  network.markCheckpoint(`stack${stackIndex}.downsampled`, downsampled);
  const output = applyLayers(network, stackIndex, `${prefix}.encoder`, downsampled, positionTable);
  const factor = network.addIntegers(network.getInteger(`downsampling_factor.${stackIndex}`));
  const sourceIndices = network.div(listFrameIndices(network, input.frames), factor);
  const upsampled = network.gather(output, sourceIndices);
  return applyBypass(network, `${prefix}.out_combiner`, input.frames, upsampled);
}

/** Appends zero channels or, with a negative padding, removes the last channels. */
function resizeChannels(
  network: NetworkBuilder,
  input: FrameMatrix,
  channelCount: number,
): FrameMatrix {
  const pads = network.addIntegers([0, 0, 0, channelCount - input.channelCount]);
  return { frames: network.addNode('Pad', [input.frames, pads]), channelCount };
}

/** Takes each channel from the last stack that has it. */
function combineStackOutputs(network: NetworkBuilder, outputs: FrameMatrix[]): FrameMatrix {
  const blocks: Value[] = [];
  let channelCount = 0;
  for (const output of outputs.toReversed()) {
    if (output.channelCount <= channelCount) continue;
    blocks.push(network.slice(output.frames, 1, channelCount, output.channelCount));
    channelCount = output.channelCount;
  }
  return { frames: network.concat(blocks, 1), channelCount };
}

/** The Chinese, English and Russian encoder. Returns frames of 512 channels at 25 Hz. */
export function applyZipformer(
  network: NetworkBuilder,
  features: Value,
  languageEmbedding: Value,
): Value {
  const subsampled = applyFrontEnd(network, features, {
    convolutionIndices: [0, 4, 7],
    applyConvolutionActivation: applySwooshR,
    applyConvNextActivation: applySwooshL,
  });
  const normalized = applyBiasNorm(network, 'encoder_embed.out_norm', subsampled);
  const embedded = network.add(normalized, languageEmbedding);
  network.markCheckpoint('front_end.output', embedded);

  const positionTable = addPositionTable(network, encodeZipformerLag);
  const outputs: FrameMatrix[] = [];
  let current = { frames: embedded, channelCount: network.getInteger('encoder_dim.0') };
  for (let stackIndex = 0; stackIndex < network.getInteger('n_stacks'); stackIndex++) {
    const input = resizeChannels(network, current, network.getInteger(`encoder_dim.${stackIndex}`));
    current = { ...input, frames: applyStack(network, stackIndex, input, positionTable) };
    network.markCheckpoint(`stack${stackIndex}.output`, current.frames);
    outputs.push(current);
  }
  const combined = combineStackOutputs(network, outputs);
  return downsampleFrames(network, 'encoder.downsample_output', combined);
}
