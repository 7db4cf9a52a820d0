import {
  PHOTO_TIMEOUT_MS,
  TRANSCRIBE_TIMEOUT_MS,
  TRANSLATE_TIMEOUT_MS,
} from '@tildes/domain/limits';
import axios, { AxiosError, HttpStatusCode, isAxiosError, type AxiosResponse } from 'axios';

import type { FileStore } from '@/services/fileStore';
import type { Network } from '@/services/network';

import type { ApiFailure, ApiResult, TranslationApi } from './translationApi';

const BUSY_STATUSES = [HttpStatusCode.TooManyRequests, HttpStatusCode.ServiceUnavailable];
const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

// Without this header, axios labels React Native's FormData as URL-encoded and Android refuses it.
const MULTIPART_HEADERS = { 'Content-Type': 'multipart/form-data' };

function createForm(fields: Record<string, string | Blob>): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

function classifyError(error: unknown): ApiFailure {
  if (!isAxiosError(error)) return 'failed';
  const status = error.response?.status;
  if (status !== undefined && BUSY_STATUSES.includes(status)) return 'busy';
  const isTimeout = status === HttpStatusCode.GatewayTimeout || TIMEOUT_CODES.includes(error.code);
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
    try {
      if (!(await network.isOnline())) return { isOk: false, failure: 'offline' };
      const { data } = await performRequest();
      // A captive portal answers 200 with an HTML page, which axios leaves as a string.
      if (typeof data !== 'object') return { isOk: false, failure: 'failed' };
      return { isOk: true, value: data };
    } catch (error) {
      return { isOk: false, failure: classifyError(error) };
    }
  }

  return {
    translateText: (request, signal) =>
      sendRequest(() => client.post('/translate', request, { signal })),

    transcribeSpeech: (uri, lang, signal) =>
      sendRequest(async () => {
        const audio = await files.createFormPart({ uri, name: 'speech.m4a', type: 'audio/mp4' });
        const options = { signal, headers: MULTIPART_HEADERS, timeout: TRANSCRIBE_TIMEOUT_MS };
        return client.post('/transcribe', createForm({ lang, audio }), options);
      }),

    readPhoto: (uri, mode, signal) =>
      sendRequest(async () => {
        const image = await files.createFormPart({ uri, name: 'photo.jpg', type: 'image/jpeg' });
        const options = { signal, headers: MULTIPART_HEADERS, timeout: PHOTO_TIMEOUT_MS };
        return client.post('/photo', createForm({ mode, image }), options);
      }),

    sendFeedback: (request, signal) =>
      sendRequest(() => client.post('/feedback', request, { signal })),
  };
}
