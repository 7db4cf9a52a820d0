import type { Language } from '@tildes/domain/languages';

import type { components, paths } from './generated/schema';

type Schemas = components['schemas'];

export type Translation = Schemas['TranslateResponse'];
export type PhotoMode =
  paths['/photo']['post']['requestBody']['content']['multipart/form-data']['mode'];
export type PhotoReading = Schemas['PhotoResponse'];

export type ApiFailure = 'offline' | 'timeout' | 'busy' | 'tooLarge' | 'failed';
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
  readPhoto: (
    imageUri: string,
    mode: PhotoMode,
    signal: AbortSignal,
  ) => Promise<ApiResult<PhotoReading>>;
  sendFeedback: (
    request: Schemas['FeedbackRequest'],
    signal: AbortSignal,
  ) => Promise<ApiResult<Schemas['FeedbackResponse']>>;
}
