import { useState } from 'react';

import { usePlayback } from '@/components/audio/usePlayback';
import { getPinyinSounds } from '@/content/syllableAudio';
import type { Sound } from '@/services/audio/sounds';

export interface SyllableStep {
  /** Identifies what is highlighted while the syllable plays. */
  id: string;
  syllable: string;
  /** The silence after the syllable. */
  pauseMs?: number;
}

export interface SyllablePlayback {
  /** Null while nothing plays. */
  activeId: string | null;
  /** True while more than one step plays in turn. */
  isPlayingSequence: boolean;
  playSteps: (steps: SyllableStep[]) => void;
  stopSteps: () => void;
}

/** Plays syllables in turn and tells which of them is sounding. */
export function useSyllablePlayback(): SyllablePlayback {
  const { soundIndex, playSounds, stopSounds } = usePlayback();
  const [idsBySoundIndex, setIdsBySoundIndex] = useState<string[]>([]);

  function playSteps(steps: SyllableStep[]): void {
    const entries = steps.flatMap(({ id, syllable, pauseMs }) => {
      const pauses: Sound[] = pauseMs ? [{ kind: 'pause', durationMs: pauseMs }] : [];
      return [...getPinyinSounds(syllable), ...pauses].map((sound) => ({ id, sound }));
    });
    setIdsBySoundIndex(entries.map(({ id }) => id));
    void playSounds(entries.map(({ sound }) => sound));
  }

  return {
    activeId: soundIndex === null ? null : idsBySoundIndex[soundIndex],
    isPlayingSequence: soundIndex !== null && new Set(idsBySoundIndex).size > 1,
    playSteps,
    stopSteps: stopSounds,
  };
}
