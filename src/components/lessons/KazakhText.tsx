import type { KazakhLanguage } from '@tildes/domain/languages';
import type { KazakhSpellings } from '@tildes/domain/pinyin/character';
import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '../AppText';

interface KazakhTextProps extends AppTextProps {
  text: KazakhSpellings;
  script: KazakhLanguage;
}

export function getOtherScript(script: KazakhLanguage): KazakhLanguage {
  return script === 'kk-Arab' ? 'kk-Cyrl' : 'kk-Arab';
}

export function getSpelling(text: KazakhSpellings, script: KazakhLanguage): string {
  return script === 'kk-Arab' ? text.kkArab : text.kkCyrl;
}

export function KazakhText({ text, script, ...textProps }: KazakhTextProps): ReactNode {
  return (
    <AppText {...textProps} language={script}>
      {getSpelling(text, script)}
    </AppText>
  );
}
