import { SPOKEN_LANGUAGES } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { VoiceList } from '@/components/options/VoiceList';
import { Screen } from '@/components/Screen';
import { BackHeader } from '@/components/ScreenHeader';
import { useI18n } from '@/i18n/useI18n';

export function VoicesScreen(): ReactNode {
  const { t } = useI18n();
  return (
    <Screen header={<BackHeader title={t('settings.voices')} />}>
      <AppText color="textSecondary">{t('settings.voicesHint')}</AppText>
      {SPOKEN_LANGUAGES.map((language) => (
        <VoiceList key={language} language={language} />
      ))}
    </Screen>
  );
}
