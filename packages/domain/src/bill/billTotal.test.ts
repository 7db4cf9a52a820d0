import { computeBillTotal } from './billTotal';

const ROWS = [{ amount: 10 }, { amount: 25.5 }];

describe('computeBillTotal', () => {
  it('sums the rows when no total is printed', () => {
    expect(computeBillTotal(ROWS, null)).toEqual({
      totalFen: 3550,
      sumFen: 3550,
      hasMismatch: false,
    });
  });

  it('prefers the printed total', () => {
    expect(computeBillTotal(ROWS, 40).totalFen).toBe(4000);
  });

  it.each([
    [35.5, false],
    [35.51, false],
    [35.52, true],
    [35.48, true],
  ])('for a printed total of %s, hasMismatch is %s', (printedTotal, expected) => {
    expect(computeBillTotal(ROWS, printedTotal).hasMismatch).toBe(expected);
  });

  it('adds without floating-point error', () => {
    expect(
      computeBillTotal([{ amount: 0.1 }, { amount: 0.2 }, { amount: 1.15 }], null).totalFen,
    ).toBe(145);
  });

  it('has no total when nothing was read', () => {
    expect(computeBillTotal([], null).totalFen).toBeNull();
  });
});
