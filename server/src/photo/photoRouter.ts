import { MAX_IMAGE_BYTES, PHOTO_TIMEOUT_MS } from '@tildes/domain/limits';
import { Router } from 'express';
import type { Engines } from '../engines';
import { createTaskContext } from '../http/createTaskContext';
import { readMultipartBody } from '../http/requestBody';
import type { TaskContext } from '../inference/pool/taskContext';
import type { TranslationService } from '../translation/translationService';
import { photoFieldSchema } from './photoSchema';
import { translatePage } from './translatePage';

/** Far above the estimate of a conversation turn, so a turn's translation always goes first. */
const ESTIMATED_MS = 3000;

export function createPhotoRouter(
  engine: Engines['photo'],
  createService: (context: TaskContext) => TranslationService,
): Router {
  return Router().post('/photo', async (request, response) => {
    const { file, fields } = await readMultipartBody(request, response, {
      fileField: 'image',
      maxFileBytes: MAX_IMAGE_BYTES,
      fieldSchema: photoFieldSchema,
    });
    const context = createTaskContext(response, {
      clientTimeoutMs: PHOTO_TIMEOUT_MS,
      estimatedMs: ESTIMATED_MS,
    });
    const page = await engine.run({ image: file, mode: fields.mode }, context);
    response.json(await translatePage(page, createService(context), context.signal));
  });
}
