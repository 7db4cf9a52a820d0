import type { GraphBuilder, Value } from '../../onnx/graphBuilder';
import { HEAD_WIDTH, MAX_SEQUENCE_LENGTH } from '../modelDimensions';

const FREQUENCY_COUNT = HEAD_WIDTH / 2;
const FREQUENCY_BASE = 10_000;

/** Rotates heads [batch, heads, length, 64] by their positions. */
type RotateHeads = (heads: Value) => Value;

function addAngleTable(graph: GraphBuilder, mapAngle: (angle: number) => number): Value {
  const table = new Float32Array(MAX_SEQUENCE_LENGTH * FREQUENCY_COUNT).map((_value, index) => {
    const position = Math.floor(index / FREQUENCY_COUNT);
    return mapAngle(position * FREQUENCY_BASE ** (-(index % FREQUENCY_COUNT) / FREQUENCY_COUNT));
  });
  return graph.addConstant(table, [MAX_SEQUENCE_LENGTH, FREQUENCY_COUNT]);
}

/** Adds the `positions` input of shape `positionShape`, which is [batch, length]. */
export function addRotaryEmbedding(
  graph: GraphBuilder,
  positionShape: (string | number)[],
): RotateHeads {
  const positions = graph.addInput('positions', 'int64', positionShape);
  const cosines = addAngleTable(graph, Math.cos);
  const sines = addAngleTable(graph, Math.sin);
  return (heads) => graph.addNode('RotaryEmbedding', [heads, cosines, sines, positions]);
}
