import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DirectionView } from '@/components/DirectionView';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useI18n } from '@/i18n/useI18n';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { PIN_LENGTH } from './pinLock';
import { PinPad } from './PinPad';

export interface PinEntryProps {
  prompt: string;
  /** Replaces the prompt until the next digit is entered. */
  error?: string;
  isDisabled?: boolean;
  onSubmit: (pin: string) => void;
  /** Drawn above the prompt. */
  children?: ReactNode;
}

export function PinEntry({
  prompt,
  error,
  isDisabled = false,
  onSubmit,
  children,
}: PinEntryProps): ReactNode {
  const { t } = useI18n();
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const visibleError = pin === '' ? error : undefined;
  // While disabled, `error` is a countdown, which must not be announced each second.
  useAnnouncement(isDisabled ? undefined : (error ?? prompt));

  function submitPin(): void {
    setPin('');
    onSubmit(pin);
  }

  return (
    <>
      <View style={styles.prompt}>
        {children}
        <AppText align="center" color={visibleError ? 'error' : 'textSecondary'}>
          {visibleError ?? prompt}
        </AppText>
        <DirectionView
          direction="ltr"
          accessible
          aria-label={t('account.digitsEntered', { count: pin.length })}
          style={styles.dots}
        >
          {Array.from({ length: Math.max(PIN_LENGTH.min, pin.length) }, (_, index) => (
            <View key={index} style={[styles.dot, index < pin.length && styles.filledDot]} />
          ))}
        </DirectionView>
      </View>
      <PinPad pin={pin} isDisabled={isDisabled} onChange={setPin} onSubmit={submitPin} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  dots: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderColor: colors.textHint,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
