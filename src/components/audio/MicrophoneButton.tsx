import { useRef, type ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { useServices } from '@/services/ServicesProvider';
import { createStyleHook } from '@/theme/createStyleHook';

import type { ControlVariant } from '../controlColors';
import { IconButton } from '../IconButton';

const HOLD_DELAY_MS = 200;
/** A hold released sooner than this after it began was a slow tap, and the recording goes on. */
const MIN_HOLD_MS = 500;

interface MicrophoneButtonProps {
  isRecording: boolean;
  onStart: () => void;
  /** The variant while it is not recording. */
  variant?: ControlVariant;
  disabled?: boolean;
}

/** Tap to start and tap to finish, or hold to talk. */
export function MicrophoneButton({
  isRecording,
  onStart,
  variant = 'primary',
  disabled,
}: MicrophoneButtonProps): ReactNode {
  const { t } = useI18n();
  const { audio } = useServices();
  const styles = useStyles();
  const holdStartTime = useRef<number | null>(null);

  function toggleRecording(): void {
    if (isRecording) audio.stopRecording('finished');
    else onStart();
  }

  function beginHold(): void {
    if (!isRecording) holdStartTime.current = Date.now();
    toggleRecording();
  }

  function endHold(): void {
    const holdMs = holdStartTime.current === null ? 0 : Date.now() - holdStartTime.current;
    holdStartTime.current = null;
    if (holdMs >= MIN_HOLD_MS) audio.stopRecording('finished');
  }

  return (
    <IconButton
      isLarge
      icon={isRecording ? 'stop' : 'mic'}
      label={t(isRecording ? 'speech.finishRecording' : 'speech.startRecording')}
      variant={isRecording ? 'accent' : variant}
      disabled={disabled}
      onPress={toggleRecording}
      onLongPress={beginHold}
      onPressOut={endHold}
      delayLongPress={HOLD_DELAY_MS}
      // A thumb drifts while its owner speaks, and the button may move when recording starts.
      pressRetentionOffset={400}
      style={isRecording && styles.halo}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  halo: { boxShadow: `0px 0px 0px 5px ${colors.accent}40, 0px 0px 0px 10px ${colors.accent}1F` },
}));
