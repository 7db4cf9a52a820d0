import { parseTable } from './files';

describe('parseTable', () => {
  it('maps each row to the header and keeps empty cells', () => {
    expect(parseTable('kk\tcodes\r\nқан\t\r\n', 'terms.tsv')).toEqual([{ kk: 'қан', codes: '' }]);
  });

  it('names the table and row that has a wrong cell count', () => {
    expect(() => parseTable('kk\tzh\nқан\n', 'terms.tsv')).toThrow(
      'terms.tsv, row 2: expected 2 cells, got 1',
    );
  });
});
