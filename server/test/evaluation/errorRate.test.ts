import { expect, it } from 'vitest';

import { computeErrorRate } from '../../evaluation/speech/errorRate';

it('ignores case, punctuation and the dots of ё', () => {
  expect(computeErrorRate([{ reference: 'Ещё раз, да?', hypothesis: 'еще раз да' }], 'ru')).toBe(0);
});

it('divides the word edits of all pairs by their total reference length', () => {
  const pairs = [
    { reference: 'take two tablets a day', hypothesis: 'take ten tablets day' },
    { reference: 'with some water', hypothesis: 'with some warm water' },
  ];
  expect(computeErrorRate(pairs, 'en')).toBe(37.5);
});

it('counts characters for Chinese', () => {
  expect(computeErrorRate([{ reference: '我头很疼。', hypothesis: '我头很痛' }], 'zh')).toBe(25);
});
