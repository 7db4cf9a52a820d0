import { getSpokenLanguage } from '@tildes/domain/languages';
import type { Language } from '@tildes/domain/languages';
import { MAX_RECORDING_SECONDS } from '@tildes/domain/limits';
import { beforeAll, describe, expect, it } from 'vitest';

import { loadClips } from '../../../benchmark/inputs';
import type { Clip } from '../../../benchmark/inputs';
import { EVALUATION_DATA_DIRECTORY, REFERENCE_DIRECTORY } from '../../../dev/environment';
import { computeErrorRate, splitUnits } from '../../../evaluation/speech/errorRate';
import { findSegments } from '../../../src/inference/speech/segmentation';
import { loadSpeechEngine } from '../../../src/inference/speech/speechEngine';
import { SAMPLE_RATE } from '../../../src/inference/speech/speechRecognizer';
import type { SpeechRecognizer } from '../../../src/inference/speech/speechRecognizer';
import { loadVoiceActivityDetector } from '../../../src/inference/speech/voiceActivityDetector';
import { CHINESE_HOTWORDS } from '../../../src/transcription/glossaryHotwords';
import { describeWithFiles } from '../../support/describeWithFiles';
import vectors from '../speech-vectors.json';
import { createWhiteNoise, NON_SPEECH_SIGNALS } from './nonSpeechSignals';
import { computeMean, ENGINE_OPTIONS, expectValuesNear, readReferenceClip } from './vectors';

const REQUIRED_PATHS = [
  ENGINE_OPTIONS.modelDirectory,
  EVALUATION_DATA_DIRECTORY,
  REFERENCE_DIRECTORY,
];
/** The first three are in the order of the test vectors. */
const CLIP_LANGUAGES = ['kk-Cyrl', 'zh', 'en', 'ru'] as const;

/** Scales to `peak`, then rounds and clips as a 16-bit recorder does. */
function scaleToPeak(samples: Float32Array, peak: number) {
  const gain = peak / samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return samples.map((sample) =>
    Math.max(-1, Math.min(1, Math.round(sample * gain * 2 ** 15) / 2 ** 15)),
  );
}

function concatenateClips(clips: Clip[]) {
  const samples = new Float32Array(MAX_RECORDING_SECONDS * SAMPLE_RATE);
  const transcripts = [];
  let offset = 0;
  for (const clip of clips) {
    if (offset + clip.samples.length > samples.length) continue;
    samples.set(clip.samples, offset);
    offset += clip.samples.length;
    transcripts.push(clip.transcript);
  }
  return { samples, transcripts };
}

describeWithFiles('speech engine', REQUIRED_PATHS, () => {
  let recognizer: SpeechRecognizer;
  beforeAll(async () => {
    recognizer = await loadSpeechEngine(ENGINE_OPTIONS, { zh: CHINESE_HOTWORDS });
  });

  function recognizeSamples(samples: Float32Array, language: Language, deadline = Infinity) {
    return recognizer.recognizeSpeech({ samples, language: getSpokenLanguage(language), deadline });
  }

  describe.each(vectors.clips)('$wav', (clip) => {
    it('matches the voice activity vectors', async () => {
      const { vad_first_8, vad_mean, vad_window_count, segments } = clip.pipeline;
      const detectVoiceActivity = await loadVoiceActivityDetector(ENGINE_OPTIONS);
      const probabilities = await detectVoiceActivity(await readReferenceClip(clip.wav));
      expect(probabilities).toHaveLength(vad_window_count);
      expectValuesNear(probabilities, vad_first_8, vectors.tolerances.vad_absolute);
      expectValuesNear([computeMean(probabilities)], [vad_mean], vectors.tolerances.vad_absolute);
      expect(findSegments(probabilities).map(({ start, end }) => [start, end])).toEqual(segments);
    });

    it('yields the text of the float path with quantised weights', async () => {
      const language = CLIP_LANGUAGES[vectors.clips.indexOf(clip)];
      expect(await recognizeSamples(await readReferenceClip(clip.wav), language)).toBe(
        clip.pipeline.text,
      );
    });
  });

  it.each(Object.entries(NON_SPEECH_SIGNALS))('returns no text for %s', async (_, samples) => {
    for (const language of CLIP_LANGUAGES)
      expect(await recognizeSamples(samples, language)).toBe('');
  });

  describe.each(CLIP_LANGUAGES)('%s', (language) => {
    let clips: Clip[];
    beforeAll(async () => {
      clips = await loadClips(language);
    });

    it('loses no sentence of a 60 s recording', async () => {
      const { samples, transcripts } = concatenateClips(clips);
      const recognizedUnits = splitUnits(await recognizeSamples(samples, language), language);
      for (const transcript of transcripts) {
        const units = splitUnits(transcript, language);
        const recall = units.filter((unit) => recognizedUnits.includes(unit)).length / units.length;
        expect(recall, transcript).toBeGreaterThan(0.6);
      }
    });

    it.each([
      ['quiet', 0.003, 20],
      ['clipped', 5, 25],
    ])('recognises %s speech with peak %f', async (_, peak, maxErrorRate) => {
      const pairs = [];
      for (const { samples, transcript } of clips.slice(0, 3)) {
        const hypothesis = await recognizeSamples(scaleToPeak(samples, peak), language);
        pairs.push({ reference: transcript, hypothesis });
      }
      expect(computeErrorRate(pairs, language)).toBeLessThan(maxErrorRate);
    });
  });

  it.each([
    { language: 'kk-Cyrl', word: 'білмеймін', seconds: 0.6 },
    { language: 'kk-Cyrl', word: 'қызық', seconds: 0.5 },
    { language: 'ru', word: 'спасибо', seconds: 0.7 },
    { language: 'ru', word: 'извините', seconds: 0.7 },
  ] as const)('recognises the one-word answer $word', async ({ language, word, seconds }) => {
    const clips = await loadClips(language);
    const [clip] = clips.filter(({ transcript }) => transcript.toLowerCase().startsWith(word));
    const trimmed = clip.samples.subarray(0, seconds * SAMPLE_RATE);
    const surroundedByNoise = createWhiteNoise(0.002);
    surroundedByNoise.set(trimmed, SAMPLE_RATE);
    for (const samples of [trimmed, surroundedByNoise]) {
      expect(splitUnits(await recognizeSamples(samples, language), language)).toEqual([word]);
    }
  });

  it('rejects once the deadline has passed', async () => {
    const samples = await readReferenceClip('speech-kk.wav');
    await expect(recognizeSamples(samples, 'kk-Cyrl', Date.now() - 1)).rejects.toThrow('deadline');
  });
});
