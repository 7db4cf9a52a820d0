import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { usePlayback } from '@/components/audio/usePlayback';
import type { PlaybackOutcome } from '@/services/audio/audioSession';
import type { Sound } from '@/services/audio/sounds';

interface AutoPlayerProps {
  getSounds: () => Sound[];
  onFinish: () => void;
  /** Called when playback fails, or is stopped by another sound or by leaving the screen. */
  onInterrupt: () => void;
}

/** Plays sounds once on mounting, and keeps the screen awake. */
export function AutoPlayer({ getSounds, onFinish, onInterrupt }: AutoPlayerProps): ReactNode {
  useKeepAwake();
  const { playSounds } = usePlayback();
  const startPlayback = useEffectEvent(() => playSounds(getSounds()));
  const reportOutcome = useEffectEvent((outcome: PlaybackOutcome) =>
    outcome === 'finished' ? onFinish() : onInterrupt(),
  );

  useEffect(() => {
    let isMounted = true;
    void startPlayback().then((outcome) => isMounted && reportOutcome(outcome));
    return () => {
      isMounted = false;
    };
  }, []);
  return null;
}
