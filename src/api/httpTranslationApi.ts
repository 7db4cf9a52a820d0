import {
  PHOTO_TIMEOUT_MS,
  TRANSCRIBE_TIMEOUT_MS,
  TRANSLATE_TIMEOUT_MS,
} from '@tildes/domain/limits';
import axios, { AxiosError, HttpStatusCode, isAxiosError, type AxiosResponse } from 'axios';

import type { FileStore } from '@/services/fileStore';
import type { Network } from '@/services/network';

import type { ApiFailure, ApiResult, TranslationApi } from './translationApi';

const FAILURES_BY_STATUS: Partial<Record<number, ApiFailure>> = {
  [HttpStatusCode.PayloadTooLarge]: 'tooLarge',
  [HttpStatusCode.TooManyRequests]: 'busy',
  [HttpStatusCode.ServiceUnavailable]: 'busy',
  [HttpStatusCode.GatewayTimeout]: 'timeout',
};
const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

function createForm(fields: Record<string, string | Blob>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

function classifyError(error: unknown, elapsedMs: number): ApiFailure {
  if (!isAxiosError(error)) return 'failed';
  if (error.response) return FAILURES_BY_STATUS[error.response.status] ?? 'failed';
  // Android reports an expired timeout as a generic network error.
  const isTimeout =
    TIMEOUT_CODES.includes(error.code) || elapsedMs >= (error.config?.timeout ?? Infinity);
  return isTimeout ? 'timeout' : 'failed';
}

export function createHttpTranslationApi(
  serverUrl: string,
  network: Network,
  files: FileStore,
): TranslationApi {
  const client = axios.create({ baseURL: serverUrl, timeout: TRANSLATE_TIMEOUT_MS });

  async function sendRequest<Value>(
    performRequest: () => Promise<AxiosResponse<Value>>,
  ): Promise<ApiResult<Value>> {
    const startTime = Date.now();
    try {
      const { data } = await performRequest();
      // A captive portal answers 200 with an HTML page, which axios leaves as a string.
      if (typeof data !== 'object') return { isOk: false, failure: 'failed' };
      return { isOk: true, value: data };
    } catch (error) {
      // The network state only explains a failure and never prevents a request, because Android
      // reports a working connection of an unknown type as disconnected.
      const isOnline = await network.isOnline().catch(() => true);
      const failure = isOnline ? classifyError(error, Date.now() - startTime) : 'offline';
      return { isOk: false, failure };
    }
  }

  return {
    translateText: (request, signal) =>
      sendRequest(() => client.post('/translate', request, { signal })),

    transcribeSpeech: (uri, lang, signal) =>
      sendRequest(async () => {
        const audio = await files.createFormPart({ uri, name: 'speech.m4a', type: 'audio/mp4' });
        const options = { signal, timeout: TRANSCRIBE_TIMEOUT_MS };
        return client.post('/transcribe', createForm({ lang, audio }), options);
      }),

    readPhoto: (uri, mode, signal) =>
      sendRequest(async () => {
        const image = await files.createFormPart({ uri, name: 'photo.jpg', type: 'image/jpeg' });
        const options = { signal, timeout: PHOTO_TIMEOUT_MS };
        return client.post('/photo', createForm({ mode, image }), options);
      }),

    sendFeedback: (request, signal) =>
      sendRequest(() => client.post('/feedback', request, { signal })),
  };
}
