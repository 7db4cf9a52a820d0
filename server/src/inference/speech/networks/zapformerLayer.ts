import type { Value } from '../../onnx/graphBuilder';
import { applyAttentionWeights, computeAttentionWeights } from './attention';
import { applyDepthwiseConvolution } from './depthwiseConvolution';
import { computeMeanSquare } from './frameOperations';
import type { NetworkBuilder } from './networkBuilder';
import type { StackContext } from './stackContext';

const MIN_MEAN_SQUARE = 1e-12;
const CONVOLUTION_INPUT_SCALE = 3;
const UPDATE_SCALE = 0.25;
const BALLAST_FRAME_SCALE = 100;
const OUTPUT_LIMIT = 5;

interface LayerContext extends StackContext {
  /** The prefix of the layer's tensor names. */
  prefix: string;
  /** The float32 column 1, 2, ..., frameCount. */
  frameOrdinals: Value;
}

export function applyRmsNorm(
  network: NetworkBuilder,
  prefix: string,
  frames: Value,
  channelCount: number,
): Value {
  const scales = new Float32Array(channelCount).fill(network.getScalar(`${prefix}.scale`));
  const epsilon = Math.max(network.getScalar(`${prefix}.eps`) ** 2, MIN_MEAN_SQUARE);
  return network.addNode('RMSNormalization', [frames, network.addConstant(scales)], {
    epsilon: { float: epsilon },
  });
}

function computeRunningSum(network: NetworkBuilder, frames: Value): Value {
  return network.addNode('CumSum', [frames, network.addIntegers(0)]);
}

function computeWeightedMean(context: LayerContext, moduleName: string, frames: Value): Value {
  const { network, prefix, frameOrdinals } = context;
  const runningMean = network.div(computeRunningSum(network, frames), frameOrdinals);
  const weights = network.addParameter(`${prefix}.${moduleName}.weighted_mean.weights`);
  return network.mul(runningMean, weights);
}

function applyFeedForward({ network, prefix }: LayerContext, name: string, frames: Value): Value {
  const hiddenState = network.silu(network.applyLinear(`${prefix}.${name}.in_proj`, frames));
  return network.applyLinear(`${prefix}.${name}.out_proj`, hiddenState);
}

/** The weights come from `layerInput` and the values from `frames`. */
function applySelfAttention(context: LayerContext, layerInput: Value, frames: Value): Value {
  const { network, channelCount, queryHeadSize } = context;
  const prefix = `${context.prefix}.self_attn`;
  const normalized = applyRmsNorm(network, `${prefix}.in_norm`, layerInput, channelCount);
  network.markCheckpoint('layer.in_norm', normalized);
  const weights = computeAttentionWeights(
    context,
    network.applyLinear(`${prefix}.qkp_in_proj`, normalized),
    `${prefix}.rel_pos.weight`,
    1 / Math.sqrt(queryHeadSize),
  );
  const [ungated, inputGate, outputGate] = network.applySplitLinear(
    `${prefix}.vg_in_proj`,
    frames,
    3,
  );
  const values = network.mul(ungated, network.sigmoid(inputGate));
  const mixed = network.add(
    applyAttentionWeights(context, weights, values),
    computeWeightedMean(context, 'self_attn', values),
  );
  return network.applyLinear(`${prefix}.out_proj`, network.mul(mixed, network.sigmoid(outputGate)));
}

function applyConvolutionModule(context: LayerContext, frames: Value): Value {
  const { network } = context;
  const prefix = `${context.prefix}.conv_module`;
  const scaled = network.mul(frames, CONVOLUTION_INPUT_SCALE);
  const [values, gate] = network.applySplitLinear(`${prefix}.in_proj`, scaled, 2);
  const mixed = network.add(
    applyDepthwiseConvolution(context, `${prefix}.depthwise_conv`, values, 'causal'),
    computeWeightedMean(context, 'conv_module', values),
  );
  const gated = network.mul(mixed, network.sigmoid(gate));
  return network.applyLinear(`${prefix}.out_proj`, network.silu(gated));
}

/** Normalises each frame by the power of all frames up to it, starting from a learned prior. */
function applyCausalNorm(context: LayerContext, frames: Value): Value {
  const { network, prefix, frameOrdinals } = context;
  const getScalar = (name: string): number => network.getScalar(`${prefix}.norm.${name}`);
  const priorFrameCount = BALLAST_FRAME_SCALE * Math.abs(getScalar('ballast_frames'));
  const priorEnergy = Math.max(priorFrameCount * getScalar('ballast_rms') ** 2, MIN_MEAN_SQUARE);
  const energy = computeRunningSum(network, computeMeanSquare(network, frames));
  const inversePower = network.div(
    network.add(frameOrdinals, priorFrameCount),
    network.add(energy, priorEnergy),
  );
  const scale = network.mul(network.addNode('Sqrt', [inversePower]), getScalar('scale'));
  const normalized = network.mul(frames, network.add(scale, getScalar('offset')));
  return network.addNode('Clip', [normalized, -OUTPUT_LIMIT, OUTPUT_LIMIT]);
}

export function applyZapformerLayer(context: LayerContext, input: Value): Value {
  const { network, prefix } = context;
  let frames = network.markCheckpoint('layer.input', input);
  const addResidual = (moduleName: string, update: Value): void => {
    frames = network.add(frames, network.markCheckpoint(`layer.${moduleName}`, update));
  };

  addResidual('feed_forward1', applyFeedForward(context, 'feed_forward1', frames));
  addResidual('self_attn', applySelfAttention(context, input, frames));
  if (network.hasTensor(`${prefix}.conv_module.in_proj.weight`)) {
    addResidual('conv_module', applyConvolutionModule(context, frames));
    addResidual('feed_forward2', applyFeedForward(context, 'feed_forward2', frames));
  }
  const interpolated = network.add(input, network.mul(network.sub(frames, input), UPDATE_SCALE));
  network.markCheckpoint('layer.interpolation', interpolated);
  return network.markCheckpoint('layer.output', applyCausalNorm(context, interpolated));
}
