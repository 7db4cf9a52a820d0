import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { canRetry, type FailedTurn, type TurnFailure } from '@/services/turns/turn';
import type { StatusColor } from '@/theme/tokens';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { PermissionNotice } from './PermissionNotice';

const APPEARANCES: Record<TurnFailure, { icon: IconName; color: StatusColor }> = {
  permissionDenied: { icon: 'mic-off', color: 'warning' },
  recordingFailed: { icon: 'mic-off', color: 'error' },
  interrupted: { icon: 'pause-circle', color: 'warning' },
  nothingHeard: { icon: 'ear', color: 'warning' },
  offline: { icon: 'cloud-offline', color: 'warning' },
  busy: { icon: 'hourglass', color: 'warning' },
  transcriptionTimeout: { icon: 'hourglass', color: 'error' },
  transcriptionFailed: { icon: 'alert-circle', color: 'error' },
  translationFailed: { icon: 'alert-circle', color: 'error' },
};

interface TurnFailureNoticeProps {
  turn: FailedTurn;
  onRetry: () => void;
}

export function TurnFailureNotice({ turn, onRetry }: TurnFailureNoticeProps): ReactNode {
  const { t } = useI18n();
  const { icon, color } = APPEARANCES[turn.failure];
  const message = t(`speech.${turn.failure}`);

  if (turn.failure === 'permissionDenied')
    return <PermissionNotice icon={icon} message={message} />;
  return (
    <Notice isAnnounced icon={icon} color={color} message={message}>
      {canRetry(turn) && <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </Notice>
  );
}
