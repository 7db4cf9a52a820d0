import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { LoadingLabel } from '@/components/LoadingLabel';
import { Row } from '@/components/Row';
import { StatusView } from '@/components/StatusView';
import { ResultBubble } from '@/components/translation/ResultBubble';
import { SourceBubble } from '@/components/translation/SourceBubble';
import { TranslationCard } from '@/components/translation/TranslationCard';
import { TurnFailureNotice } from '@/components/TurnFailureNotice';
import { getPhraseText, type Phrase } from '@/content/phrasebook';
import { useI18n } from '@/i18n/useI18n';
import {
  getSourceText,
  toSavedTranslation,
  type FailedTurn,
  type Turn,
} from '@/services/turns/turn';
import { SPACING } from '@/theme/tokens';

import { SUGGESTED_PHRASES } from './suggestedPhrases';

const MIN_WINDOW_HEIGHT_FOR_ICON = 740;

interface TurnPanelProps {
  turn: Turn | undefined;
  source: Language;
  onRetry: (turn: FailedTurn) => void;
  onSelectPhrase: (phrase: Phrase) => void;
}

/** The scrolling middle of the Translate screen. */
export function TurnPanel({ turn, source, onRetry, onSelectPhrase }: TurnPanelProps): ReactNode {
  const { t } = useI18n();
  const hasRoomForIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  const icon = hasRoomForIcon ? 'chatbubble-ellipses' : undefined;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {turn === undefined && (
        <StatusView icon={icon} title={t('translate.emptyTitle')}>
          <Row style={styles.suggestions}>
            {SUGGESTED_PHRASES.map((phrase) => (
              <Chip
                key={phrase.id}
                label={getPhraseText(phrase, source)}
                language={source}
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
    </ScrollView>
  );
}

function TurnBubbles({
  turn,
  onRetry,
}: { turn: Turn } & Pick<TurnPanelProps, 'onRetry'>): ReactNode {
  const { t } = useI18n();
  if (turn.status === 'done') {
    return (
      <TranslationCard entry={toSavedTranslation(turn)} backTranslation={turn.backTranslation} />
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
