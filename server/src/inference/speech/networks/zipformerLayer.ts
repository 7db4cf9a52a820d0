import type { Value } from '../../onnx/graphBuilder';
import { applySwooshL } from './activations';
import { applyAttentionWeights, computeAttentionWeights } from './attention';
import { computeMeanSquare } from './frameOperations';
import type { NetworkBuilder } from './networkBuilder';
import { applyZipformerConvolution } from './zipformerConvolution';
import type { ZipformerStackContext } from './zipformerConvolution';

/** Three modules of a layer share its attention weights. */
interface LayerContext extends ZipformerStackContext {
  attentionWeights: Value;
}

type ResidualModule = (context: LayerContext, prefix: string, frames: Value) => Value;

/** The bias is subtracted in the denominator only. */
export function applyBiasNorm(network: NetworkBuilder, prefix: string, frames: Value): Value {
  const centered = network.sub(frames, network.addParameter(`${prefix}.bias`));
  const rootMeanSquare = network.addNode('Sqrt', [computeMeanSquare(network, centered)]);
  const scale = Math.exp(network.getScalar(`${prefix}.log_scale`));
  return network.mul(frames, network.div(scale, rootMeanSquare));
}

/** Interpolates each channel between a module's `input` and `output`. */
export function applyBypass(
  network: NetworkBuilder,
  prefix: string,
  input: Value,
  output: Value,
): Value {
  const scales = network.addParameter(`${prefix}.bypass_scale`);
  return network.add(input, network.mul(network.sub(output, input), scales));
}

function applyFeedForward({ network }: LayerContext, prefix: string, frames: Value): Value {
  const hiddenState = applySwooshL(network, network.applyLinear(`${prefix}.in_proj`, frames));
  return network.applyLinear(`${prefix}.out_proj`, hiddenState);
}

function applyNonlinearAttention(context: LayerContext, prefix: string, frames: Value): Value {
  const { network, attentionWeights } = context;
  const [inputGate, values, outputGate] = network.applySplitLinear(`${prefix}.in_proj`, frames, 3);
  const firstHeadWeights = network.gather(attentionWeights, network.addIntegers(0));
  const gated = network.mul(values, network.addNode('Tanh', [inputGate]));
  const mixed = network.matMul(firstHeadWeights, gated);
  return network.applyLinear(`${prefix}.out_proj`, network.mul(mixed, outputGate));
}

function applySelfAttention(context: LayerContext, prefix: string, frames: Value): Value {
  const { network, attentionWeights } = context;
  const values = network.applyLinear(`${prefix}.in_proj`, frames);
  const mixed = applyAttentionWeights(context, attentionWeights, values);
  return network.applyLinear(`${prefix}.out_proj`, mixed);
}

export function applyZipformerLayer(
  stack: ZipformerStackContext,
  prefix: string,
  input: Value,
): Value {
  const { network } = stack;
  const projection = network.applyLinear(`${prefix}.self_attn_weights.in_proj`, input);
  const positionWeightName = `${prefix}.self_attn_weights.linear_pos.weight`;
  const attentionWeights = computeAttentionWeights(stack, projection, positionWeightName, 1);
  let frames = input;
  const addResidual = (moduleName: string, applyModule: ResidualModule): void => {
    const update = applyModule({ ...stack, attentionWeights }, `${prefix}.${moduleName}`, frames);
    frames = network.add(frames, network.markCheckpoint(`layer.${moduleName}`, update));
  };

  addResidual('feed_forward1', applyFeedForward);
  addResidual('nonlin_attention', applyNonlinearAttention);
  addResidual('self_attn1', applySelfAttention);
  addResidual('conv_module1', applyZipformerConvolution);
  addResidual('feed_forward2', applyFeedForward);
  frames = applyBypass(network, `${prefix}.bypass_mid`, input, frames);
  network.markCheckpoint('layer.bypass_mid', frames);
  addResidual('self_attn2', applySelfAttention);
  addResidual('conv_module2', applyZipformerConvolution);
  addResidual('feed_forward3', applyFeedForward);
  frames = network.markCheckpoint('layer.norm', applyBiasNorm(network, `${prefix}.norm`, frames));
  frames = applyBypass(network, `${prefix}.bypass`, input, frames);
  return network.markCheckpoint('layer.output', frames);
}
