import type { Sound } from '@/services/audio/sounds';
import type { AudioClip } from '@/services/fileStore';
import { getSettings, type Settings } from '@/storage/settings';

import { findAudioClip, type AudioIndex } from './audioIndex';

type PinyinVoice = Settings['pinyinVoice'];

function loadVoice(voice: PinyinVoice): [index: AudioIndex, packs: number[]] {
  return voice === 'A'
    ? [require('./generated/audio/pinyinA.json'), [require('./generated/audio/pinyinA-0.mp3')]]
    : [require('./generated/audio/pinyinB.json'), [require('./generated/audio/pinyinB-0.mp3')]];
}

/** Voice A has every syllable, so it is the fallback for the few that voice B lacks. */
function findSyllableClip(syllable: string, voice: PinyinVoice): AudioClip | null {
  return findAudioClip(...loadVoice(voice), syllable) ?? findAudioClip(...loadVoice('A'), syllable);
}

/** Returns a clip for each recorded syllable of the space-separated `pinyin`. */
export function getPinyinSounds(
  pinyin: string,
  voice: PinyinVoice = getSettings().pinyinVoice,
): Sound[] {
  return pinyin.split(' ').flatMap((syllable): Sound[] => {
    const clip = findSyllableClip(syllable, voice);
    return clip ? [{ kind: 'clip', clip }] : [];
  });
}
