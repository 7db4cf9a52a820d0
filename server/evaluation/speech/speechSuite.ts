import type { Language } from '@tildes/domain/languages';

import { loadClips } from '../../benchmark/inputs';
import type { Metric } from '../../dev/metrics';
import type { EvaluationSuite } from '../suite';
import { computeErrorRate } from './errorRate';
import type { TranscriptPair } from './errorRate';

const TARGETS: { language: Language; name: string; max?: number }[] = [
  { language: 'kk-Cyrl', name: 'Kazakh WER, %', max: 12 },
  { language: 'zh', name: 'Chinese CER, %', max: 3.5 },
  { language: 'en', name: 'English WER, %', max: 10 },
  { language: 'ru', name: 'Russian WER, %' },
];

export const speechSuite: EvaluationSuite = {
  name: 'speech',
  engines: ['speech'],
  run: async (client) => {
    const metrics: Metric[] = [];
    for (const { language, ...target } of TARGETS) {
      const pairs: TranscriptPair[] = [];
      for (const { audio, transcript } of await loadClips(language)) {
        const { text } = await client.transcribe(audio, language);
        pairs.push({ reference: transcript, hypothesis: text });
      }
      metrics.push({ ...target, value: computeErrorRate(pairs, language) });
    }
    return metrics;
  },
};
