import { MAX_RECORDING_SECONDS, TRANSCRIBE_TIMEOUT_MS } from '@tildes/domain/limits';
import { Router } from 'express';
import type { Engines } from '../engines';
import { createTaskContext } from '../http/createTaskContext';
import { readMultipartBody } from '../http/requestBody';
import { transcribeAudio } from './transcribeAudio';
import { transcribeFieldSchema } from './transcriptionSchema';

// Holds a recording of the maximum duration as 16-bit stereo WAV at 48 kHz.
const MAX_AUDIO_BYTES = 12 * 1024 * 1024;
const TYPICAL_BYTES_PER_SECOND = 6000;
const ESTIMATED_MS_PER_AUDIO_SECOND = 40;

export function createTranscriptionRouter(engine: Engines['speech']): Router {
  return Router().post('/transcribe', async (request, response) => {
    const { file, fields } = await readMultipartBody(request, response, {
      fileField: 'audio',
      maxFileBytes: MAX_AUDIO_BYTES,
      fieldSchema: transcribeFieldSchema,
    });
    const audioSeconds = Math.min(file.length / TYPICAL_BYTES_PER_SECOND, MAX_RECORDING_SECONDS);
    const context = createTaskContext(response, {
      clientTimeoutMs: TRANSCRIBE_TIMEOUT_MS,
      estimatedMs: audioSeconds * ESTIMATED_MS_PER_AUDIO_SECOND,
    });
    const text = await transcribeAudio(engine, { audio: file, language: fields.lang }, context);
    response.json({ text });
  });
}
