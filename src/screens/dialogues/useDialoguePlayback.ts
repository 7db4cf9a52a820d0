import { useState } from 'react';

import { usePlayback } from '@/components/audio/usePlayback';
import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import type { DialogueLine } from '@/content/dialogues';
import { getSpokenSentence } from '@/content/kazakhAudio';
import type { Sound } from '@/services/audio/sounds';
import { selectKazakhScript, useSettings } from '@/storage/settings';

export type AudioLanguage = 'kazakh' | 'chinese';

const LINE_PAUSE: Sound = { kind: 'pause', durationMs: 600 };

interface DialoguePlayback {
  playingLine: DialogueLine | null;
  playLines: (lines: DialogueLine[]) => void;
  stopSounds: () => void;
}

export function useDialoguePlayback(audioLanguage: AudioLanguage): DialoguePlayback {
  const script = useSettings(selectKazakhScript);
  const { getKazakhSounds, getChineseSounds } = useLessonSounds();
  const { soundIndex, playSounds, stopSounds } = usePlayback();
  const [linesBySoundIndex, setLinesBySoundIndex] = useState<DialogueLine[]>([]);

  function getLineSounds(line: DialogueLine): Sound[] {
    return audioLanguage === 'chinese'
      ? getChineseSounds(line)
      : getKazakhSounds(getSpokenSentence(line.kkCyrl, script));
  }

  function playLines(lines: DialogueLine[]): void {
    const entries = lines.flatMap((line) =>
      [...getLineSounds(line), LINE_PAUSE].map((sound) => ({ line, sound })),
    );
    setLinesBySoundIndex(entries.map(({ line }) => line));
    void playSounds(entries.map(({ sound }) => sound));
  }

  return {
    playingLine: soundIndex === null ? null : linesBySoundIndex[soundIndex],
    playLines,
    stopSounds,
  };
}
