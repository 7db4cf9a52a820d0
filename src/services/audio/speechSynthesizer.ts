import { SPOKEN_LANGUAGES, type SpokenLanguage } from '@tildes/domain/languages';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { setAudioMode } from './audioMode';

export interface Voice {
  id: string;
  name: string;
  language: SpokenLanguage;
  /** The device's BCP 47 tag. */
  locale: string;
}

export interface Utterance {
  text: string;
  voice: Voice;
  /** A multiple of the normal speed. */
  rate: number;
}

export interface SpeechSynthesizer {
  /** Lists the device's voices for the app's languages, the most suitable first. */
  listVoices: () => Promise<Voice[]>;
  /** Resolves when the text has been spoken or `signal` aborts. */
  speakText: (utterance: Utterance, signal: AbortSignal) => Promise<void>;
}

const VOICE_LIST_TIMEOUT_MS = 5000;
const START_TIMEOUT_MS = 5000;

// Some Android engines report three-letter codes. zh-HK and zh-MO are Cantonese.
const LOCALE_PATTERNS: Record<SpokenLanguage, RegExp> = {
  kk: /^(kk|kaz)([-_]|$)/i,
  zh: /^(zh|zho|cmn)(?!.*[-_](HK|MO))([-_]|$)/i,
  en: /^(en|eng)([-_]|$)/i,
  ru: /^(ru|rus)([-_]|$)/i,
};

/** iOS novelty voices, and Android voices that send the text to their vendor's server. */
const UNSUITABLE_VOICE_ID = /speech\.synthesis\.voice|eloquence|-network$/;
const MAIN_REGION = /[-_](KZ|CN|US|RU)/i;

function scoreVoice(voice: Speech.Voice): number {
  const isEnhanced = voice.quality === Speech.VoiceQuality.Enhanced;
  return (MAIN_REGION.test(voice.language) ? 2 : 0) + (isEnhanced ? 1 : 0);
}

let engineStart: Promise<void> | undefined;

/**
 * Starts Android's speech engine with a silent utterance. If a voice query starts it instead, a
 * voice with a non-standard locale throws outside any promise and ends the app.
 */
function startAndroidEngine(): Promise<void> {
  engineStart ??= new Promise((resolve) => {
    const timer = setTimeout(resolve, START_TIMEOUT_MS);
    const handleEvent = (): void => {
      clearTimeout(timer);
      resolve();
    };
    Speech.speak(' ', {
      volume: 0,
      onStart: handleEvent,
      onDone: handleEvent,
      onStopped: handleEvent,
      onError: handleEvent,
    });
  });
  return engineStart;
}

// Android never answers when no speech engine is installed.
function queryDeviceVoices(): Promise<Speech.Voice[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function listVoices(): Promise<Voice[]> {
  if (Platform.OS === 'android') await startAndroidEngine();
  return (await queryDeviceVoices())
    .filter((voice) => !UNSUITABLE_VOICE_ID.test(voice.identifier))
    .sort((first, second) => scoreVoice(second) - scoreVoice(first))
    .flatMap(({ identifier, name, language: locale }) => {
      const language = SPOKEN_LANGUAGES.find((code) => LOCALE_PATTERNS[code].test(locale));
      return language ? [{ id: identifier, name, language, locale }] : [];
    });
}

/** iOS's scale is not linear: its rate 2 is about four times the normal speed. */
function convertToDeviceRate(rate: number): number {
  return Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) / 3 : rate;
}

function speakSentence({ text, voice, rate }: Utterance, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    // iOS never calls onError, so an utterance that does not start in time counts as failed.
    const startTimer = setTimeout(() => {
      void Speech.stop();
      settleUtterance(new Error(`Voice ${voice.id} did not start in ${START_TIMEOUT_MS} ms.`));
    }, START_TIMEOUT_MS);

    function stopUtterance(): void {
      void Speech.stop();
      settleUtterance();
    }

    function settleUtterance(error?: Error): void {
      clearTimeout(startTimer);
      signal.removeEventListener('abort', stopUtterance);
      if (error) reject(error);
      else resolve();
    }

    signal.addEventListener('abort', stopUtterance);
    Speech.speak(text, {
      voice: voice.id,
      language: voice.locale,
      rate: convertToDeviceRate(rate),
      onStart: () => clearTimeout(startTimer),
      onDone: () => settleUtterance(),
      onStopped: () => settleUtterance(),
      onError: () => settleUtterance(new Error(`Voice ${voice.id} reported an error.`)),
    });
  });
}

const SENTENCE = /[^]+?(?:[.!?](?=\s)|[。！？\n]|$)/g;

// Android refuses an utterance over 4,000 characters, so the text is spoken by sentence.
async function speakText(utterance: Utterance, signal: AbortSignal): Promise<void> {
  await setAudioMode('playback');
  for (const sentence of utterance.text.match(SENTENCE) ?? []) {
    if (signal.aborted) return;
    if (sentence.trim()) await speakSentence({ ...utterance, text: sentence.trim() }, signal);
  }
}

export const expoSpeechSynthesizer: SpeechSynthesizer = { listVoices, speakText };
