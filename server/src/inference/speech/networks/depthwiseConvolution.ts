import type { Value } from '../../onnx/graphBuilder';
import type { StackContext } from './stackContext';

/** Convolves each channel over time. A causal kernel ends at the current frame. */
export function applyDepthwiseConvolution(
  { network, frameDimension }: StackContext,
  prefix: string,
  frames: Value,
  alignment: 'causal' | 'centered',
): Value {
  const [channelCount, , kernelSize] = network.getShape(`${prefix}.weight`);
  const rightPadding = alignment === 'causal' ? 0 : (kernelSize - 1) / 2;
  // ONNX Runtime has a vectorised depthwise kernel for 2-D images only.
  const image = network.transpose(network.reshape(frames, [1, 1, -1, channelCount]), [0, 3, 1, 2]);
  const inputs = [
    image,
    network.addParameter(`${prefix}.weight`, [channelCount, 1, 1, kernelSize]),
  ];
  if (network.hasTensor(`${prefix}.bias`)) inputs.push(network.addParameter(`${prefix}.bias`));
  const output = network.addNode('Conv', inputs, {
    group: channelCount,
    pads: [0, kernelSize - 1 - rightPadding, 0, rightPadding],
  });
  const outputFrames = network.reshape(network.transpose(output, [0, 2, 3, 1]), [-1, channelCount]);
  return network.declareShape(outputFrames, [frameDimension, channelCount]);
}
