import { describe, expect, it } from 'vitest';
import { computeChrf } from '../../evaluation/translation/chrf';

describe('computeChrf', () => {
  // The expected scores are those of sacreBLEU's corpus_chrf.
  it.each([
    [['a b c'], ['abc'], 100],
    [[''], ['abc'], 0],
    [['Басым ауырады.', '我很好'], ['Басым ауырып тұр.', '好'], 55.0407],
  ])('scores %j against %j', (hypotheses, references, expected) => {
    expect(computeChrf(hypotheses, references)).toBeCloseTo(expected, 3);
  });
});
