import { createWorkerHandler } from '../inference/pool/workerHandler';
import { loadSpeechEngine } from '../inference/speech/speechEngine';
import { CHINESE_HOTWORDS } from './glossaryHotwords';
import { runTranscriptionTask, type TranscriptionTask } from './transcriptionTask';

export default createWorkerHandler(async (options) => {
  const recognizer = await loadSpeechEngine(options, { zh: CHINESE_HOTWORDS });
  return (task: TranscriptionTask) => runTranscriptionTask(recognizer, task);
});
