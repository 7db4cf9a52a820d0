import { TRANSLATE_TIMEOUT_MS } from '@tildes/domain/limits';
import { Router } from 'express';
import { createTaskContext } from '../http/createTaskContext';
import { readJsonBody } from '../http/requestBody';
import type { TaskContext } from '../inference/pool/taskContext';
import { translateRequestSchema } from './translationSchema';
import type { TranslationService } from './translationService';

const ESTIMATED_MS_PER_CHARACTER = { chinese: 4, alphabetic: 2 };

export function createTranslationRouter(
  createService: (context: TaskContext) => TranslationService,
): Router {
  return Router().post('/translate', async (request, response) => {
    const body = await readJsonBody(request, response, translateRequestSchema);
    const script = body.source === 'zh' ? 'chinese' : 'alphabetic';
    const context = createTaskContext(response, {
      clientTimeoutMs: TRANSLATE_TIMEOUT_MS,
      estimatedMs: body.text.length * ESTIMATED_MS_PER_CHARACTER[script],
      isBackground: body.isBackground,
    });
    response.json(await createService(context).translateText(body, context.signal));
  });
}
