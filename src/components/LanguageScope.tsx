import type { Language } from '@tildes/domain/languages';
import { useMemo, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { createI18n, I18nContext } from '@/i18n/useI18n';

import { DirectionView } from './DirectionView';

interface LanguageScopeProps extends ViewProps {
  language: Language;
}

/** Gives its children the messages, font and layout direction of `language`. */
export function LanguageScope({ language, ...viewProps }: LanguageScopeProps): ReactNode {
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nContext value={i18n}>
      <DirectionView direction={i18n.isRtl ? 'rtl' : 'ltr'} {...viewProps} />
    </I18nContext>
  );
}
