import { createWorkerHandler } from '../inference/pool/workerHandler';
import { loadTranslationEngine } from '../inference/translation/translationEngine';
import type { TranslationTask } from '../inference/translation/translator';

export default createWorkerHandler(async (options) => {
  const translator = await loadTranslationEngine(options);
  return (task: TranslationTask) => translator.translateBatch(task);
});
