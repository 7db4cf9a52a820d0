import { useState, type ReactNode } from 'react';

import { LanguageSheet } from '@/components/LanguageSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';
import { useI18n } from '@/i18n/useI18n';
import { INTERFACE_LANGUAGES, updateSettings } from '@/storage/settings';

export function SettingsScreen(): ReactNode {
  const { t, language } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Screen header={<TabHeader title={t('shell.settingsTab')} />}>
      <ListGroup>
        <ListRow
          icon="globe-outline"
          label={t('options.interfaceLanguage')}
          value={LANGUAGE_ENDONYMS[language]}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      {isOpen && (
        <LanguageSheet
          title={t('options.interfaceLanguage')}
          choices={INTERFACE_LANGUAGES}
          selectedLanguage={language}
          onSelect={(uiLang) => updateSettings({ uiLang })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Screen>
  );
}
