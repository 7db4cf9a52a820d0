import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import type { ControlVariant } from './controlColors';
import { IconButton } from './IconButton';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps {
  text: string;
  variant?: ControlVariant;
}

/** Confirms on the button itself, because a sheet would cover a toast. */
export function CopyButton({ text, variant = 'plain' }: CopyButtonProps): ReactNode {
  const { t } = useI18n();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  }

  return (
    <IconButton
      variant={variant}
      icon={isCopied ? 'checkmark-circle' : 'copy-outline'}
      iconColor={isCopied ? 'success' : undefined}
      label={t('common.copy')}
      onPress={copyText}
    />
  );
}
