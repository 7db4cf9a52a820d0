import type { SpokenLanguage } from '@tildes/domain/languages';

import { searchTokens } from './beamSearch';
import { computeFeatures } from './features';
import { WINDOW_LENGTH } from './networks/voiceActivity';
import { appendPadding } from './padding';
import { findSegments } from './segmentation';
import { loadSpeechModels } from './speechModel';
import type { SpeechEngineOptions, SpeechModel } from './speechModel';
import type { SpeechRecognizer } from './speechRecognizer';
import { decodeTokens, joinSegmentTexts } from './textAssembly';
import { createTransducer } from './transducer';
import type { RecognitionContext } from './transducer';
import { loadVoiceActivityDetector } from './voiceActivityDetector';

async function recognizeSegment(
  context: RecognitionContext,
  samples: Float32Array,
): Promise<string> {
  const transducer = await createTransducer(context, computeFeatures(appendPadding(samples)));
  return decodeTokens(await searchTokens(transducer), context.model.pieces);
}

/** Loads all speech models. Recognition blocks the event loop, so call this in a worker process. */
export async function loadSpeechEngine(options: SpeechEngineOptions): Promise<SpeechRecognizer> {
  const detectVoiceActivity = await loadVoiceActivityDetector(options);
  const [kk] = await loadSpeechModels('kk-ky', 1, options);
  const [zh] = await loadSpeechModels('zh', 1, options);
  const [en, ru] = await loadSpeechModels('en-ru-uk', 2, options);
  const models: Record<SpokenLanguage, SpeechModel> = { kk, zh, en, ru };

  return {
    async recognizeSpeech({ samples, language, deadline }): Promise<string> {
      const context = { model: models[language], deadline };
      const segmentTexts: string[] = [];
      for (const { start, end } of findSegments(await detectVoiceActivity(samples))) {
        const segment = samples.subarray(start * WINDOW_LENGTH, end * WINDOW_LENGTH);
        segmentTexts.push(await recognizeSegment(context, segment));
      }
      return joinSegmentTexts(segmentTexts, language === 'zh' ? '' : ' ');
    },
  };
}
