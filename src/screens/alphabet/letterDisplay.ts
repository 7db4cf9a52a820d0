import type { KazakhLanguage } from '@tildes/domain/languages';
import { useLocalSearchParams } from 'expo-router';

import type { Letter } from '@/content/letters';

/** The script named by the route. */
export function useAlphabetScript(): KazakhLanguage {
  return useLocalSearchParams<{ script: string }>().script === 'kk-Arab' ? 'kk-Arab' : 'kk-Cyrl';
}

/** Returns null for a letter that `script` lacks. */
export function getGlyph({ arabic, cyrillic }: Letter, script: KazakhLanguage): string | null {
  return script === 'kk-Arab' ? arabic : cyrillic.toUpperCase() + cyrillic;
}

export function isVowel({ cyrillic }: Letter): boolean {
  return 'аәеёиоөұүыіэюя'.includes(cyrillic);
}
