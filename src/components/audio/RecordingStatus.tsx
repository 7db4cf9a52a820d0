import { MAX_RECORDING_SECONDS } from '@tildes/domain/limits';
import type { ReactNode } from 'react';

import { formatDuration } from '@/i18n/formatDate';
import { useI18n } from '@/i18n/useI18n';
import { useAudioState } from '@/services/audio/useAudioState';
import { layoutStyles } from '@/theme/layoutStyles';
import type { ColorName } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { KeepAwake } from '../KeepAwake';
import { Row } from '../Row';

const WARNING_SECONDS = 10;

interface RecordingStatusProps {
  color?: ColorName;
  timerColor?: ColorName;
}

/** "Listening…" with the elapsed time, which becomes a countdown near the limit. */
export function RecordingStatus({
  color = 'accent',
  timerColor = 'textHint',
}: RecordingStatusProps): ReactNode {
  const { t } = useI18n();
  const elapsedSeconds = useAudioState(({ activity }) =>
    activity.status === 'recording' ? Math.floor(activity.elapsedMs / 1000) : null,
  );
  const remainingSeconds = MAX_RECORDING_SECONDS - (elapsedSeconds ?? 0);

  return (
    <Row>
      {/* A screen can lock after 30 s without a touch, which would discard the recording. */}
      <KeepAwake />
      <AppText variant="button" color={color} style={layoutStyles.fill}>
        {t(elapsedSeconds === null ? 'speech.preparing' : 'speech.listening')}
      </AppText>
      {remainingSeconds <= WARNING_SECONDS ? (
        <Badge
          color="warning"
          icon="timer-outline"
          label={t('speech.secondsLeft', { seconds: remainingSeconds })}
        />
      ) : (
        <AppText variant="caption" language="en" color={timerColor}>
          {`${formatDuration(elapsedSeconds ?? 0)} / ${formatDuration(MAX_RECORDING_SECONDS)}`}
        </AppText>
      )}
    </Row>
  );
}
