import fc from 'fast-check';
import { convertFenToYuan, convertYuanToFen, formatFen, parseAmountInFen } from './amount';

const amountInFen = fc.integer({ min: -1e9, max: 1e9 });

describe('parseAmountInFen', () => {
  it.each([
    ['10', 1000],
    ['25.5元', 2550],
    ['1, 128. 50', 112_850],
    ['￥24，189.65', 2_418_965],
    ['12.3400', 1234],
    ['-0.00', 0],
  ])('parses %s', (text, expected) => {
    expect(parseAmountInFen(text)).toBe(expected);
  });

  it.each(['', '合计', '1.2.3', '1,23', '0.125', '9'.repeat(20)])('rejects "%s"', (text) => {
    expect(parseAmountInFen(text)).toBeNull();
  });

  it('recovers any amount under every thousands separator', () => {
    fc.assert(
      fc.property(amountInFen, fc.constantFrom('', ',', '，', ', '), (fen, separator) => {
        expect(parseAmountInFen(formatFen(fen).replace(/\B(?=(\d{3})+\.)/g, separator))).toBe(fen);
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

it('converts any amount to yuan and back without loss', () => {
  fc.assert(
    fc.property(amountInFen, (fen) => {
      expect(convertYuanToFen(convertFenToYuan(fen))).toBe(fen);
    }),
    { seed: 4, numRuns: 500 },
  );
});
