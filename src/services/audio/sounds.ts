import {
  getSpokenLanguage,
  isKazakh,
  type Language,
  type SpokenLanguage,
} from '@tildes/domain/languages';
import { convertScript } from '@tildes/domain/script/convertScript';

import { getSettings, type Settings } from '@/storage/settings';

import type { AudioClip, FileStore } from '../fileStore';
import type { Player } from './player';
import type { SpeechSynthesizer, Voice } from './speechSynthesizer';

export type Sound =
  | { kind: 'speech'; text: string; language: Language }
  | { kind: 'clip'; clip: AudioClip }
  | { kind: 'recording'; uri: string }
  | { kind: 'pause'; durationMs: number };

export interface SoundOutputs {
  player: Player;
  synthesizer: SpeechSynthesizer;
  files: FileStore;
}

/** The user's voice for `language` if it is still installed, otherwise the most suitable one. */
export function findVoice(
  voices: Voice[],
  language: SpokenLanguage,
  preferredIds: Settings['voiceId'],
): Voice | undefined {
  const candidates = voices.filter((voice) => voice.language === language);
  return candidates.find((voice) => voice.id === preferredIds[language]) ?? candidates[0];
}

/** Resolves when `sound` has ended or `signal` has stopped it. */
export async function playSound(
  sound: Sound,
  { player, synthesizer, files }: SoundOutputs,
  voices: Voice[],
  signal: AbortSignal,
): Promise<void> {
  const { speechRate, voiceId } = getSettings();
  switch (sound.kind) {
    case 'speech': {
      const voice = findVoice(voices, getSpokenLanguage(sound.language), voiceId);
      // Android would speak the text in the device's language instead of failing.
      if (!voice) throw new Error(`No voice is installed for ${sound.language}.`);
      // No voice reads the Arabic script.
      const text = isKazakh(sound.language) ? convertScript(sound.text, 'kk-Cyrl') : sound.text;
      return synthesizer.speakText({ text, voice, rate: speechRate }, signal);
    }
    case 'clip': {
      const uri = await files.extractClip(sound.clip);
      try {
        if (!signal.aborted) await player.playFile(uri, speechRate, signal);
      } finally {
        files.deleteFile(uri);
      }
      return;
    }
    case 'recording':
      return player.playFile(sound.uri, 1, signal);
    case 'pause':
      return new Promise((resolve) => setTimeout(resolve, sound.durationMs));
  }
}
