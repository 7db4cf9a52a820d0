import type { SpokenLanguage } from '@tildes/domain/languages';

export interface SearchConstraints {
  /**
   * The output should contain one stem of each list, and the model adds its suffixes.
   * A stem that must start a word has a leading space.
   */
  requiredStems: string[][];
  /** Lower-case strings that the output must not contain. */
  bannedStrings: string[];
}

export interface SourceSentence {
  /** One normalised sentence. Kazakh is in Cyrillic script. */
  text: string;
  constraints?: SearchConstraints;
}

/** Plain data, so that a task can be sent to a worker process. */
export interface TranslationTask {
  source: SpokenLanguage;
  target: SpokenLanguage;
  sentences: SourceSentence[];
  /** 1 is greedy search. */
  beamWidth: number;
  /** Weight of the low-rank adapter: 0 is the base model and 1 the tuned one. */
  adapterScale: number;
  /** Sets the base model's control bit for formal address. The adapter was trained without it. */
  isFormal: boolean;
}

export interface Hypothesis {
  text: string;
  /** False when the search reached its step limit before the end token. */
  isFinished: boolean;
}

export interface Translator {
  /** Returns at least one hypothesis for each sentence, best first, in the order of `sentences`. */
  translateBatch(task: TranslationTask): Promise<Hypothesis[][]>;
}
