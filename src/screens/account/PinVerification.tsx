import type { ReactNode } from 'react';

import { useAnnouncement } from '@/components/useAnnouncement';
import { useI18n } from '@/i18n/useI18n';
import { playHaptic } from '@/services/haptics';
import { useSettings } from '@/storage/settings';

import { PinEntry, type PinEntryProps } from './PinEntry';
import { LOCKOUT_SECONDS, MAX_FAILED_ATTEMPTS, verifyPin } from './pinLock';
import { useLockoutSeconds } from './useLockoutSeconds';

interface PinVerificationProps extends Pick<PinEntryProps, 'prompt' | 'children'> {
  onVerified?: () => void;
}

/** Asks for the current PIN, with the remaining tries and the lockout's countdown. */
export function PinVerification({ onVerified, ...entryProps }: PinVerificationProps): ReactNode {
  const { t } = useI18n();
  const failedTries = useSettings((settings) => settings.failedTries);
  const lockoutSeconds = useLockoutSeconds();
  const isLockedOut = lockoutSeconds > 0;
  useAnnouncement(isLockedOut ? t('account.lockedOut', { seconds: LOCKOUT_SECONDS }) : undefined);

  function getError(): string | undefined {
    if (isLockedOut) return t('account.lockedOut', { seconds: lockoutSeconds });
    if (failedTries > 0) return t('account.wrongPin', { count: MAX_FAILED_ATTEMPTS - failedTries });
    return undefined;
  }

  async function submitPin(pin: string): Promise<void> {
    if (await verifyPin(pin)) onVerified?.();
    else playHaptic('error');
  }

  return (
    <PinEntry {...entryProps} error={getError()} isDisabled={isLockedOut} onSubmit={submitPin} />
  );
}
