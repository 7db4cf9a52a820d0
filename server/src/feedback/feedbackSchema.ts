import { MAX_CONTACT_LENGTH, MAX_FEEDBACK_LENGTH } from '@tildes/domain/limits';
import { z } from 'zod';
import { describePostRoute } from '../http/describeRoute';
import { createRequiredTextSchema, createTextSchema } from '../http/requestBody';

export const feedbackRequestSchema = z
  .object({
    id: z
      .string()
      .regex(/^[\w-]{1,64}$/)
      .optional()
      .describe('A random id, such as a UUID. A second request with the same id stores nothing.'),
    text: createRequiredTextSchema(MAX_FEEDBACK_LENGTH),
    contact: createTextSchema(MAX_CONTACT_LENGTH).nullish(),
  })
  .meta({ id: 'FeedbackRequest' });

export const feedbackRoute = describePostRoute({
  path: '/feedback',
  summary: 'Store feedback for 90 days',
  mediaType: 'application/json',
  requestSchema: feedbackRequestSchema,
  responseSchema: z.object({ id: z.string() }).meta({ id: 'FeedbackResponse' }),
});
