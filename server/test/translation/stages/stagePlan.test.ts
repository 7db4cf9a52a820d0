import { describe, expect, it } from 'vitest';
import { planStages } from '../../../src/translation/stages/stagePlan';

const LONG_SENTENCE =
  '这里是英国殖民者占领的地方，所以如果你想寻找这片领土殖民历史的证据，这里是一个很好的起点。';

describe('planStages', () => {
  it.each([
    ['zh', 'kk', '请坐。', { adapterScale: 1, usesPivot: false }],
    ['zh', 'kk', LONG_SENTENCE, { adapterScale: 0, usesPivot: true }],
    ['en', 'kk', 'Take aspirin.', { adapterScale: 1, usesPivot: false }],
    ['en', 'kk', 'Tom likes music.', { adapterScale: 0, usesPivot: false }],
    ['zh', 'ru', '请吃阿司匹林。', { adapterScale: 0, usesPivot: false }],
  ] as const)('starts %s to %s for %s with %j', (source, target, text, expected) => {
    expect(planStages(text, { source, target })[0]).toMatchObject(expected);
  });
});
