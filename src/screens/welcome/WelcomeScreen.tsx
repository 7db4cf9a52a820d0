import type { LanguagePair } from '@tildes/domain/languagePair';
import { isKazakh, type KazakhLanguage } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { LanguageScope } from '@/components/LanguageScope';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Tile } from '@/components/Tile';
import { formatMessage } from '@/i18n/formatMessage';
import { LANGUAGE_ENDONYMS } from '@/i18n/languageNames';
import { INTERFACE_LANGUAGES, updateSettings, type InterfaceLanguage } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

function selectInterfaceLanguage(uiLang: InterfaceLanguage): void {
  // Kazakh is written in the Arabic script in China, and in Cyrillic elsewhere.
  const kazakhScript: KazakhLanguage =
    uiLang === 'kk-Arab' || uiLang === 'zh' ? 'kk-Arab' : 'kk-Cyrl';
  const languages: LanguagePair = {
    source: uiLang,
    target: isKazakh(uiLang) ? 'zh' : kazakhScript,
  };
  void updateSettings({
    uiLang,
    kazakhScript,
    translateLanguages: languages,
    conversationLanguages: languages,
  });
}

/** The first launch. Each choice is written in its own language, so nothing else need be read. */
export function WelcomeScreen(): ReactNode {
  return (
    <Screen>
      <View style={styles.brand}>
        <AppMark size={88} />
        <AppText role="heading" variant="pageTitle">
          {formatMessage('en', 'shell.appName')}
        </AppText>
        <Row gap={SPACING.lg}>
          {(['kk-Cyrl', 'kk-Arab', 'zh'] as const).map((language) => (
            <AppText key={language} language={language} variant="bodyLarge" color="textSecondary">
              {formatMessage(language, 'shell.appName')}
            </AppText>
          ))}
        </Row>
      </View>

      {INTERFACE_LANGUAGES.map((language) => (
        <LanguageScope key={language} language={language}>
          <Tile
            aria-label={LANGUAGE_ENDONYMS[language]}
            onPress={() => selectInterfaceLanguage(language)}
            style={styles.choice}
          >
            <View style={layoutStyles.fill}>
              <AppText variant="cardTitle">{LANGUAGE_ENDONYMS[language]}</AppText>
              <AppText variant="caption" color="textSecondary">
                {formatMessage(language, 'shell.continueInLanguage')}
              </AppText>
            </View>
            <Icon name="arrow-forward" color="accent" />
          </Tile>
        </LanguageScope>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
  },
  choice: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
