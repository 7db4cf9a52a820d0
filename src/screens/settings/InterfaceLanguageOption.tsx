import { useState, type ReactNode } from 'react';

import { LanguageSheet } from '@/components/LanguageSheet';
import { ListRow } from '@/components/ListRow';
import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';
import { useI18n } from '@/i18n/useI18n';
import { INTERFACE_LANGUAGES, updateSettings } from '@/storage/settings';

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
          onSelect={(uiLang) => updateSettings({ uiLang })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
