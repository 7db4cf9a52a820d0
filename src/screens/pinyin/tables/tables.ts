import type { PinyinItem, PinyinItemKind } from '@tildes/domain/pinyin/lessons';

import { loadPinyinItems } from '@/content/pinyinLessons';
import type { ColorName } from '@/theme/tokens';

interface PinyinTable {
  id: 'initials' | 'finals' | 'whole' | 'tones';
  kinds: PinyinItemKind[];
  symbol: string;
  tint: ColorName;
}

export const PINYIN_TABLES: PinyinTable[] = [
  { id: 'initials', kinds: ['initial'], symbol: 'b', tint: 'lowTint' },
  {
    id: 'finals',
    kinds: ['simpleFinal', 'compoundFinal', 'nasalFinal'],
    symbol: 'ao',
    tint: 'successTint',
  },
  { id: 'whole', kinds: ['whole'], symbol: 'zhi', tint: 'warningTint' },
  { id: 'tones', kinds: ['tone'], symbol: 'ǎ', tint: 'plumTint' },
];

export function listTableItems({ kinds }: PinyinTable): PinyinItem[] {
  return loadPinyinItems().filter(({ kind }) => kinds.includes(kind));
}
