import type { Language } from '@tildes/domain/languages';

import type { Sound } from './sounds';
import type { VoiceStatus } from './useAudioState';

/** The sound that reads a translation aloud, or null if there is none. */
export function findReadingSound(
  text: string,
  language: Language,
  voiceStatus: VoiceStatus,
): Sound | null {
  return voiceStatus === 'installed' ? { kind: 'speech', text, language } : null;
}
