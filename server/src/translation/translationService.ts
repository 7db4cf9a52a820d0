import type { Language } from '@tildes/domain/languages';

export interface TranslationRequest {
  source: Language;
  target: Language;
  text: string;
  wantPinyin: boolean;
}

export interface BatchTranslationRequest {
  source: Language;
  target: Language;
  texts: string[];
}

export interface TranslatedText {
  text: string;
  /** True when a number, unit, currency or negation may have changed. False proves nothing. */
  isUnverified: boolean;
}

interface TranslationResult extends TranslatedText {
  pinyin: string | null;
}

/** Both methods check `signal` between model tasks and reject with its reason once it has fired. */
export interface TranslationService {
  translateText(request: TranslationRequest, signal: AbortSignal): Promise<TranslationResult>;
  /** Translates independent texts, such as the lines of a photo, and keeps their order. */
  translateTexts(request: BatchTranslationRequest, signal: AbortSignal): Promise<TranslatedText[]>;
}
