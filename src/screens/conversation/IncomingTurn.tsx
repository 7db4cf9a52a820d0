import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MissingVoiceHint } from '@/components/audio/MissingVoiceHint';
import { LoadingLabel } from '@/components/LoadingLabel';
import { Row } from '@/components/Row';
import { UnverifiedNotice } from '@/components/translation/UnverifiedNotice';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useI18n } from '@/i18n/useI18n';
import type { Turn } from '@/services/turns/turn';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { useHalfAppearance } from './halfAppearance';
import { ReplayButton } from './ReplayButton';

const MAX_LARGE_TEXT_LENGTH = 48;

/** What the other person said, translated for this half. */
export function IncomingTurn({ turn, isLatest }: { turn: Turn; isLatest: boolean }): ReactNode {
  const { t } = useI18n();
  const half = useHalfAppearance();
  const maxLargeLength = MAX_LARGE_TEXT_LENGTH / (useIsShortWindow() ? 2 : 1);

  if (turn.status === 'failed') {
    return (
      <AppText color={half.secondaryText} style={styles.turn}>
        {t('conversation.otherFailed')}
      </AppText>
    );
  }
  if (turn.status !== 'done') {
    const key = turn.status === 'recording' ? 'conversation.otherSpeaking' : 'speech.translating';
    return (
      <LoadingLabel
        label={t(key)}
        color={half.secondaryText}
        style={[styles.turn, styles.status]}
      />
    );
  }

  const { text, isUnverified } = turn.translation;
  return (
    <View style={styles.turn}>
      {isUnverified && (
        <View style={styles.warning}>
          <UnverifiedNotice reader="listener" />
        </View>
      )}
      {isLatest && (
        <AppText variant={text.length <= maxLargeLength ? 'result' : 'heading'} color={half.text}>
          {text}
        </AppText>
      )}
      <Row>
        <AppText
          language={isLatest ? turn.source : turn.target}
          color={half.secondaryText}
          style={layoutStyles.fill}
        >
          {isLatest ? turn.sourceText : text}
        </AppText>
        <ReplayButton turn={turn} />
      </Row>
      {isLatest && (
        <MissingVoiceHint
          text={text}
          language={turn.target}
          color={half.secondaryText}
          isRotated={half.isRotated}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { paddingStart: SPACING.xs, rowGap: 2 },
  warning: { marginStart: -SPACING.xs, marginBottom: SPACING.xs },
  status: { minHeight: MIN_TOUCH_SIZE },
});
