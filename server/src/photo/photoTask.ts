import type { OcrEngine } from '../inference/ocr/ocrPage';
import { parsePage, type ParsedPage } from './parsePage';
import type { PhotoMode } from './photoSchema';

export interface PhotoTask {
  image: Uint8Array;
  mode: PhotoMode;
}

/** Runs in the worker, so that neither OCR nor parsing blocks the server's event loop. */
export async function runPhotoTask(
  recognizePage: OcrEngine,
  { image, mode }: PhotoTask,
): Promise<ParsedPage> {
  return parsePage(await recognizePage({ image, isTable: mode !== 'general' }), mode);
}
