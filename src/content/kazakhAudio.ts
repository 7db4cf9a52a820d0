import type { KazakhLanguage } from '@tildes/domain/languages';
import { applyRegionalTerms } from '@tildes/domain/script/regionalTerms';

import type { AudioClip } from '@/services/fileStore';

import { findAudioClip } from './audioIndex';

function findWordClip(text: string): AudioClip | null {
  const packs = [
    require('./generated/audio/kazakhWords-0.mp3'),
    require('./generated/audio/kazakhWords-1.mp3'),
    require('./generated/audio/kazakhWords-2.mp3'),
  ];
  return findAudioClip(require('./generated/audio/kazakhWords.json'), packs, text);
}

function findSentenceClip(text: string): AudioClip | null {
  const packs = [require('./generated/audio/kazakhSentences-0.mp3')];
  return findAudioClip(require('./generated/audio/kazakhSentences.json'), packs, text);
}

/** `text` is the Cyrillic of a letter's sound, a word, a dialogue line or a phrasebook sentence. */
export function findKazakhClip(text: string): AudioClip | null {
  return findSentenceClip(text) ?? findWordClip(text);
}

/** The Cyrillic of a bundled sentence, with the regional terms that it has in `script`. */
export function getSpokenSentence(kkCyrl: string, script: KazakhLanguage): string {
  return script === 'kk-Arab' ? applyRegionalTerms(kkCyrl) : kkCyrl;
}
