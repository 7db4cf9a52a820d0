import type { SpokenLanguage } from '@tildes/domain/languages';

export const SAMPLE_RATE = 16_000;

/** Plain data, so that it can be sent to a worker process. */
export interface RecognitionTask {
  /** Mono samples in [-1, 1] at `SAMPLE_RATE`. */
  samples: Float32Array;
  language: SpokenLanguage;
  /** Epoch milliseconds. Recognition rejects at the first network run that would start later. */
  deadline: number;
}

export interface SpeechRecognizer {
  /** Resolves to the transcript (Kazakh in Cyrillic), which is empty when there is no speech. */
  recognizeSpeech(task: RecognitionTask): Promise<string>;
}
