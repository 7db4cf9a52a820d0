import { useState, type ReactNode } from 'react';

import { AppMark } from '@/components/AppMark';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EraseDataSheet } from '@/components/EraseDataSheet';
import { Screen } from '@/components/Screen';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { useI18n } from '@/i18n/useI18n';

import { PinVerification } from './PinVerification';

export function LockScreen(): ReactNode {
  const { t } = useI18n();
  const isShortWindow = useIsShortWindow();
  const [isErasing, setIsErasing] = useState(false);
  return (
    <Screen>
      <PinVerification prompt={t('account.enterPin')}>
        <AppMark size={isShortWindow ? 48 : 72} />
        <AppText role="heading" variant="pageTitle" fixedSize={28}>
          {t('shell.appName')}
        </AppText>
      </PinVerification>
      <Button
        isCompact
        variant="plain"
        label={t('account.forgotPin')}
        onPress={() => setIsErasing(true)}
      />
      {isErasing && (
        <EraseDataSheet
          title={t('account.forgotPin')}
          message={t('account.forgotPinWarning')}
          onClose={() => setIsErasing(false)}
        />
      )}
    </Screen>
  );
}
