import { useNavigation } from 'expo-router';
import { AppState } from 'react-native';

import { findReadingSound } from '@/services/audio/findReadingSound';
import { getVoiceStatus } from '@/services/audio/useAudioState';
import { useServices } from '@/services/ServicesProvider';
import type { DoneTurn } from '@/services/turns/turn';

import { useSoundStarter } from './usePlayback';

/**
 * Returns a function that reads a turn's translation aloud. It stays silent once the user has left
 * the screen, and for an unverified result, because a wrong dose must not be spoken as fact.
 * The playback has the turn's id, so the turn's speak button shows it and stops it.
 */
export function useTurnPlayback(): (turn: DoneTurn) => void {
  const { audio } = useServices();
  const navigation = useNavigation();
  const startSounds = useSoundStarter();

  return ({ id, translation, target }) => {
    const hasLeftScreen = !navigation.isFocused() || AppState.currentState === 'background';
    if (translation.isUnverified || hasLeftScreen) return;
    const voiceStatus = getVoiceStatus(audio.store.getState(), target);
    const sound = findReadingSound(translation.text, target, voiceStatus);
    if (sound) void startSounds(id, [sound]);
  };
}
