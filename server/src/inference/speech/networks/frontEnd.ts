import type { Value } from '../../onnx/graphBuilder';
import type { Activation } from './activations';
import type { NetworkBuilder } from './networkBuilder';

const CHANNEL_COUNT = 128;
const FREQUENCY_COUNT = 19;

/** Strides and pads are in (time, frequency) order. */
const SUBSAMPLING_ATTRIBUTES = [
  { strides: [1, 1], pads: [0, 1, 0, 1] },
  { strides: [2, 2], pads: [0, 0, 0, 0] },
  { strides: [1, 2], pads: [0, 0, 0, 0] },
];

interface FrontEndOptions {
  /** The indices in the tensor names of the three subsampling convolutions. */
  convolutionIndices: number[];
  applyConvolutionActivation: Activation;
  applyConvNextActivation: Activation;
}

function applyConvolution(
  network: NetworkBuilder,
  name: string,
  image: Value,
  attributes: Record<string, number | number[]>,
): Value {
  const weight = network.addParameter(`encoder_embed.${name}.weight`);
  const bias = network.addParameter(`encoder_embed.${name}.bias`);
  return network.addNode('Conv', [image, weight, bias], attributes);
}

/** Converts [1, channel, time, frequency] to [time * frequency, channel]. */
function flattenImage(network: NetworkBuilder, image: Value): Value {
  return network.reshape(network.transpose(image, [0, 2, 3, 1]), [-1, CHANNEL_COUNT]);
}

/** Returns [time, frequency, channel]. */
function applyConvNext(network: NetworkBuilder, image: Value, applyActivation: Activation): Value {
  const filtered = applyConvolution(network, 'convnext.depthwise_conv', image, {
    group: CHANNEL_COUNT,
    pads: [3, 3, 3, 3],
  });
  const prefix = 'encoder_embed.convnext.pointwise_conv';
  const expanded = network.applyLinear(`${prefix}1`, flattenImage(network, filtered));
  const update = network.applyLinear(`${prefix}2`, applyActivation(network, expanded));
  const output = network.add(flattenImage(network, image), update);
  return network.reshape(output, [-1, FREQUENCY_COUNT, CHANNEL_COUNT]);
}

/** Subsamples log-mel features at 100 Hz to frames at 50 Hz. */
export function applyFrontEnd(
  network: NetworkBuilder,
  features: Value,
  options: FrontEndOptions,
): Value {
  let image = network.addNode('Unsqueeze', [features, network.addIntegers([0, 1])]);
  for (const [index, attributes] of SUBSAMPLING_ATTRIBUTES.entries()) {
    image = applyConvolution(
      network,
      `conv.${options.convolutionIndices[index]}`,
      image,
      attributes,
    );
    image = options.applyConvolutionActivation(network, image);
    network.markCheckpoint(`front_end.conv${index + 1}`, image);
  }
  const mixed = applyConvNext(network, image, options.applyConvNextActivation);
  network.markCheckpoint('front_end.convnext', mixed);
  const channelMajor = network.transpose(mixed, [0, 2, 1]);
  const frames = network.reshape(channelMajor, [-1, CHANNEL_COUNT * FREQUENCY_COUNT]);
  return network.markCheckpoint(
    'front_end.linear',
    network.applyLinear('encoder_embed.out', frames),
  );
}
