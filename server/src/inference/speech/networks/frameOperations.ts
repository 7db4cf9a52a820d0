import type { GraphBuilder, Value } from '../../onnx/graphBuilder';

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
