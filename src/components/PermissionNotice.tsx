import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { Chip } from './Chip';
import type { IconName } from './Icon';
import { Notice } from './Notice';

/** Explains a denied permission and leads to the device's settings. */
export function PermissionNotice({
  icon,
  message,
}: {
  icon: IconName;
  message: string;
}): ReactNode {
  const { t } = useI18n();
  return (
    <Notice isAnnounced icon={icon} message={message}>
      <Chip
        icon="settings-outline"
        label={t('common.openDeviceSettings')}
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}
