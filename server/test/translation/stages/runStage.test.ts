import { expect, it } from 'vitest';
import type { Translator } from '../../../src/inference/translation/translator';
import { runStage } from '../../../src/translation/stages/runStage';

it('does not translate a pivot that reached the step limit', async () => {
  const translator: Translator = {
    translateBatch: async ({ sentences, target }) =>
      sentences.map(({ text }) => [{ text: `${text} ${target}`, isFinished: text !== '甲' }]),
  };
  const results = await runStage(
    { usesPivot: true, adapterScale: 0, beamWidth: 4, isConstrained: false },
    ['甲', '乙'],
    { source: 'zh', target: 'kk' },
    { translator, signal: new AbortController().signal },
  );
  expect(results).toEqual([[], [{ text: '乙 en kk', isFinished: true }]]);
});
