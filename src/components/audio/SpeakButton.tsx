import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { findReadingSound } from '@/services/audio/findReadingSound';
import { useVoiceStatus } from '@/services/audio/useAudioState';

import { PlayButton, type PlayButtonProps } from './PlayButton';

interface SpeakButtonProps extends Omit<PlayButtonProps, 'getSounds'> {
  text: string;
  language: Language;
}

/** Reads a translation aloud. It is disabled when nothing on the device can read it. */
export function SpeakButton({ text, language, disabled, ...props }: SpeakButtonProps): ReactNode {
  const { t } = useI18n();
  const sound = findReadingSound(text, language, useVoiceStatus(language));
  return (
    <PlayButton
      {...props}
      disabled={disabled || sound === null}
      accessibilityHint={sound === null ? t('speech.voiceMissing') : undefined}
      getSounds={() => (sound ? [sound] : [])}
    />
  );
}
