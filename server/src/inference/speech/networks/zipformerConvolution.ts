import type { Value } from '../../onnx/graphBuilder';
import { transposeMatrix } from '../../onnx/tensorLayout';
import { applySwooshR } from './activations';
import { applyDepthwiseConvolution } from './depthwiseConvolution';
import { countFrames, listFrameIndices } from './frameOperations';
import type { NetworkBuilder } from './networkBuilder';
import type { StackContext } from './stackContext';

/**
 * The centred convolution has a learned gain for the first and the last `kernelSize` frames. Its
 * table holds those two blocks of rows with one zero row between them, for all other frames.
 */
interface EdgeRowIndices {
  start: Value;
  end: Value;
}

export interface ZipformerStackContext extends StackContext {
  edgeRowIndices: EdgeRowIndices;
}

export function computeEdgeRowIndices(
  network: NetworkBuilder,
  frames: Value,
  kernelSize: number,
): EdgeRowIndices {
  const frameIndices = listFrameIndices(network, frames);
  const zeroRowIndex = network.addIntegers(kernelSize);
  const rowCount = network.addIntegers(2 * kernelSize + 1);
  const endOffset = network.sub(rowCount, countFrames(network, frames));
  return {
    start: network.addNode('Min', [frameIndices, zeroRowIndex]),
    end: network.addNode('Max', [network.add(frameIndices, endOffset), zeroRowIndex]),
  };
}

/** Returns [frameCount, channelCount] from the tensor `name` [2, channelCount, kernelSize]. */
export function computeEdgeGain(
  network: NetworkBuilder,
  name: string,
  rowIndices: EdgeRowIndices,
): Value {
  const [, channelCount, kernelSize] = network.getShape(name);
  const scales = network.getValues(name);
  const blockSize = channelCount * kernelSize;
  const rows = new Float32Array(scales.length + channelCount);
  rows.set(transposeMatrix(scales.subarray(0, blockSize), channelCount));
  rows.set(transposeMatrix(scales.subarray(blockSize), channelCount), blockSize + channelCount);
  const table = network.addConstant(rows, [2 * kernelSize + 1, channelCount]);
  const startGain = network.gather(table, rowIndices.start);
  return network.add(network.add(startGain, network.gather(table, rowIndices.end)), 1);
}

export function applyZipformerConvolution(
  context: ZipformerStackContext,
  prefix: string,
  frames: Value,
): Value {
  const { network, edgeRowIndices, frameDimension, channelCount } = context;
  const [values, gate] = network.applySplitLinear(`${prefix}.in_proj`, frames, 2);
  const gated = network.mul(values, network.sigmoid(gate));
  const kernels = `${prefix}.depthwise_conv`;
  const causal = applyDepthwiseConvolution(context, `${kernels}.causal_conv`, gated, 'causal');
  const centered = applyDepthwiseConvolution(
    context,
    `${kernels}.chunkwise_conv`,
    gated,
    'centered',
  );
  const gain = computeEdgeGain(network, `${kernels}.chunkwise_conv_scale`, edgeRowIndices);
  network.declareShape(gain, [frameDimension, channelCount]);
  const mixed = network.add(causal, network.mul(centered, gain));
  return network.applyLinear(`${prefix}.out_proj`, applySwooshR(network, mixed));
}
