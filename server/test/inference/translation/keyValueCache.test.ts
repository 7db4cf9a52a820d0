import { describe, expect, it } from 'vitest';
import {
  CACHE_HEAD_COUNT,
  CACHE_TENSOR_COUNT,
  HEAD_WIDTH,
} from '../../../src/inference/translation/modelDimensions';
import { KeyValueCache } from '../../../src/inference/translation/search/keyValueCache';

const ROW_LENGTH = CACHE_HEAD_COUNT * HEAD_WIDTH;

/** Fills each row of each tensor with the row's value plus 100 times the tensor's index. */
function createEntries(rowValues: number[]) {
  return Float32Array.from(
    { length: CACHE_TENSOR_COUNT * rowValues.length * ROW_LENGTH },
    (_value, index) => {
      const rowIndex = Math.floor(index / ROW_LENGTH);
      return rowValues[rowIndex % rowValues.length] + 100 * Math.floor(rowIndex / rowValues.length);
    },
  );
}

/** Returns the values of each row's last head, by position. */
function readRows(cache: KeyValueCache, tensorIndex: number) {
  const { data, dims } = cache.createInputs()[`cache${tensorIndex}`];
  const [rowCount, headCount, positionCount] = dims;
  return Array.from({ length: rowCount }, (_row, row) =>
    Array.from(
      { length: positionCount },
      (_value, position) =>
        data[(((row + 1) * headCount - 1) * positionCount + position) * HEAD_WIDTH],
    ),
  );
}

describe('KeyValueCache', () => {
  it('starts with one empty row for each sentence', () => {
    expect(readRows(new KeyValueCache(2), 0)).toEqual([[], []]);
  });

  it('gives each row the history of its parent', () => {
    const cache = new KeyValueCache(1);
    cache.appendPosition(createEntries([1]), [0, 0]);
    cache.appendPosition(createEntries([2, 3]), [1, 0]);
    cache.appendPosition(createEntries([4, 5]), [1, 0]);
    expect(readRows(cache, 0)).toEqual([
      [1, 2, 5],
      [1, 3, 4],
    ]);
  });

  it('drops a row that is no parent from every tensor', () => {
    const cache = new KeyValueCache(2);
    cache.appendPosition(createEntries([1, 2]), [1]);
    expect(readRows(cache, 3)).toEqual([[302]]);
  });
});
