import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useI18n } from '@/i18n/useI18n';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { Sheet, type SheetProps } from '../Sheet';

function openAndroidVoiceSettings(): void {
  // Some manufacturers remove the text-to-speech page's intent.
  Linking.sendIntent('com.android.settings.TTS_SETTINGS').catch(() =>
    Linking.sendIntent('android.settings.SETTINGS'),
  );
}

export function VoiceHelpSheet(sheetProps: SheetProps): ReactNode {
  const { t } = useI18n();
  const isAndroid = Platform.OS === 'android';
  return (
    <Sheet title={t('speech.voiceHelpTitle')} {...sheetProps}>
      <Card>
        <AppText>{t(isAndroid ? 'speech.voiceHelpAndroid' : 'speech.voiceHelpIos')}</AppText>
      </Card>
      <Notice color="accent" message={t('speech.voiceHelpFallback')} />
      {isAndroid && (
        <Button label={t('common.openDeviceSettings')} onPress={openAndroidVoiceSettings} />
      )}
    </Sheet>
  );
}
