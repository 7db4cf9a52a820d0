import type { SpokenLanguage } from '@tildes/domain/languages';
import { loadLanguageModel, type LanguageModel, type ModelOptions } from './languageModel';
import { END_ID, MAX_SEQUENCE_LENGTH, START_ID } from './modelDimensions';
import { runBatchSearch, type BatchEntry } from './search/batchSearch';
import { createBeamSearch } from './search/beamSearch';
import { createConstrainedSearch } from './search/constrainedSearch';
import { createStemConstraint } from './search/stemConstraint';
import { maskText, restorePlaceholders } from './text/masking';
import type { Hypothesis, SourceSentence, TranslationTask, Translator } from './translator';

type LanguageModels = Record<SpokenLanguage, LanguageModel>;

interface PreparedSentence extends BatchEntry {
  decodeIds(ids: number[]): string;
}

function prepareSentence(
  { text, constraints }: SourceSentence,
  { source, target, beamWidth }: TranslationTask,
  models: LanguageModels,
): PreparedSentence {
  const sourceTokenizer = models[source].tokenizer;
  const targetTokenizer = models[target].tokenizer;
  const masked = maskText(text, { sourceLanguage: source, sourceTokenizer, targetTokenizer });
  const sourceIds = [START_ID, ...sourceTokenizer.encodeText(masked.text), END_ID];
  if (sourceIds.length > MAX_SEQUENCE_LENGTH) {
    throw new RangeError(`Sentence has ${sourceIds.length} tokens, limit ${MAX_SEQUENCE_LENGTH}`);
  }
  const decodeIds = (ids: number[]): string =>
    restorePlaceholders(targetTokenizer.decodeIds(ids), masked.placeholderValues);
  if (!constraints) return { sourceIds, decodeIds, search: createBeamSearch(beamWidth) };

  const encodeStem = (stem: string): number[] => targetTokenizer.encodeFragment(stem);
  const search = createConstrainedSearch({
    beamWidth,
    decodeIds,
    stems: constraints.requiredStems.map((stems) => createStemConstraint(stems, encodeStem)),
    bannedStrings: constraints.bannedStrings,
  });
  return { sourceIds, decodeIds, search };
}

function listHypotheses({ search, decodeIds }: PreparedSentence): Hypothesis[] {
  return search.getRankedSequences().map(({ ids, isFinished }) => ({
    text: decodeIds(ids).trim(),
    isFinished,
  }));
}

/** Loads all four languages. The translator blocks its thread, so run it in a worker process. */
export async function loadTranslationEngine(options: ModelOptions): Promise<Translator> {
  const models: LanguageModels = {
    kk: await loadLanguageModel('kk', options),
    zh: await loadLanguageModel('zh', options),
    en: await loadLanguageModel('en', options),
    ru: await loadLanguageModel('ru', options),
  };
  return {
    async translateBatch(task) {
      const sentences = task.sentences.map((sentence) => prepareSentence(sentence, task, models));
      const usesAdapter = options.adapterPath !== null && task.adapterScale > 0;
      await runBatchSearch(sentences, {
        sourceModel: models[task.source],
        targetModel: models[task.target],
        adapterScale: task.adapterScale,
        isFormal: task.isFormal && !usesAdapter,
      });
      return sentences.map(listHypotheses);
    },
  };
}
