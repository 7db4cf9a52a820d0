import { join } from 'node:path';

import { createSession, createTensor } from '../onnx/session';
import { buildVoiceActivityNetwork, WINDOW_LENGTH, WINDOW_OVERLAP } from './networks/voiceActivity';
import { openSpeechGraphCache } from './speechModel';
import type { SpeechEngineOptions } from './speechModel';

const ROW_LENGTH = WINDOW_OVERLAP + WINDOW_LENGTH;

/** Resolves to the speech probability of each window of `samples`. */
type VoiceActivityDetector = (samples: Float32Array) => Promise<Float32Array>;

/** Returns one row for each window, with zeros outside the recording. */
function extractWindows(samples: Float32Array, windowCount: number): Float32Array {
  const rows = new Float32Array(windowCount * ROW_LENGTH);
  rows.set(samples.subarray(0, WINDOW_LENGTH), WINDOW_OVERLAP);
  for (let index = 1; index < windowCount; index++) {
    const start = index * WINDOW_LENGTH - WINDOW_OVERLAP;
    rows.set(samples.subarray(start, start + ROW_LENGTH), index * ROW_LENGTH);
  }
  return rows;
}

export async function loadVoiceActivityDetector(
  options: SpeechEngineOptions,
): Promise<VoiceActivityDetector> {
  const modelPath = join(options.modelDirectory, 'silero_vad.onnx.gz');
  const cache = await openSpeechGraphCache(options.cacheDirectory, modelPath);
  const graphPath = await cache.getGraphPath('speech-voice-activity', () =>
    buildVoiceActivityNetwork(modelPath),
  );
  const session = await createSession(graphPath, 1);

  return async (samples) => {
    const windowCount = Math.ceil(samples.length / WINDOW_LENGTH);
    if (windowCount === 0) return new Float32Array();
    const windows = createTensor(extractWindows(samples, windowCount), [windowCount, ROW_LENGTH]);
    const { probabilities } = await session.run({ windows });
    return probabilities.data as Float32Array;
  };
}
