import { isKazakh } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { ListGroup } from '../ListGroup';
import {
  ArabicFontOption,
  EyeCareOption,
  FontSizeOption,
  PageColorOption,
} from './appearanceOptions';
import {
  DailyGoalOption,
  KazakhScriptOption,
  LessonVoiceOption,
  PinyinVoiceOption,
  RepeatCountOption,
} from './learningOptions';
import { OptionsButton } from './OptionsButton';
import { SpeechRateOption } from './speechOptions';

export function LearningOptionsButton(): ReactNode {
  const { t, language } = useI18n();
  return (
    <OptionsButton title={t('options.learningOptions')}>
      <ListGroup>
        <RepeatCountOption />
        <SpeechRateOption />
        <PinyinVoiceOption />
        <LessonVoiceOption />
        <DailyGoalOption />
      </ListGroup>
      <ListGroup>
        {!isKazakh(language) && <KazakhScriptOption />}
        <PageColorOption />
        <EyeCareOption />
        <FontSizeOption />
        <ArabicFontOption />
      </ListGroup>
    </OptionsButton>
  );
}
