import { useEffect, useState, type ReactNode } from 'react';

import { usePlayback } from '@/components/audio/usePlayback';
import { KeepAwake } from '@/components/KeepAwake';
import type { Sound } from '@/services/audio/sounds';

interface AutoPlayerProps {
  getSounds: () => Sound[];
  onFinish: () => void;
  /** Called when playback fails, or is stopped by another sound or by leaving the screen. */
  onInterrupt: () => void;
}

/** Plays sounds once and keeps the screen awake. It reads its props on mounting, so give it a key. */
export function AutoPlayer(props: AutoPlayerProps): ReactNode {
  const { playSounds } = usePlayback();
  const [{ getSounds, onFinish, onInterrupt }] = useState(props);

  useEffect(() => {
    let isMounted = true;
    void playSounds(getSounds()).then((outcome) => {
      if (!isMounted) return;
      if (outcome === 'finished') onFinish();
      else onInterrupt();
    });
    return () => {
      isMounted = false;
    };
  }, [playSounds, getSounds, onFinish, onInterrupt]);
  return <KeepAwake />;
}
