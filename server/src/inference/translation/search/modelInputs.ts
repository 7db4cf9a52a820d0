import type { Tensor } from 'onnxruntime-node';
import { createTensor } from '../../onnx/session';
import { CONTROL_BIT_COUNT, EMBEDDING_WIDTH, MASKED_SCORE, PADDING_ID } from '../modelDimensions';
import { dequantizeRow, type StoredTensor } from '../weights/storedTensor';

export type Tensors = Record<string, Tensor>;

const FORMAL_ADDRESS_BIT = 2;

/** All lists in `idLists` have the same length. */
function lookUpTokenRows(embeddingTable: StoredTensor, idLists: number[][]): Tensor {
  const ids = idLists.flat();
  const rows = new Float32Array(ids.length * EMBEDDING_WIDTH);
  ids.forEach((id, index) => rows.set(dequantizeRow(embeddingTable, id), index * EMBEDDING_WIDTH));
  return createTensor(rows, [idLists.length, idLists[0].length, EMBEDDING_WIDTH]);
}

export function createEncoderInputs(embeddingTable: StoredTensor, idLists: number[][]): Tensors {
  const length = Math.max(...idLists.map((ids) => ids.length));
  const paddedLists = idLists.map((ids) =>
    Array.from({ length }, (_value, position) => ids.at(position) ?? PADDING_ID),
  );
  const paddedIds = paddedLists.flat();
  const positions = BigInt64Array.from(paddedIds, (_id, index) => BigInt(index % length));
  const mask = Float32Array.from(paddedIds, (id) => (id === PADDING_ID ? MASKED_SCORE : 0));
  return {
    tokenRows: lookUpTokenRows(embeddingTable, paddedLists),
    positions: createTensor(positions, [idLists.length, length]),
    sourceMask: createTensor(mask, [idLists.length, 1, 1, length]),
  };
}

/** `lastIdLists` holds, for each sentence, the last id of each of its rows. */
export function createStepInputs(
  embeddingTable: StoredTensor,
  lastIdLists: number[][],
  position: number,
): Tensors {
  const positions = new BigInt64Array(lastIdLists.flat().length).fill(BigInt(position));
  return {
    tokenRows: lookUpTokenRows(embeddingTable, lastIdLists),
    positions: createTensor(positions, [positions.length, 1]),
  };
}

export function createControlBits(isFormal: boolean): Tensor {
  const bits = new Float32Array(CONTROL_BIT_COUNT);
  bits[FORMAL_ADDRESS_BIT] = Number(isFormal);
  return createTensor(bits, [1, CONTROL_BIT_COUNT]);
}

/** Keeps the slices at the ascending `indices` of each tensor's first axis, compacting in place. */
export function retainSentences(tensors: Tensors, indices: number[]): Tensors {
  const entries = Object.entries(tensors).map(([name, tensor]) => {
    const data = tensor.data as Float32Array;
    const sliceLength = data.length / tensor.dims[0];
    indices.forEach((from, to) => {
      if (from !== to)
        data.copyWithin(to * sliceLength, from * sliceLength, (from + 1) * sliceLength);
    });
    const shape = [indices.length, ...tensor.dims.slice(1)];
    return [name, createTensor(data.subarray(0, indices.length * sliceLength), shape)] as const;
  });
  return Object.fromEntries(entries);
}
