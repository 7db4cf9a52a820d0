import type { Tensor } from 'onnxruntime-node';
import { createTensor } from '../../onnx/session';
import { countElements } from '../../onnx/tensorLayout';
import { CACHE_HEAD_COUNT, CACHE_TENSOR_COUNT, HEAD_WIDTH } from '../modelDimensions';

/**
 * The decoder's self-attention keys and values, as [tensor, row, head, position, 64]. It is kept
 * outside the graph, because ONNX Runtime copies every output into a new JavaScript buffer.
 */
export class KeyValueCache {
  private buffer = new Float32Array();
  private spareBuffer = new Float32Array();
  private positionCount = 0;

  constructor(private rowCount: number) {}

  /** The tensors are views that are valid until the next call of `appendPosition`. */
  createInputs(): Record<string, Tensor> {
    const shape = [this.rowCount, CACHE_HEAD_COUNT, this.positionCount, HEAD_WIDTH];
    const length = countElements(shape);
    return Object.fromEntries(
      Array.from({ length: CACHE_TENSOR_COUNT }, (_value, index) => [
        `cache${index}`,
        createTensor(this.buffer.subarray(index * length, (index + 1) * length), shape),
      ]),
    );
  }

  /**
   * Appends `entries` [tensor, row, head, 64] and then makes row `i` a copy of `parentRows[i]`,
   * which reorders beams, expands them and drops finished sentences at once.
   */
  appendPosition(entries: Float32Array, parentRows: number[]): void {
    const oldLength = this.positionCount * HEAD_WIDTH;
    const newLength = oldLength + HEAD_WIDTH;
    const totalLength = CACHE_TENSOR_COUNT * parentRows.length * CACHE_HEAD_COUNT * newLength;
    const target =
      this.spareBuffer.length >= totalLength ? this.spareBuffer : new Float32Array(2 * totalLength);
    let offset = 0;
    for (let tensorIndex = 0; tensorIndex < CACHE_TENSOR_COUNT; tensorIndex++) {
      for (const parentRow of parentRows) {
        const firstHead = (tensorIndex * this.rowCount + parentRow) * CACHE_HEAD_COUNT;
        for (let head = firstHead; head < firstHead + CACHE_HEAD_COUNT; head++) {
          target.set(this.buffer.subarray(head * oldLength, (head + 1) * oldLength), offset);
          target.set(
            entries.subarray(head * HEAD_WIDTH, (head + 1) * HEAD_WIDTH),
            offset + oldLength,
          );
          offset += newLength;
        }
      }
    }
    this.spareBuffer = this.buffer;
    this.buffer = target;
    this.rowCount = parentRows.length;
    this.positionCount++;
  }
}
