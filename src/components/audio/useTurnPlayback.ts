import { useNavigation } from 'expo-router';
import { AccessibilityInfo, AppState } from 'react-native';

import { useI18n } from '@/i18n/useI18n';
import { findReadingSound } from '@/services/audio/findReadingSound';
import { getVoiceStatus } from '@/services/audio/useAudioState';
import { useServices } from '@/services/ServicesProvider';
import type { DoneTurn } from '@/services/turns/turn';

import { useSoundStarter } from './usePlayback';

/**
 * Returns a function that reads a turn's translation aloud, unless the user has left the screen.
 * A text-mode result, or one without a voice, goes to the screen reader only. An unverified result
 * goes to neither, because a wrong dose must not be spoken as fact.
 * The playback has the turn's id, so the turn's speak button shows it and stops it.
 */
export function useTurnPlayback(): (turn: DoneTurn) => void {
  const { t } = useI18n();
  const { audio } = useServices();
  const navigation = useNavigation();
  const startSounds = useSoundStarter();

  return ({ id, translation, target, mode }) => {
    const hasLeftScreen = !navigation.isFocused() || AppState.currentState === 'background';
    if (hasLeftScreen) return;
    if (translation.isUnverified) {
      return AccessibilityInfo.announceForAccessibility(t('speech.unverifiedForSpeaker'));
    }
    const voiceStatus = getVoiceStatus(audio.store.getState(), target);
    const sound = mode === 'text' ? null : findReadingSound(translation.text, target, voiceStatus);
    if (sound) void startSounds(id, [sound]);
    else AccessibilityInfo.announceForAccessibility(translation.text);
  };
}
