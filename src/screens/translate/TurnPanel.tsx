import type { LanguagePair } from '@tildes/domain/languagePair';
import { splitAtNumbers } from '@tildes/domain/splitAtNumbers';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { LoadingLabel } from '@/components/LoadingLabel';
import { Row } from '@/components/Row';
import { StatusView } from '@/components/StatusView';
import { ResultBubble } from '@/components/translation/ResultBubble';
import { SourceBubble } from '@/components/translation/SourceBubble';
import { TranslationCard } from '@/components/translation/TranslationCard';
import { TurnFailureNotice } from '@/components/TurnFailureNotice';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { getPhraseText, type Phrase } from '@/content/phrasebook';
import { useI18n } from '@/i18n/useI18n';
import {
  getSourceText,
  createSavedTranslation,
  type DoneTurn,
  type FailedTurn,
  type Turn,
} from '@/services/turns/turn';
import { translateDraftStore } from '@/storage/translateDraft';
import { SPACING } from '@/theme/tokens';

import { QuickActions } from './QuickActions';
import { SUGGESTED_PHRASES } from './suggestedPhrases';

const MAX_REPEATED_SOURCE_LENGTH = 40;

interface TurnPanelProps {
  turn: Turn | undefined;
  languages: LanguagePair;
  onRetry: (turn: FailedTurn) => void;
  onSelectPhrase: (phrase: Phrase) => void;
}

/** The scrolling middle of the Translate screen. */
export function TurnPanel({ turn, languages, onRetry, onSelectPhrase }: TurnPanelProps): ReactNode {
  const { t } = useI18n();
  const isShortWindow = useIsShortWindow();
  const icon = isShortWindow ? undefined : 'chatbubble-ellipses';
  const suggestions = isShortWindow ? SUGGESTED_PHRASES.slice(0, 2) : SUGGESTED_PHRASES;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {turn === undefined && (
        <StatusView icon={icon} title={t('translate.emptyTitle')}>
          <Row style={styles.suggestions}>
            {suggestions.map((phrase) => (
              <Chip
                key={phrase.id}
                label={getPhraseText(phrase, languages.source)}
                language={languages.source}
                onPress={() => onSelectPhrase(phrase)}
              />
            ))}
          </Row>
        </StatusView>
      )}
      {turn?.status === 'recording' && (
        <StatusView icon={icon} title={t('speech.speakNow')} hint={t('speech.finishHint')} />
      )}
      {turn && turn.status !== 'recording' && <TurnBubbles turn={turn} onRetry={onRetry} />}
      {turn?.status !== 'recording' && (
        <QuickActions languages={languages} onSelectPhrase={onSelectPhrase} />
      )}
    </ScrollView>
  );
}

/**
 * A long text that the input also shows would push the result's buttons out of view. One with
 * numbers is repeated all the same, since only the bubble highlights them.
 */
function isSourceRedundant({ sourceText, source }: DoneTurn, draft: string): boolean {
  return (
    sourceText.length > MAX_REPEATED_SOURCE_LENGTH &&
    draft.trim() === sourceText &&
    !splitAtNumbers(sourceText, source).some((span) => span.isNumber)
  );
}

function TurnBubbles({
  turn,
  onRetry,
}: { turn: Turn } & Pick<TurnPanelProps, 'onRetry'>): ReactNode {
  const { t } = useI18n();
  const isShortWindow = useIsShortWindow();
  const hasRedundantSource = useStore(
    translateDraftStore,
    ({ text }) => turn.status === 'done' && isSourceRedundant(turn, text),
  );
  if (turn.status === 'done') {
    return (
      <TranslationCard
        entry={createSavedTranslation(turn)}
        backTranslation={turn.backTranslation}
        isSourceHidden={isShortWindow || hasRedundantSource}
      />
    );
  }

  const sourceText = getSourceText(turn);
  return (
    <>
      {sourceText !== undefined && (
        <View style={styles.trailing}>
          <SourceBubble text={sourceText} language={turn.source} mode={turn.mode} />
        </View>
      )}
      {turn.status === 'failed' ? (
        <TurnFailureNotice turn={turn} onRetry={() => onRetry(turn)} />
      ) : (
        <ResultBubble>
          <LoadingLabel label={t(sourceText ? 'speech.translating' : 'speech.transcribing')} />
        </ResultBubble>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  suggestions: { flexWrap: 'wrap', justifyContent: 'center' },
  trailing: { alignItems: 'flex-end' },
});
