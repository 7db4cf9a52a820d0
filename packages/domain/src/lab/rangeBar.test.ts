import { computeRangeBar } from './rangeBar';

describe('computeRangeBar', () => {
  it.each([
    ['15', '10-20', 0.25, 0.75, 0.5],
    ['22.5', '10-20', 0.25, 0.75, 0.875],
    ['900', '10-20', 0.25, 0.75, 1],
    ['0', '10-20', 0.25, 0.75, 0],
    ['2.5', '<5', 0, 0.75, 0.5],
    ['0.75', '≥1', 0.25, 1, 0.125],
    ['1', '0-0', 0.25, 0.25, 0.75],
  ])('positions %s against %s', (value, range, normalStart, normalEnd, valuePosition) => {
    expect(computeRangeBar({ value, range })).toEqual({ normalStart, normalEnd, valuePosition });
  });

  it('has no bar for an uncertain reading', () => {
    expect(computeRangeBar({ value: '15', range: '10-20', isUncertain: true })).toBeNull();
  });
});
