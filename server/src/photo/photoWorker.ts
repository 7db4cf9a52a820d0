import { restrictImageDecoders } from '../inference/ocr/decodeImage';
import { loadOcrEngine } from '../inference/ocr/ocrEngine';
import { createWorkerHandler } from '../inference/pool/workerHandler';
import { runPhotoTask, type PhotoTask } from './photoTask';

export default createWorkerHandler(async ({ threadCount }) => {
  restrictImageDecoders();
  const recognizePage = await loadOcrEngine(threadCount);
  return (task: PhotoTask) => runPhotoTask(recognizePage, task);
});
