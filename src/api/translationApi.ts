import type { Language } from '@tildes/domain/languages';

import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type Translation = Schemas['TranslateResponse'];

export type ApiFailure = 'offline' | 'timeout' | 'busy' | 'failed';
export type ApiResult<Value> = { isOk: true; value: Value } | { isOk: false; failure: ApiFailure };

/** The app's only way to the server. No method rejects, and an aborted call counts as `failed`. */
export interface TranslationApi {
  translateText: (
    request: Schemas['TranslateRequest'],
    signal: AbortSignal,
  ) => Promise<ApiResult<Translation>>;
  transcribeSpeech: (
    recordingUri: string,
    language: Language,
    signal: AbortSignal,
  ) => Promise<ApiResult<Schemas['TranscribeResponse']>>;
  sendFeedback: (
    request: Schemas['FeedbackRequest'],
    signal: AbortSignal,
  ) => Promise<ApiResult<Schemas['FeedbackResponse']>>;
}
