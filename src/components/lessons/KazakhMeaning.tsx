import type { KazakhSpellings } from '@tildes/domain/pinyin/character';
import type { ReactNode } from 'react';

import { selectKazakhScript, useSettings } from '@/storage/settings';

import type { AppTextProps } from '../AppText';
import { KazakhText } from './KazakhText';

/** Kazakh text in the script that the user reads. */
export function KazakhMeaning(props: AppTextProps & { text: KazakhSpellings }): ReactNode {
  return <KazakhText {...props} script={useSettings(selectKazakhScript)} />;
}
