export function countElements(shape: readonly number[]): number {
  return shape.reduce((product, size) => product * size, 1);
}

/** Transposes a row-major matrix of `rowCount` rows. */
export function transposeMatrix<Data extends Float32Array | Int8Array>(
  values: Data,
  rowCount: number,
): Data {
  const columnCount = values.length / rowCount;
  const transposed = values.slice() as Data;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      transposed[column * rowCount + row] = values[row * columnCount + column];
    }
  }
  return transposed;
}
