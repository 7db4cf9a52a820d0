import { describe, expect, it } from 'vitest';
import { createSession, createTensor } from '../../../src/inference/onnx/session';
import { addLinear } from '../../../src/inference/translation/network/linear';
import { NetworkContext } from '../../../src/inference/translation/network/networkContext';
import { parseAdapter } from '../../../src/inference/translation/weights/adapterReader';

const MATRIX_NAME = 'enc_layers.0.ffn.w_up';
const HEADER = JSON.stringify({
  __metadata__: { format: 'pt' },
  [`kk.encoder.${MATRIX_NAME}.down`]: { dtype: 'F16', shape: [1, 2], data_offsets: [0, 4] },
  [`kk.encoder.${MATRIX_NAME}.up`]: { dtype: 'F16', shape: [2, 1], data_offsets: [4, 8] },
});
/** down = [1, 2] and up = [0.5, -1]. */
const FILE = Buffer.concat([
  Buffer.from(BigUint64Array.of(BigInt(HEADER.length)).buffer),
  Buffer.from(HEADER),
  Buffer.from(Uint16Array.of(0x3c00, 0x4000, 0x3800, 0xbc00).buffer),
]);

describe('low-rank adapter', () => {
  it('has no update for another language or matrix', () => {
    expect(parseAdapter(FILE).getLowRankUpdate('zh', MATRIX_NAME)).toBeUndefined();
    expect(parseAdapter(FILE).getLowRankUpdate('kk', 'token_emb')).toBeUndefined();
  });

  it('rejects every truncation of the file', () => {
    for (let length = 0; length < FILE.length; length++) {
      expect(() =>
        parseAdapter(FILE.subarray(0, length)).getLowRankUpdate('kk', MATRIX_NAME),
      ).toThrow(RangeError);
    }
  });

  it.each([
    { format: 'float', adapterScale: 0, expected: [1, 2] },
    { format: 'float', adapterScale: 0.5, expected: [2.25, -0.5] },
    { format: 'quantized', adapterScale: 1, expected: [3.5, -3] },
  ] as const)(
    'adds the update at scale $adapterScale to a $format matrix',
    async ({ format, adapterScale, expected }) => {
      const context = new NetworkContext({
        format,
        getMatrix: () => ({ rowCount: 2, columnCount: 2, values: Float32Array.of(1, 0, 0, 1) }),
        getLowRankUpdate: (name) => parseAdapter(FILE).getLowRankUpdate('kk', name),
      });
      const { graph } = context;
      graph.addOutput(
        'output',
        addLinear(context, graph.addInput('input', 'float32', [1, 2]), MATRIX_NAME),
      );
      const session = await createSession(graph.serializeModel(), 1);

      const { output } = await session.run({
        input: createTensor(Float32Array.of(1, 2), [1, 2]),
        adapterScale: createTensor(Float32Array.of(adapterScale)),
      });
      expect([...output.data]).toEqual(expected.map((value) => expect.closeTo(value, 1)));
    },
  );
});
