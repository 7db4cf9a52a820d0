import type { KazakhLanguage } from '@tildes/domain/languages';
import { useLocalSearchParams } from 'expo-router';

/** The script named by the route. */
export function useAlphabetScript(): KazakhLanguage {
  return useLocalSearchParams<{ script: string }>().script === 'kk-Arab' ? 'kk-Arab' : 'kk-Cyrl';
}
