import { createTensor } from '../../onnx/session';
import type { LanguageModel } from '../languageModel';
import { MAX_SEQUENCE_LENGTH, START_ID, VOCABULARY_SIZE } from '../modelDimensions';
import { KeyValueCache } from './keyValueCache';
import {
  createControlBits,
  createEncoderInputs,
  createStepInputs,
  retainSentences,
  type Tensors,
} from './modelInputs';
import type { SentenceSearch, TokenSequence } from './sentenceSearch';

export interface BatchEntry {
  /** Including the start and end ids. */
  sourceIds: number[];
  search: SentenceSearch;
}

interface BatchOptions {
  sourceModel: Pick<LanguageModel, 'embeddingTable' | 'encoder'>;
  targetModel: Pick<LanguageModel, 'embeddingTable' | 'memoryProjection' | 'decoderStep'>;
  adapterScale: number;
  isFormal: boolean;
}

interface ActiveEntry extends BatchEntry {
  /** The sentence's first row in the previous step's cache. */
  firstRow: number;
}

function isSearchComplete({ sourceIds, search }: BatchEntry, stepCount: number): boolean {
  const stepLimit = Math.max(64, Math.floor(2.2 * sourceIds.length) + 32);
  return (
    stepCount >= Math.min(stepLimit, MAX_SEQUENCE_LENGTH) ||
    search.getActiveSequences().length === 0
  );
}

/** Returns the decoder inputs that have one slice for each sentence. */
async function encodeSentences(entries: BatchEntry[], options: BatchOptions): Promise<Tensors> {
  const { sourceModel, targetModel } = options;
  const adapterScale = createTensor(Float32Array.of(options.adapterScale));
  const idLists = entries.map(({ sourceIds }) => sourceIds);
  const inputs = createEncoderInputs(sourceModel.embeddingTable, idLists);
  const taps = await sourceModel.encoder.run({ ...inputs, adapterScale });
  const memory = await targetModel.memoryProjection.run({ ...taps, adapterScale });
  return { ...memory, sourceMask: inputs.sourceMask };
}

/** Every sentence gets the same row count; spare rows repeat its first sequence and are ignored. */
function listRows(entries: BatchEntry[]): TokenSequence[][] {
  const sequenceLists = entries.map(({ search }) => search.getActiveSequences());
  const length = Math.max(...sequenceLists.map((sequences) => sequences.length));
  return sequenceLists.map((sequences) =>
    Array.from({ length }, (_value, index) => sequences.at(index) ?? sequences[0]),
  );
}

function listParentRows(entries: ActiveEntry[]): number[] {
  return listRows(entries).flatMap((rows, index) =>
    rows.map(({ parentIndex }) => entries[index].firstRow + parentIndex),
  );
}

function advanceSearches(entries: ActiveEntry[], { logProbabilities }: Tensors): void {
  const data = logProbabilities.data as Float32Array;
  entries.forEach((entry, entryIndex) => {
    entry.firstRow = entryIndex * logProbabilities.dims[1];
    const distributions = entry.search.getActiveSequences().map((_sequence, index) => {
      const offset = (entry.firstRow + index) * VOCABULARY_SIZE;
      return data.subarray(offset, offset + VOCABULARY_SIZE);
    });
    entry.search.advanceStep(distributions);
  });
}

/** Runs every entry's search to its end. A sentence leaves the batch as soon as it is complete. */
export async function runBatchSearch(entries: BatchEntry[], options: BatchOptions): Promise<void> {
  const { targetModel } = options;
  const settings = {
    adapterScale: createTensor(Float32Array.of(options.adapterScale)),
    controlBits: createControlBits(options.isFormal),
  };
  let memory = await encodeSentences(entries, options);
  const cache = new KeyValueCache(entries.length);
  let active = entries.map((entry, index) => ({ ...entry, firstRow: index }));

  for (let position = 0; active.length > 0; position++) {
    const lastIdLists = listRows(active).map((rows) =>
      rows.map(({ ids }) => ids.at(-1) ?? START_ID),
    );
    const outputs = await targetModel.decoderStep.run({
      ...settings,
      ...memory,
      ...cache.createInputs(),
      ...createStepInputs(targetModel.embeddingTable, lastIdLists, position),
    });
    advanceSearches(active, outputs);
    const remaining = active.filter((entry) => !isSearchComplete(entry, position + 1));
    if (remaining.length < active.length) {
      memory = retainSentences(
        memory,
        remaining.map((entry) => active.indexOf(entry)),
      );
    }
    active = remaining;
    cache.appendPosition(outputs.cacheEntries.data as Float32Array, listParentRows(active));
  }
}
