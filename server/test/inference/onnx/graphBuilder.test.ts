import { expect, it } from 'vitest';

import { GraphBuilder } from '../../../src/inference/onnx/graphBuilder';
import type { Value } from '../../../src/inference/onnx/graphBuilder';
import { createSession, createTensor } from '../../../src/inference/onnx/session';

async function runGraph(values: number[], buildNodes: (graph: GraphBuilder, input: Value) => void) {
  const graph = new GraphBuilder(23);
  buildNodes(graph, graph.addInput('input', 'float32', ['length']));
  const session = await createSession(graph.serializeModel(), 1);
  const outputs = await session.run({ input: createTensor(Float32Array.from(values)) });
  return Object.fromEntries(Object.entries(outputs).map(([name, { data }]) => [name, [...data]]));
}

it('treats a number operand as a float32 scalar', async () => {
  const outputs = await runGraph([1, 2], (graph, input) => {
    graph.addOutput('output', graph.sub(2, graph.mul(input, 2)));
  });
  expect(outputs).toEqual({ output: [0, -2] });
});

it('keeps equal literals of different type or rank apart', async () => {
  const outputs = await runGraph([5, 7], (graph, input) => {
    const element = graph.gather(graph.add(input, 1), graph.addIntegers(1));
    graph.addOutput('output', graph.reshape(element, [1]));
  });
  expect(outputs).toEqual({ output: [8] });
});

it('encodes integer, list and string attributes', async () => {
  const outputs = await runGraph([1, 2, 3], (graph, input) => {
    const padded = graph.addNode('Pad', [input, graph.addIntegers([0, 1])], { mode: 'edge' });
    const rows = graph.split(graph.transpose(graph.reshape(padded, [2, 2]), [1, 0]), [1, 1], 0);
    graph.addOutput('output', graph.concat(rows.toReversed(), 0));
  });
  expect(outputs).toEqual({ output: [2, 3, 1, 3] });
});

it('runs a com.microsoft operator with a float attribute', async () => {
  const { output } = await runGraph([2], (graph, input) =>
    graph.addOutput('output', graph.silu(input)),
  );
  expect(output[0]).toBeCloseTo(2 / (1 + Math.exp(-2)), 5);
});

it('exposes the first value marked with a checkpoint name', async () => {
  const outputs = await runGraph([1], (graph, input) => {
    const first = graph.markCheckpoint('sum', graph.add(input, 1));
    graph.addOutput('output', graph.markCheckpoint('sum', graph.add(first, 1)));
    graph.exposeCheckpoints();
  });
  expect(outputs).toEqual({ sum: [2], output: [3] });
});

it('rejects a constant whose length does not match its shape', () => {
  expect(() => new GraphBuilder(23).addConstant(new Float32Array(5), [2, 3])).toThrow(
    'shape [2, 3]',
  );
});
