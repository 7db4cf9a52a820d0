import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import type { ControlVariant } from './controlColors';
import { IconButton } from './IconButton';
import { showToast } from './Toast';

interface CopyButtonProps {
  text: string;
  variant?: ControlVariant;
}

export function CopyButton({ text, variant = 'plain' }: CopyButtonProps): ReactNode {
  const { t } = useI18n();

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast(t('common.copied'));
  }

  return (
    <IconButton variant={variant} icon="copy-outline" label={t('common.copy')} onPress={copyText} />
  );
}
