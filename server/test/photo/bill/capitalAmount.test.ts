import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatCapitalAmount } from '../../../evaluation/photo/generator/formatCapitalAmount';
import { parseCapitalAmount } from '../../../src/photo/bill/capitalAmount';

it.each([
  ['伍元贰角', 520],
  ['拾伍圆整', 1500],
  ['壹万零伍元零陆分', 1_000_506],
  ['零万零仟壹佰零拾叁元肆角零分', 10_340],
  ['万仟贰佰元整', 20_000],
  ['参拾染元整', 3700],
  ['捌角', 80],
])('parses %s', (text, expected) => {
  expect(parseCapitalAmount(text)).toBe(expected);
});

it.each(['', '元整', '佰元整', '壹佰贰', '壹贰元', '伍拾叁佰元'])('rejects "%s"', (text) => {
  expect(parseCapitalAmount(text)).toBeNull();
});

it('recovers any amount', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 999_999_999 }),
      fc.constantFrom(1, 100, 10_000),
      (amount, step) => {
        const fen = Math.ceil(amount / step) * step;
        expect(parseCapitalAmount(formatCapitalAmount(fen))).toBe(fen);
      },
    ),
    { seed: 5, numRuns: 1000 },
  );
});
