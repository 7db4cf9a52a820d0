import type { LessonText, Word } from '@tildes/domain/study/word';

import { findKazakhClip } from '@/content/kazakhAudio';
import { getPinyinSounds } from '@/content/syllableAudio';
import type { Sound } from '@/services/audio/sounds';
import { useVoiceStatus } from '@/services/audio/useAudioState';
import { getSettings } from '@/storage/settings';

const REPEAT_PAUSE_MS = 900;
const LANGUAGE_PAUSE: Sound = { kind: 'pause', durationMs: 300 };

type SpokenChinese = Pick<LessonText, 'zh' | 'pinyin'>;

interface LessonSounds {
  getKazakhSounds: (cyrillic: string) => Sound[];
  getChineseSounds: (text: SpokenChinese) => Sound[];
  getBilingualSounds: (word: Word) => Sound[];
}

/** Falls back to bundled audio for a language whose device voice is missing. */
export function useLessonSounds(): LessonSounds {
  const hasKazakhVoice = useVoiceStatus('kk-Cyrl') === 'installed';
  const hasChineseVoice = useVoiceStatus('zh') === 'installed';

  function getKazakhSounds(text: string): Sound[] {
    const clip =
      hasKazakhVoice && getSettings().lessonVoice === 'device' ? null : findKazakhClip(text);
    return [clip ? { kind: 'clip', clip } : { kind: 'speech', text, language: 'kk-Cyrl' }];
  }

  function getChineseSounds({ zh, pinyin }: SpokenChinese): Sound[] {
    return hasChineseVoice
      ? [{ kind: 'speech', text: zh, language: 'zh' }]
      : getPinyinSounds(pinyin);
  }

  function getBilingualSounds(word: Word): Sound[] {
    return [...getKazakhSounds(word.audio), LANGUAGE_PAUSE, ...getChineseSounds(word)];
  }

  return { getKazakhSounds, getChineseSounds, getBilingualSounds };
}

/** Repeats `sounds` by the repeat count, each time with a pause for the learner to speak. */
export function repeatSounds(sounds: Sound[]): Sound[] {
  const pause: Sound = { kind: 'pause', durationMs: REPEAT_PAUSE_MS };
  return Array.from({ length: getSettings().repeatCount }, () => [...sounds, pause]).flat();
}
