import type { Language } from '@tildes/domain/languages';
import { createContext, useContext } from 'react';

import { formatMessage, type MessageKey, type MessageValues } from './formatMessage';

export interface I18n {
  language: Language;
  isRtl: boolean;
  t: (key: MessageKey, values?: MessageValues) => string;
}

export function createI18n(language: Language): I18n {
  return {
    language,
    isRtl: language === 'kk-Arab',
    t: (key, values) => formatMessage(language, key, values),
  };
}

export const I18nContext = createContext<I18n>(createI18n('en'));

/** The language of the nearest `LanguageScope`: the interface's, or a Conversation half's. */
export function useI18n(): I18n {
  return useContext(I18nContext);
}
