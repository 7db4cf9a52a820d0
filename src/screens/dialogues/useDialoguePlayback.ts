import { useLessonSounds } from '@/components/lessons/useLessonSounds';
import { useStepPlayback, type StepPlayback } from '@/components/lessons/useStepPlayback';
import type { DialogueLine } from '@/content/dialogues';
import { getSpokenSentence } from '@/content/kazakhAudio';
import type { Sound } from '@/services/audio/sounds';
import { selectKazakhScript, useSettings } from '@/storage/settings';

export const AUDIO_LANGUAGES = ['kk', 'zh'] as const;
export type AudioLanguage = (typeof AUDIO_LANGUAGES)[number];

const LINE_PAUSE: Sound = { kind: 'pause', durationMs: 600 };

export function useDialoguePlayback(audioLanguage: AudioLanguage): StepPlayback<DialogueLine> {
  const script = useSettings(selectKazakhScript);
  const { getKazakhSounds, getChineseSounds } = useLessonSounds();

  function getLineSounds(line: DialogueLine): Sound[] {
    return audioLanguage === 'zh'
      ? getChineseSounds(line)
      : getKazakhSounds(getSpokenSentence(line.kk.kkCyrl, script));
  }

  return useStepPlayback((line) => [...getLineSounds(line), LINE_PAUSE]);
}
