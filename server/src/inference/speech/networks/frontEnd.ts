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

/** Converts [1, channel, time, frequency] to [time, frequency, channel]. */
function moveChannelsLast(network: NetworkBuilder, image: Value): Value {
  const frameShape = [FREQUENCY_COUNT, CHANNEL_COUNT];
  const frames = network.reshape(network.transpose(image, [0, 2, 3, 1]), [-1, ...frameShape]);
  return network.declareShape(frames, ['frame', ...frameShape]);
}

/** Returns [time, frequency, channel]. */
function applyConvNext(network: NetworkBuilder, image: Value, applyActivation: Activation): Value {
  const attributes = { group: CHANNEL_COUNT, pads: [3, 3, 3, 3] };
  const convolved = applyConvolution(network, 'convnext.depthwise_conv', image, attributes);
  const filtered = moveChannelsLast(network, convolved);
  // One frequency at a time, the activations of the wide hidden layer fit in the CPU cache.
  const updates = Array.from({ length: FREQUENCY_COUNT }, (_, frequencyIndex) => {
    const band = network.gather(filtered, network.addIntegers(frequencyIndex), 1);
    const expanded = network.applyLinear('encoder_embed.convnext.pointwise_conv1', band);
    const hiddenState = applyActivation(network, expanded);
    return network.applyLinear('encoder_embed.convnext.pointwise_conv2', hiddenState);
  });
  const update = network.reshape(network.concat(updates, 1), [0, FREQUENCY_COUNT, CHANNEL_COUNT]);
  return network.add(moveChannelsLast(network, image), update);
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
    network.declareShape(image, [1, `channel${index}`, `time${index}`, `frequency${index}`]);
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
