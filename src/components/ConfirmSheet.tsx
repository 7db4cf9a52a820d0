import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  canConfirm?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  canConfirm = true,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useI18n();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  const buttons = (
    <>
      <Button
        variant="danger"
        label={confirmLabel}
        disabled={!canConfirm}
        onPress={confirmAction}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
