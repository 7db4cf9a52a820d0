import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import type { Sound } from '@/services/audio/sounds';
import { useSettings } from '@/storage/settings';
import { layoutStyles } from '@/theme/layoutStyles';

import { usePlayback } from '../audio/usePlayback';
import { Button } from '../Button';
import { repeatSounds } from './useLessonSounds';

/** Plays sounds as many times as the repeat count says. It fills the row that it is in. */
export function RepeatButton({ getSounds }: { getSounds: () => Sound[] }): ReactNode {
  const { t } = useI18n();
  const count = useSettings((settings) => settings.repeatCount);
  const { soundIndex, playSounds, stopSounds } = usePlayback();
  const isPlaying = soundIndex !== null;
  return (
    <Button
      icon={isPlaying ? 'stop' : 'repeat'}
      label={isPlaying ? t('speech.stopPlayback') : t('learn.repeat', { count })}
      onPress={() => (isPlaying ? stopSounds() : playSounds(repeatSounds(getSounds())))}
      style={layoutStyles.fill}
    />
  );
}
