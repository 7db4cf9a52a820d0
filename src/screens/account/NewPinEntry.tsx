import { useState, type ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';
import { playHaptic } from '@/services/haptics';

import { PinEntry } from './PinEntry';

/** Asks for a new PIN twice. */
export function NewPinEntry({ onConfirmed }: { onConfirmed: (pin: string) => void }): ReactNode {
  const { t } = useI18n();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function confirmPin(secondPin: string): void {
    if (secondPin === firstPin) return onConfirmed(secondPin);
    playHaptic('error');
    setHasMismatch(true);
    setFirstPin(null);
  }

  if (firstPin !== null)
    return <PinEntry prompt={t('account.repeatNewPin')} onSubmit={confirmPin} />;
  return (
    <PinEntry
      prompt={t('account.enterNewPin')}
      error={hasMismatch ? t('account.pinMismatch') : undefined}
      onSubmit={setFirstPin}
    />
  );
}
