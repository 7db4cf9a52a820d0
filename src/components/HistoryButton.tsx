import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import type { ControlVariant } from './controlColors';
import { IconButton } from './IconButton';

export function HistoryButton({ variant }: { variant?: ControlVariant }): ReactNode {
  const { t } = useI18n();
  return (
    <IconButton
      icon="time-outline"
      label={t('history.title')}
      variant={variant}
      onPress={() => router.navigate('/history')}
    />
  );
}
