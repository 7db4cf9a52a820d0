import { useIsFocused } from '@react-navigation/native';
import { setPairLanguage, swapLanguages, type LanguagePair } from '@tildes/domain/languagePair';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTurnPlayback } from '@/components/audio/useTurnPlayback';
import { KeepAwake } from '@/components/KeepAwake';
import { LanguageScope } from '@/components/LanguageScope';
import { Screen } from '@/components/Screen';
import { useTurns } from '@/services/turns/useTurns';
import { updateSettings, useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/tokens';

import { ConversationHalf } from './ConversationHalf';
import { ConversationToolbar } from './ConversationToolbar';
import { BOTTOM_HALF, HalfContext, TOP_HALF } from './halfAppearance';

export function ConversationScreen(): ReactNode {
  const languages = useSettings((settings) => settings.conversationLanguages);
  const playTurn = useTurnPlayback();
  const { controller, turns } = useTurns({ onTranslated: playTurn });
  const isFocused = useIsFocused();

  function setLanguages(conversationLanguages: LanguagePair): void {
    void updateSettings({ conversationLanguages });
  }

  // Turns in a language that is no longer selected return when it is selected again.
  const selectedLanguages = [languages.source, languages.target];
  const visibleTurns = turns.filter(
    ({ source, target }) =>
      selectedLanguages.includes(source) && selectedLanguages.includes(target),
  );

  function renderHalf(side: keyof LanguagePair): ReactNode {
    const isTop = side === 'target';
    return (
      <HalfContext value={isTop ? TOP_HALF : BOTTOM_HALF}>
        <LanguageScope
          testID={isTop ? 'top-half' : 'bottom-half'}
          language={languages[side]}
          style={[layoutStyles.fill, isTop && layoutStyles.rotated]}
        >
          <ConversationHalf
            languages={isTop ? swapLanguages(languages) : languages}
            turns={visibleTurns}
            controller={controller}
            onSelectLanguage={(language) =>
              setLanguages(setPairLanguage(languages, side, language))
            }
          />
        </LanguageScope>
      </HalfContext>
    );
  }

  return (
    <Screen layout="bare">
      {isFocused && <KeepAwake />}
      <View style={styles.halves}>
        {renderHalf('target')}
        <ConversationToolbar
          languages={languages}
          isRecording={turns.at(-1)?.status === 'recording'}
          hasTurns={visibleTurns.length > 0}
          onSwap={() => setLanguages(swapLanguages(languages))}
          onClear={() => controller.removeAllTurns()}
        />
        {renderHalf('source')}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
