import { expect, it } from 'vitest';

import type { Value } from '../../../../src/inference/onnx/graphBuilder';
import { createSession, createTensor } from '../../../../src/inference/onnx/session';
import {
  applySwash,
  applySwooshL,
  applySwooshR,
} from '../../../../src/inference/speech/networks/activations';
import { padFrames } from '../../../../src/inference/speech/networks/frameOperations';
import { NetworkBuilder } from '../../../../src/inference/speech/networks/networkBuilder';
import type { WeightFile } from '../../../../src/inference/speech/networks/weightFile';
import {
  computeEdgeGain,
  computeEdgeRowIndices,
} from '../../../../src/inference/speech/networks/zipformerConvolution';

const WEIGHTS: WeightFile = {
  integers: new Map(),
  texts: new Map(),
  pieces: [],
  tensors: new Map([
    [
      'edgeScales',
      { kind: 'float', shape: [2, 1, 3], values: Float32Array.of(1, 2, 3, 10, 20, 30) },
    ],
  ]),
};

async function runNetwork(
  rows: number[][],
  buildOutput: (network: NetworkBuilder, frames: Value) => Value,
) {
  const network = new NetworkBuilder(WEIGHTS, 'quantized');
  const input = network.addInput('frames', 'float32', ['frame', rows[0].length]);
  network.addOutput('output', buildOutput(network, input));
  const session = await createSession(network.serializeModel(), 1);
  const frames = createTensor(Float32Array.from(rows.flat()), [rows.length, rows[0].length]);
  return [...((await session.run({ frames })).output.data as Float32Array)];
}

function computeSoftplus(input: number) {
  return Math.log1p(Math.exp(input));
}

it.each([
  ['Swash', applySwash, (input: number) => computeSoftplus(4 * input - 1) / 4 - 0.07831542175],
  ['SwooshL', applySwooshL, (input: number) => computeSoftplus(input - 4) - 0.035],
  ['SwooshR', applySwooshR, (input: number) => computeSoftplus(input - 1) - 0.3132617],
])('approximates %s to within 3e-5', async (_, applyActivation, computeWithoutLeak) => {
  const inputs = Array.from({ length: 6000 }, (_, index) => index / 100 - 30);
  const outputs = await runNetwork([inputs], applyActivation);
  const errors = inputs.map(
    (input, index) => computeWithoutLeak(input) - 0.08 * input - outputs[index],
  );
  expect(Math.max(...errors.map(Math.abs))).toBeLessThan(3e-5);
});

it('multiplies the largest int8 weights and activations without saturation', async () => {
  const [sum] = await runNetwork([Array(64).fill(1)], (network, frames) =>
    network.applyMatrix(frames, {
      outputSize: 16,
      weight: new Float32Array(16 * 64).fill(1),
      bias: null,
    }),
  );
  expect(sum).toBeCloseTo(64, 3);
});

it.each([
  [2, [1, 2]],
  [4, [1, 2, 2, 2]],
])('pads two frames to a multiple of %i by repeating the last', async (factor, expected) => {
  expect(
    await runNetwork([[1], [2]], (network, frames) => padFrames(network, frames, factor)),
  ).toEqual(expected);
});

it.each([
  ['longer than both edges', [2, 3, 4, 1, 11, 21, 31]],
  ['in which the edges overlap', [2, 13, 24, 31]],
  ['shorter than the kernel', [22, 33]],
])('computes the edge gain of an input %s', async (_, expected) => {
  const gains = await runNetwork(
    expected.map(() => [0]),
    (network, frames) =>
      computeEdgeGain(network, 'edgeScales', computeEdgeRowIndices(network, frames, 3)),
  );
  expect(gains).toEqual(expected);
});
