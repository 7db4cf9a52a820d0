import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { DoubleTapGuard } from '@/components/lessons/DoubleTapGuard';
import { Screen } from '@/components/Screen';
import { goBack } from '@/components/ScreenHeader';
import { getLearnIllustration } from '@/content/learnIllustrations';
import { useI18n } from '@/i18n/useI18n';
import { MOTION_DURATION_MS, SPACING } from '@/theme/tokens';

interface SessionSummaryProps {
  header: ReactNode;
  title: string;
  message: string;
  continueLabel: string;
  /** Omitted when no words are left. */
  onContinue?: () => void;
  children?: ReactNode;
}

export function SessionSummary({
  header,
  title,
  message,
  continueLabel,
  onContinue,
  children,
}: SessionSummaryProps): ReactNode {
  const { t } = useI18n();
  const footer = (
    <DoubleTapGuard style={styles.buttons}>
      {onContinue && <Button variant="secondary" label={continueLabel} onPress={onContinue} />}
      <Button label={t('words.done')} onPress={goBack} />
    </DoubleTapGuard>
  );
  return (
    <Screen header={header} footer={footer}>
      <Card style={styles.card}>
        <Animated.View entering={ZoomIn.duration(MOTION_DURATION_MS)}>
          <Illustration svg={getLearnIllustration('party-popper')} size={112} />
        </Animated.View>
        <AppText role="heading" variant="result" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
        {children}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md },
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
