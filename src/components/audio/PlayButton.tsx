import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import type { Sound } from '@/services/audio/sounds';

import { IconButton, type IconButtonProps } from '../IconButton';
import { usePlayback } from './usePlayback';

export interface PlayButtonProps extends Partial<IconButtonProps> {
  /** Called on each press, so that an audio index is loaded only when it is needed. */
  getSounds: () => Sound[];
  /** See `usePlayback`. */
  sharedId?: string;
}

/** Plays sounds, and stops them when pressed again. */
export function PlayButton({
  getSounds,
  sharedId,
  icon,
  label,
  ...buttonProps
}: PlayButtonProps): ReactNode {
  const { t } = useI18n();
  const { soundIndex, playSounds, stopSounds } = usePlayback(sharedId);

  if (soundIndex !== null) {
    return (
      <IconButton
        {...buttonProps}
        icon="stop"
        label={t('speech.stopPlayback')}
        onPress={stopSounds}
      />
    );
  }
  return (
    <IconButton
      {...buttonProps}
      icon={icon ?? (buttonProps.variant === 'primary' ? 'volume-high' : 'volume-high-outline')}
      label={label ?? t('speech.readAloud')}
      onPress={() => playSounds(getSounds())}
    />
  );
}
