import { restrictImageDecoders } from '../inference/ocr/decodeImage';
import { loadOcrEngine } from '../inference/ocr/ocrEngine';
import { createWorkerHandler } from '../inference/pool/workerHandler';

export default createWorkerHandler(({ threadCount }) => {
  restrictImageDecoders();
  return loadOcrEngine(threadCount);
});
