import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import type { NetworkBuilder } from './networkBuilder';

// Every `frames` parameter is a matrix [frameCount, channelCount].

/** Returns an int64 tensor of shape [1]. */
export function countFrames(graph: GraphBuilder, frames: Value): Value {
  return graph.addNode('Shape', [frames], { end: 1 });
}

/** Returns the int64 vector 0, 1, ..., frameCount - 1. */
export function listFrameIndices(graph: GraphBuilder, frames: Value): Value {
  const frameCount = graph.addNode('Squeeze', [countFrames(graph, frames)]);
  return graph.addNode('Range', [graph.addIntegers(0), frameCount, graph.addIntegers(1)]);
}

/** Repeats the last frame until the frame count is a multiple of `factor`. */
export function padFrames(graph: GraphBuilder, frames: Value, factor: number): Value {
  const negatedCount = graph.addNode('Neg', [countFrames(graph, frames)]);
  const paddingCount = graph.addNode('Mod', [negatedCount, graph.addIntegers([factor])]);
  const pads = graph.mul(paddingCount, graph.addIntegers([0, 0, 1, 0]));
  return graph.addNode('Pad', [frames, pads], { mode: 'edge' });
}

/** Returns the mean of the squared channels of each frame, with shape [frameCount, 1]. */
export function computeMeanSquare(graph: GraphBuilder, frames: Value): Value {
  return graph.addNode('ReduceMean', [graph.mul(frames, frames), graph.addIntegers([1])]);
}

/** Convolves each channel over time. A causal kernel ends at the current frame. */
export function applyDepthwiseConvolution(
  network: NetworkBuilder,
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
  return network.reshape(network.transpose(output, [0, 2, 3, 1]), [-1, channelCount]);
}
