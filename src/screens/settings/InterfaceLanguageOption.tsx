import type { LanguagePair } from '@tildes/domain/languagePair';
import { isKazakh, type KazakhLanguage } from '@tildes/domain/languages';
import { useState, type ReactNode } from 'react';

import { LanguageSheet } from '@/components/LanguageSheet';
import { ListRow } from '@/components/ListRow';
import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';
import { useI18n } from '@/i18n/useI18n';
import {
  getSettings,
  INTERFACE_LANGUAGES,
  updateSettings,
  type InterfaceLanguage,
} from '@/storage/settings';

/** A pair that converts between the two scripts is returned unchanged. */
function setPairScript(pair: LanguagePair, script: KazakhLanguage): LanguagePair {
  if (isKazakh(pair.source) === isKazakh(pair.target)) return pair;
  return { ...pair, [isKazakh(pair.source) ? 'source' : 'target']: script };
}

/** Someone who switches to a Kazakh script may not read the other, so translations follow. */
function selectInterfaceLanguage(uiLang: InterfaceLanguage): void {
  const settings = getSettings();
  if (uiLang === settings.uiLang) return;
  const scriptChanges = isKazakh(uiLang) && {
    kazakhScript: uiLang,
    translateLanguages: setPairScript(settings.translateLanguages, uiLang),
    conversationLanguages: setPairScript(settings.conversationLanguages, uiLang),
  };
  void updateSettings({ uiLang, ...scriptChanges });
}

export function InterfaceLanguageOption(): ReactNode {
  const { t, language } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="globe-outline"
        label={t('options.interfaceLanguage')}
        value={LANGUAGE_ENDONYMS[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <LanguageSheet
          title={t('options.interfaceLanguage')}
          choices={INTERFACE_LANGUAGES}
          selectedLanguage={language}
          onSelect={selectInterfaceLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
