import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { useI18n } from '@/i18n/useI18n';
import type { AudioSession, PlaybackOutcome } from '@/services/audio/audioSession';
import type { Sound } from '@/services/audio/sounds';
import { useAudioState } from '@/services/audio/useAudioState';
import { useServices } from '@/services/ServicesProvider';

import { showToast } from '../Toast';

export interface Playback {
  /** The index of the sound that is playing, or null when this playback is not. */
  soundIndex: number | null;
  playSounds: (sounds: Sound[]) => Promise<PlaybackOutcome>;
  stopSounds: () => void;
}

/** Returns `AudioSession.playSounds` with a failure reported to the user. */
export function useSoundStarter(): AudioSession['playSounds'] {
  const { t } = useI18n();
  const { audio } = useServices();
  return useCallback(
    async (playbackId, sounds) => {
      const outcome = await audio.playSounds(playbackId, sounds);
      if (outcome === 'failed') showToast(t('speech.playbackFailed'));
      return outcome;
    },
    [audio, t],
  );
}

/**
 * Plays sounds until the component unmounts or its screen loses focus.
 * Components that pass the same `sharedId` control the same playback.
 */
export function usePlayback(sharedId?: string): Playback {
  const { audio } = useServices();
  const startSounds = useSoundStarter();
  const ownId = useId();
  const playbackId = sharedId ?? ownId;

  const soundIndex = useAudioState(({ activity }) =>
    activity.status === 'playing' && activity.playbackId === playbackId
      ? activity.soundIndex
      : null,
  );

  const playSounds = useCallback(
    (sounds: Sound[]) => startSounds(playbackId, sounds),
    [startSounds, playbackId],
  );
  const stopSounds = useCallback(() => audio.stopPlayback(playbackId), [audio, playbackId]);
  useFocusEffect(useCallback(() => stopSounds, [stopSounds]));

  return { soundIndex, playSounds, stopSounds };
}
