import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { DirectionView } from '@/components/DirectionView';
import { IconButton } from '@/components/IconButton';
import { Tile } from '@/components/Tile';
import { useI18n } from '@/i18n/useI18n';
import { RADIUS, SPACING } from '@/theme/tokens';

import { PIN_LENGTH } from './pinLock';

const KEY_WIDTH = 92;

interface PinPadProps {
  pin: string;
  isDisabled: boolean;
  onChange: (pin: string) => void;
  onSubmit: () => void;
}

/** A telephone keypad, which reads left to right in every language. */
export function PinPad({ pin, isDisabled, onChange, onSubmit }: PinPadProps): ReactNode {
  const { t } = useI18n();

  function renderDigit(digit: string): ReactNode {
    return (
      <Tile
        key={digit}
        disabled={isDisabled}
        onPress={() => onChange((pin + digit).slice(0, PIN_LENGTH.max))}
        style={styles.key}
      >
        <AppText language="en" variant="result" fixedSize={26}>
          {digit}
        </AppText>
      </Tile>
    );
  }

  return (
    <DirectionView direction="ltr" style={styles.pad}>
      {[...'123456789'].map(renderDigit)}
      <IconButton
        variant="plain"
        icon="backspace-outline"
        label={t('account.deleteDigit')}
        disabled={pin === ''}
        onPress={() => onChange(pin.slice(0, -1))}
        style={styles.key}
      />
      {renderDigit('0')}
      <IconButton
        variant="primary"
        icon="arrow-forward"
        label={t('account.submitPin')}
        disabled={pin.length < PIN_LENGTH.min}
        onPress={onSubmit}
        style={styles.key}
      />
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  pad: {
    // The extra point absorbs rounding to device pixels, which would wrap the third key.
    width: 3 * KEY_WIDTH + 2 * SPACING.md + 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
  },
  key: {
    width: KEY_WIDTH,
    height: 64,
    borderRadius: RADIUS.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
