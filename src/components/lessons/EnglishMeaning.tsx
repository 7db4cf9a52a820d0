import type { LessonText } from '@tildes/domain/study/word';
import type { ReactNode } from 'react';

import { useI18n } from '@/i18n/useI18n';

import { AppText, type AppTextProps } from '../AppText';

/** Shown only in the English interface. */
export function EnglishMeaning({
  text,
  ...props
}: AppTextProps & { text: Pick<LessonText, 'en'> }): ReactNode {
  if (useI18n().language !== 'en') return null;
  return (
    <AppText color="textSecondary" {...props}>
      {text.en}
    </AppText>
  );
}
