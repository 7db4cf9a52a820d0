import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from '@/components/Touchable';
import { createStyleHook } from '@/theme/createStyleHook';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/tokens';

import type { SyllablePlayback, SyllableStep } from '../useSyllablePlayback';

interface SyllableButtonProps extends TouchableProps {
  step: SyllableStep;
  playback: SyllablePlayback;
}

/** Text that plays its syllable when tapped and is highlighted meanwhile. */
export function SyllableButton({
  step,
  playback,
  style,
  ...props
}: SyllableButtonProps): ReactNode {
  const styles = useStyles();
  const isActive = playback.activeStep?.id === step.id;
  return (
    <Touchable
      {...props}
      aria-selected={isActive}
      onPress={() => playback.playSteps([step])}
      style={[styles.button, style, isActive && styles.active]}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconWell,
  },
  active: { backgroundColor: colors.warningTint, boxShadow: `0px 0px 0px 2px ${colors.favourite}` },
}));
