export function selectRows(
  values: Float32Array,
  rowSize: number,
  rowIndices: number[],
): Float32Array {
  const selected = new Float32Array(rowIndices.length * rowSize);
  rowIndices.forEach((rowIndex, index) => {
    selected.set(values.subarray(rowIndex * rowSize, (rowIndex + 1) * rowSize), index * rowSize);
  });
  return selected;
}
