import { LANGUAGES } from '@tildes/domain/languages';
import { z } from 'zod';
import { describePostRoute, fileSchema } from '../http/describeRoute';

export const transcribeFieldSchema = z.object({ lang: z.enum(LANGUAGES) });

export const transcribeResponseSchema = z
  .object({ text: z.string().describe('Empty when the recording holds no speech.') })
  .meta({ id: 'TranscribeResponse' });

export const transcribeRoute = describePostRoute({
  path: '/transcribe',
  summary: 'Recognise up to 60 s of speech in an M4A, WebM, WAV, MP3 or Ogg file',
  mediaType: 'multipart/form-data',
  requestSchema: transcribeFieldSchema.extend({ audio: fileSchema }),
  responseSchema: transcribeResponseSchema,
});
