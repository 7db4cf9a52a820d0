import type { SpokenLanguage } from '@tildes/domain/languages';

import { amplifyQuietAudio } from './amplification';
import type { HotwordList } from './hotwords';
import { createLanguageRecognizer } from './languageRecognizer';
import type { LanguageRecognizer } from './languageRecognizer';
import { WINDOW_LENGTH } from './networks/voiceActivity';
import { findSegments } from './segmentation';
import { loadSpeechModels } from './speechModel';
import type { SpeechEngineOptions } from './speechModel';
import type { SpeechRecognizer } from './speechRecognizer';
import { isTone } from './toneDetection';
import { loadVoiceActivityDetector } from './voiceActivityDetector';

function extractSegments(samples: Float32Array, probabilities: Float32Array): Float32Array[] {
  return findSegments(probabilities).flatMap(({ start, end }) => {
    const segment = samples.subarray(start * WINDOW_LENGTH, end * WINDOW_LENGTH);
    return isTone(segment, probabilities.subarray(start, end)) ? [] : [segment];
  });
}

/** Loads all speech models. Recognition blocks the event loop, so call this in a worker process. */
export async function loadSpeechEngine(
  options: SpeechEngineOptions,
  hotwords: Partial<Record<SpokenLanguage, HotwordList>> = {},
): Promise<SpeechRecognizer> {
  const detectVoiceActivity = await loadVoiceActivityDetector(options);
  const [kazakhModel] = await loadSpeechModels('kk-ky', 1, options);
  const [chineseModel] = await loadSpeechModels('zh', 1, options);
  const [englishModel, russianModel] = await loadSpeechModels('en-ru-uk', 2, options);
  const recognizers: Record<SpokenLanguage, LanguageRecognizer> = {
    kk: createLanguageRecognizer(kazakhModel, ' ', hotwords.kk),
    zh: createLanguageRecognizer(chineseModel, '', hotwords.zh),
    en: createLanguageRecognizer(englishModel, ' ', hotwords.en),
    ru: createLanguageRecognizer(russianModel, ' ', hotwords.ru),
  };

  return {
    async recognizeSpeech({ samples, language, deadline }): Promise<string> {
      const probabilities = await detectVoiceActivity(amplifyQuietAudio(samples));
      return recognizers[language](extractSegments(samples, probabilities), deadline);
    },
  };
}
