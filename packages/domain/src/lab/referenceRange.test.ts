import fc from 'fast-check';
import { parseLabValue, parseReferenceRange } from './referenceRange';

const decimal = fc.integer({ min: -99_999, max: 999_999 }).map((hundredths) => hundredths / 100);

describe('parseReferenceRange', () => {
  it.each([
    ['3.5–5.5', 3.5, 5.5],
    ['0--40', 0, 40],
    ['80%-120%', 80, 120],
    ['-3-+3', -3, 3],
    ['４．０～１０', 4, 10],
    ['<5', null, 5],
    ['≤ 23.0', null, 23],
    ['≥1.04', 1.04, null],
    ['>=90', 90, null],
  ])('parses %s', (text, min, max) => {
    expect(parseReferenceRange(text)).toEqual({ min, max });
  });

  it.each(['', '阴性', '5', '5.5-3.5', '1-2-3', '男 130-175; 女 115-150'])(
    'rejects "%s"',
    (text) => {
      expect(parseReferenceRange(text)).toBeNull();
    },
  );

  it('recovers any limits under every printed separator', () => {
    const separator = fc.constantFrom('-', '--', '~', '～', ' - ', '—', '–');
    fc.assert(
      fc.property(decimal, decimal, separator, (first, second, text) => {
        const [min, max] = [first, Math.abs(second)].sort((left, right) => left - right);
        expect(parseReferenceRange(`${min.toFixed(2)}${text}${max}`)).toEqual({ min, max });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('never returns reversed limits for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'019.-~<≥ %') }), (text) => {
        const range = parseReferenceRange(text);
        expect(range?.min ?? -Infinity).toBeLessThanOrEqual(range?.max ?? Infinity);
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

describe('parseLabValue', () => {
  it.each([
    ['7.2', 7.2],
    ['-2.1', -2.1],
    ['95%', 95],
  ])('parses %s', (text, expected) => {
    expect(parseLabValue(text)).toBe(expected);
  });

  it.each(['', '-', '阴性', '1+', '3级', '0-2', '<0.5', '1.2.3'])('rejects "%s"', (text) => {
    expect(parseLabValue(text)).toBeNull();
  });
});
