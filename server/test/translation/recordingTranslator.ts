import type { TranslationTask } from '../../src/inference/translation/translator';

export type ProposeTexts = (text: string, task: TranslationTask) => string[];

/** A translator that answers with `proposeTexts` and records its tasks. */
export function createRecordingTranslator(proposeTexts: ProposeTexts) {
  const tasks: TranslationTask[] = [];
  return {
    tasks,
    async translateBatch(task: TranslationTask) {
      tasks.push(task);
      return task.sentences.map((sentence) =>
        proposeTexts(sentence.text, task).map((text) => ({
          text,
          isFinished: true,
        })),
      );
    },
  };
}
