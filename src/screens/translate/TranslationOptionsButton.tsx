import { getSpokenLanguage, type Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import {
  BubbleColorOption,
  FontSizeOption,
  LayoutOption,
  PinyinOption,
} from '@/components/options/appearanceOptions';
import { BubblePreview } from '@/components/options/BubblePreview';
import { OptionsButton } from '@/components/options/OptionsButton';
import { SpeechRateOption, StopAfterPauseOption } from '@/components/options/speechOptions';
import { VoiceList } from '@/components/options/VoiceList';
import { useI18n } from '@/i18n/useI18n';

export function TranslationOptionsButton({ target }: { target: Language }): ReactNode {
  const { t } = useI18n();
  return (
    <OptionsButton title={t('options.translationOptions')} preview={<BubblePreview />}>
      <ListGroup>
        <BubbleColorOption />
        <FontSizeOption />
        <LayoutOption />
        <PinyinOption />
      </ListGroup>
      <ListGroup>
        <SpeechRateOption />
        <StopAfterPauseOption />
      </ListGroup>
      <VoiceList language={getSpokenLanguage(target)} />
    </OptionsButton>
  );
}
