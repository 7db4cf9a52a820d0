import { getSpokenLanguage, type Language } from '@tildes/domain/languages';
import { useStore } from 'zustand';

import { useServices } from '../ServicesProvider';
import type { AudioState } from './audioSession';

export type VoiceStatus = 'unknown' | 'installed' | 'missing';

export function useAudioState<Selection>(select: (state: AudioState) => Selection): Selection {
  return useStore(useServices().audio.store, select);
}

export function getVoiceStatus({ voices }: AudioState, language: Language): VoiceStatus {
  if (voices === null) return 'unknown';
  const spokenLanguage = getSpokenLanguage(language);
  return voices.some((voice) => voice.language === spokenLanguage) ? 'installed' : 'missing';
}

export function useVoiceStatus(language: Language): VoiceStatus {
  return useAudioState((state) => getVoiceStatus(state, language));
}
