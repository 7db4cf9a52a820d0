import { useState } from 'react';

import type { Sound } from '@/services/audio/sounds';

import { usePlayback } from '../audio/usePlayback';

export interface StepPlayback<Step> {
  /** Null while nothing plays. */
  activeStep: Step | null;
  /** True while more than one step plays in turn. */
  isPlayingSequence: boolean;
  playSteps: (steps: Step[]) => void;
  stopSteps: () => void;
}

/** Plays steps, such as lines or syllables, in turn and tells which of them is playing. */
export function useStepPlayback<Step>(getSounds: (step: Step) => Sound[]): StepPlayback<Step> {
  const { soundIndex, playSounds, stopSounds } = usePlayback();
  const [stepsBySoundIndex, setStepsBySoundIndex] = useState<Step[]>([]);

  function playSteps(steps: Step[]): void {
    const entries = steps.flatMap((step) => getSounds(step).map((sound) => ({ step, sound })));
    setStepsBySoundIndex(entries.map(({ step }) => step));
    void playSounds(entries.map(({ sound }) => sound));
  }

  return {
    activeStep: soundIndex === null ? null : stepsBySoundIndex[soundIndex],
    isPlayingSequence: soundIndex !== null && new Set(stepsBySoundIndex).size > 1,
    playSteps,
    stopSteps: stopSounds,
  };
}
