import type { Language } from '@tildes/domain/languages';
import type { ReactNode } from 'react';

import { useSettings } from '@/storage/settings';
import type { TextVariant } from '@/theme/typography';

import { AppText } from '../AppText';
import { PinyinText } from '../PinyinText';

/** Pinyin under each character takes four views a character, which is too slow for longer text. */
const MAX_ALIGNED_PINYIN_LENGTH = 200;

interface ResultTextProps {
  text: string;
  language: Language;
  pinyin: string | null;
  variant: TextVariant;
}

export function ResultText({ text, language, pinyin, variant }: ResultTextProps): ReactNode {
  const visiblePinyin = useSettings((settings) => (settings.showPinyin ? pinyin : null));

  if (visiblePinyin && text.length <= MAX_ALIGNED_PINYIN_LENGTH) {
    return <PinyinText text={text} pinyin={visiblePinyin} variant={variant} />;
  }
  return (
    <>
      <AppText selectable language={language} variant={variant} align="natural">
        {text}
      </AppText>
      {Boolean(visiblePinyin) && (
        <AppText language="en" color="textSecondary" align="natural">
          {visiblePinyin}
        </AppText>
      )}
    </>
  );
}
