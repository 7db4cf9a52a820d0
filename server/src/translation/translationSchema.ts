import { LANGUAGES } from '@tildes/domain/languages';
import { MAX_TEXT_LENGTH } from '@tildes/domain/limits';
import { z } from 'zod';
import { describePostRoute } from '../http/describeRoute';
import { createRequiredTextSchema } from '../http/requestBody';

export const translateRequestSchema = z
  .object({
    source: z.enum(LANGUAGES),
    target: z.enum(LANGUAGES),
    text: createRequiredTextSchema(MAX_TEXT_LENGTH),
    wantPinyin: z.boolean().default(false),
    isBackground: z
      .boolean()
      .optional()
      .describe('No user waits for the result. A busy server delays or refuses it first.'),
  })
  .meta({ id: 'TranslateRequest' });

export const translateResponseSchema = z
  .object({
    text: z.string(),
    pinyin: z
      .string()
      .nullable()
      .describe('Space-separated syllables with tone marks, one for each Han character of `text`.'),
    isUnverified: z
      .boolean()
      .describe('The result failed a check, such as a lost number or negation.'),
  })
  .meta({ id: 'TranslateResponse' });

export const translateRoute = describePostRoute({
  path: '/translate',
  summary: 'Translate text',
  mediaType: 'application/json',
  requestSchema: translateRequestSchema,
  responseSchema: translateResponseSchema,
});
