import { convertScript } from '@tildes/domain/script/convertScript';
import type { ReactNode } from 'react';

import { selectKazakhScript, useSettings } from '@/storage/settings';

import { TranslationBubbles } from '../translation/TranslationBubbles';

/** Shows the bubble colour, font size, layout and pinyin settings on a sample. */
export function BubblePreview(): ReactNode {
  const script = useSettings(selectKazakhScript);
  return (
    <TranslationBubbles
      entry={{
        sourceLang: script,
        sourceText: convertScript('Сәлем', script),
        targetLang: 'zh',
        resultText: '你好',
        pinyin: 'nǐ hǎo',
        mode: 'text',
        isUnverified: false,
      }}
    />
  );
}
