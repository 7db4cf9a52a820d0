import type { Value } from '../../onnx/graphBuilder';
import { countFrames } from './frameOperations';
import type { NetworkBuilder } from './networkBuilder';
import { MAX_LAG } from './positionTables';

/** Dimensions and run-time index tensors that all layers of one encoder stack share. */
export interface StackContext {
  network: NetworkBuilder;
  channelCount: number;
  headCount: number;
  queryHeadSize: number;
  valueHeadSize: number;
  positionHeadSize: number;
  /** The name of the stack's dynamic time dimension. */
  frameDimension: string;
  frameCount: Value;
  lastFrameIndex: Value;
  /** [1, frameCount, 2 * frameCount - 1] */
  skewedShape: Value;
  /** One row for each lag from 1 - frameCount to frameCount. */
  lagEncodings: Value;
}

export function createStackContext(
  network: NetworkBuilder,
  stackIndex: number,
  frames: Value,
  positionTable: Value,
): StackContext {
  const headCount = network.getInteger(`num_heads.${stackIndex}`);
  const channelCount = network.getInteger(`encoder_dim.${stackIndex}`);
  const frameDimension = `frame${stackIndex}`;
  network.declareShape(frames, [frameDimension, channelCount]);
  const frameCount = countFrames(network, frames);
  const center = network.addIntegers([MAX_LAG]);
  const [start, end] = [network.sub(center, frameCount), network.add(center, frameCount)];
  const skewedSizes = [network.addIntegers([1]), frameCount, network.addIntegers([-1])];
  return {
    network,
    channelCount,
    headCount,
    queryHeadSize: network.getInteger(`query_head_dim.${stackIndex}`),
    valueHeadSize: network.getInteger(`value_head_dim.${stackIndex}`),
    positionHeadSize: network.getInteger(`pos_head_dim.${stackIndex}`),
    frameDimension,
    frameCount,
    lastFrameIndex: network.sub(frameCount, network.addIntegers([1])),
    skewedShape: network.concat(skewedSizes, 0),
    lagEncodings: network.markCheckpoint(
      'position_table',
      network.slice(positionTable, 0, start, end),
    ),
  };
}
