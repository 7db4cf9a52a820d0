import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useI18n } from '@/i18n/useI18n';
import type { FailedTurn, Turn } from '@/services/turns/turn';
import { SPACING } from '@/theme/tokens';

import { useHalfAppearance } from './halfAppearance';
import { IncomingTurn } from './IncomingTurn';
import { OutgoingTurn } from './OutgoingTurn';

interface TurnListProps {
  turns: Turn[];
  onRetry: (turn: FailedTurn) => void;
  onCorrect: (turn: Turn) => void;
}

/** The whole conversation in one half's language, scrolled to the start of the latest turn. */
export function TurnList({ turns, onRetry, onCorrect }: TurnListProps): ReactNode {
  const { t, language } = useI18n();
  const half = useHalfAppearance();
  const scrollView = useRef<ScrollView>(null);
  const latestTurnOffset = useRef(0);

  function scrollToLatestTurn(): void {
    scrollView.current?.scrollTo({ y: latestTurnOffset.current - SPACING.md, animated: false });
  }

  function renderTurn(turn: Turn, isLatest: boolean): ReactNode {
    return turn.source === language ? (
      <OutgoingTurn
        key={turn.id}
        turn={turn}
        isLatest={isLatest}
        onRetry={onRetry}
        onCorrect={onCorrect}
      />
    ) : (
      <IncomingTurn key={turn.id} turn={turn} isLatest={isLatest} />
    );
  }

  const latestTurn = turns.at(-1);
  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={styles.content}
      onContentSizeChange={scrollToLatestTurn}
    >
      {turns.slice(0, -1).map((turn) => renderTurn(turn, false))}
      {latestTurn ? (
        <View
          key={latestTurn.id}
          onLayout={({ nativeEvent }) => {
            latestTurnOffset.current = nativeEvent.layout.y;
            scrollToLatestTurn();
          }}
        >
          {renderTurn(latestTurn, true)}
        </View>
      ) : (
        <View style={styles.empty}>
          <AppText variant="cardTitle" color={half.text} align="center">
            {t('conversation.emptyTitle')}
          </AppText>
          <AppText color={half.secondaryText} align="center">
            {t('conversation.emptyHint')}
          </AppText>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  empty: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
