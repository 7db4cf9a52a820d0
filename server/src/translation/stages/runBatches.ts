import type {
  Hypothesis,
  TranslationTask,
  Translator,
} from '../../inference/translation/translator';
import { estimateSearchCost, estimateTokenCount } from '../searchCost';

export interface ModelAccess {
  translator: Translator;
  signal: AbortSignal;
}

/** Bounds how long another request waits for the worker: about one CPU second. */
const MAX_BATCH_COST = 260;

/** Groups sentence indices by length, because a batch is padded to its longest sentence. */
function groupIntoBatches({ sentences, source, beamWidth }: TranslationTask): number[][] {
  const costs = sentences.map(({ text }) =>
    estimateSearchCost(estimateTokenCount(text, source), beamWidth),
  );
  const indices = [...costs.keys()].sort((first, second) => costs[second] - costs[first]);
  const batches: number[][] = [];
  while (indices.length > 0) {
    batches.push(indices.splice(0, Math.max(1, Math.floor(MAX_BATCH_COST / costs[indices[0]]))));
  }
  return batches;
}

/** Runs `task` as a sequence of bounded tasks, and stops between them once `signal` has fired. */
export async function runBatches(
  task: TranslationTask,
  { translator, signal }: ModelAccess,
): Promise<Hypothesis[][]> {
  const results: Hypothesis[][] = [];
  for (const indices of groupIntoBatches(task)) {
    signal.throwIfAborted();
    const sentences = indices.map((index) => task.sentences[index]);
    const batchResults = await translator.translateBatch({ ...task, sentences });
    indices.forEach((index, batchIndex) => (results[index] = batchResults[batchIndex]));
  }
  return results;
}
