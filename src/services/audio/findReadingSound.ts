import { isKazakh, type Language } from '@tildes/domain/languages';

import { findKazakhClip, getSpokenSentence } from '@/content/kazakhAudio';
import { getPhraseText, loadPhrasebook } from '@/content/phrasebook';

import type { Sound } from './sounds';
import type { VoiceStatus } from './useAudioState';

/**
 * The sound that reads a translation aloud, or null if there is none. Without a device voice, only
 * the Kazakh of a phrasebook sentence has one.
 */
export function findReadingSound(
  text: string,
  language: Language,
  voiceStatus: VoiceStatus,
): Sound | null {
  if (voiceStatus === 'installed') return { kind: 'speech', text, language };
  if (!isKazakh(language)) return null;
  const phrase = loadPhrasebook()
    .flatMap(({ sentences }) => sentences)
    .find((sentence) => getPhraseText(sentence, language) === text);
  const clip = phrase && findKazakhClip(getSpokenSentence(phrase.kkCyrl, language));
  return clip ? { kind: 'clip', clip } : null;
}
