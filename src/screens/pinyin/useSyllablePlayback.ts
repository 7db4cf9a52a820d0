import { useStepPlayback, type StepPlayback } from '@/components/lessons/useStepPlayback';
import { getPinyinSounds } from '@/content/syllableAudio';
import type { Sound } from '@/services/audio/sounds';

export interface SyllableStep {
  /** Identifies what is highlighted while the syllable plays. */
  id: string;
  syllable: string;
  /** The silence after the syllable. */
  pauseMs?: number;
}

export type SyllablePlayback = StepPlayback<SyllableStep>;

function getStepSounds({ syllable, pauseMs }: SyllableStep): Sound[] {
  const sounds = getPinyinSounds(syllable);
  return pauseMs ? [...sounds, { kind: 'pause', durationMs: pauseMs }] : sounds;
}

export function useSyllablePlayback(): SyllablePlayback {
  return useStepPlayback(getStepSounds);
}
