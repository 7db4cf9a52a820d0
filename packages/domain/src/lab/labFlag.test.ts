import { computeLabFlag } from './labFlag';

describe('computeLabFlag', () => {
  it.each([
    ['7.2', '3.5–5.5', 'high'],
    ['3.4', '3.5-5.5', 'low'],
    ['3.5', '3.5-5.5', 'normal'],
    ['5.50', '3.5-5.5', 'normal'],
    ['5.1', '<5', 'high'],
    ['0', '<5', 'normal'],
    ['0.9', '≥1.04', 'low'],
    ['99', '≥1.04', 'normal'],
    ['阳性', '阴性', null],
    ['3.2', '阴性', null],
    ['3.2', '', null],
  ])('flags %s against "%s" as %s', (value, range, expected) => {
    expect(computeLabFlag({ value, range })).toBe(expected);
  });

  it('gives an uncertain reading no flag', () => {
    expect(computeLabFlag({ value: '89.2', range: '42.0~49.0', isUncertain: true })).toBeNull();
  });
});
