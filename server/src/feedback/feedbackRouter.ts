import { Router } from 'express';
import { createRateLimiter } from '../http/rateLimiter';
import { readJsonBody } from '../http/requestBody';
import type { FeedbackRepository } from './feedbackRepository';
import { feedbackRequestSchema } from './feedbackSchema';
import { storeFeedback } from './feedbackService';

// Lower than the general limit, because each accepted request takes disk space.
const FEEDBACK_LIMIT_PER_MINUTE = 30;

export function createFeedbackRouter(repository: FeedbackRepository): Router {
  const rateLimiter = createRateLimiter(FEEDBACK_LIMIT_PER_MINUTE);
  return Router().post('/feedback', rateLimiter, async (request, response) => {
    const body = await readJsonBody(request, response, feedbackRequestSchema);
    response.json({ id: await storeFeedback(repository, body) });
  });
}
