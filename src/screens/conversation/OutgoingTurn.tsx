import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { LoadingLabel } from '@/components/LoadingLabel';
import { Row } from '@/components/Row';
import { BackTranslation } from '@/components/translation/BackTranslation';
import { NumberHighlightText } from '@/components/translation/NumberHighlightText';
import { ResultBubble } from '@/components/translation/ResultBubble';
import { UnverifiedNotice } from '@/components/translation/UnverifiedNotice';
import { TurnFailureNotice } from '@/components/TurnFailureNotice';
import { useI18n } from '@/i18n/useI18n';
import { getSourceText, type FailedTurn, type Turn } from '@/services/turns/turn';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { useHalfAppearance } from './halfAppearance';
import { ReplayButton } from './ReplayButton';

interface OutgoingTurnProps {
  turn: Turn;
  isLatest: boolean;
  onRetry: (turn: FailedTurn) => void;
  onCorrect: (turn: Turn) => void;
}

/** What this half's speaker said, with its translation and the means to check and correct it. */
export function OutgoingTurn({ turn, isLatest, onRetry, onCorrect }: OutgoingTurnProps): ReactNode {
  const { t } = useI18n();
  const half = useHalfAppearance();
  const colors = useColors();
  const sourceText = getSourceText(turn);

  return (
    <View style={styles.turn}>
      {turn.status === 'failed' && <TurnFailureNotice turn={turn} onRetry={() => onRetry(turn)} />}
      {turn.status === 'done' && turn.translation.isUnverified && (
        <UnverifiedNotice reader="speaker" />
      )}
      {sourceText !== undefined && (
        <ResultBubble
          style={[styles.bubble, half.bubble && { backgroundColor: colors[half.bubble] }]}
        >
          <Row gap={0}>
            <NumberHighlightText
              text={sourceText}
              language={turn.source}
              variant={isLatest ? 'cardTitle' : 'body'}
              weight={isLatest ? '700' : '500'}
              color={half.text}
              style={layoutStyles.fill}
            />
            <IconButton
              variant="plain"
              icon="pencil"
              iconColor={half.secondaryText}
              label={t('conversation.correct')}
              onPress={() => onCorrect(turn)}
            />
          </Row>
          {turn.status === 'done' && (
            <Row gap={0}>
              <View style={layoutStyles.fill}>
                <AppText language={turn.target} color={half.secondaryText}>
                  {turn.translation.text}
                </AppText>
                {isLatest && turn.backTranslation !== undefined && (
                  <BackTranslation
                    text={turn.backTranslation}
                    language={turn.source}
                    color={half.secondaryText}
                  />
                )}
              </View>
              <ReplayButton turn={turn} />
            </Row>
          )}
        </ResultBubble>
      )}
      {(turn.status === 'transcribing' || turn.status === 'translating') && (
        <LoadingLabel
          label={t(`speech.${turn.status}`)}
          color={half.secondaryText}
          style={styles.status}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: SPACING.xs },
  bubble: {
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.md,
    paddingEnd: 0,
    borderRadius: RADIUS.tile,
  },
  status: { minHeight: MIN_TOUCH_SIZE, paddingStart: SPACING.xs },
});
