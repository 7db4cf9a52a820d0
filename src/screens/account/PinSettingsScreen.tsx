import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { BackHeader, goBack } from '@/components/ScreenHeader';
import { StatusView } from '@/components/StatusView';
import { showToast } from '@/components/Toast';
import { useI18n } from '@/i18n/useI18n';
import { useSettings } from '@/storage/settings';

import { NewPinEntry } from './NewPinEntry';
import { savePin } from './pinLock';
import { PinVerification } from './PinVerification';

type Step = 'overview' | 'verifyForChange' | 'verifyForRemoval' | 'enterNewPin';

export function PinSettingsScreen(): ReactNode {
  const { t } = useI18n();
  const hasPin = useSettings((settings) => settings.pinHash !== null);
  const [step, setStep] = useState<Step>('overview');

  async function applyPin(pin: string | null): Promise<void> {
    if (await savePin(pin)) showToast(t(pin === null ? 'account.pinRemoved' : 'account.pinSaved'));
    goBack();
  }

  return (
    <Screen header={<BackHeader title={t('account.pinTitle')} />}>
      {step === 'overview' && (
        <>
          <StatusView
            icon={hasPin ? 'lock-closed' : 'lock-open'}
            color={hasPin ? 'success' : 'accent'}
            title={t(hasPin ? 'account.pinIsOn' : 'account.pinIsOff')}
            hint={t('account.pinHint')}
          />
          <Button
            label={t(hasPin ? 'account.changePin' : 'account.setPin')}
            onPress={() => setStep(hasPin ? 'verifyForChange' : 'enterNewPin')}
          />
          {hasPin && (
            <Button
              variant="secondary"
              label={t('account.removePin')}
              onPress={() => setStep('verifyForRemoval')}
            />
          )}
        </>
      )}
      {step === 'verifyForChange' && (
        <PinVerification
          prompt={t('account.enterCurrentPin')}
          onVerified={() => setStep('enterNewPin')}
        />
      )}
      {step === 'verifyForRemoval' && (
        <PinVerification prompt={t('account.enterCurrentPin')} onVerified={() => applyPin(null)} />
      )}
      {step === 'enterNewPin' && <NewPinEntry onConfirmed={applyPin} />}
    </Screen>
  );
}
