import { createWorkerHandler } from '../inference/pool/workerHandler';
import { loadSpeechEngine } from '../inference/speech/speechEngine';
import { runTranscriptionTask, type TranscriptionTask } from './transcriptionTask';

export default createWorkerHandler(async (options) => {
  const recognizer = await loadSpeechEngine(options);
  return (task: TranscriptionTask) => runTranscriptionTask(recognizer, task);
});
