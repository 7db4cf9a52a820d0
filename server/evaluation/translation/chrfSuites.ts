import type { SpokenLanguage } from '@tildes/domain/languages';
import { computePercentage, type Metric } from '../../dev/metrics';
import { readTable } from '../../dev/readTable';
import type { TranslatedText } from '../../src/translation/translationService';
import type { EvaluationSuite } from '../suite';
import { computeChrf } from './chrf';
import { translateRows } from './translateRows';

interface TestSet {
  path: string;
  /** Rows 0, `rowStep`, 2 · `rowStep` and so on are scored. The others are for development. */
  rowStep: number;
}

type ChrfCase = [source: SpokenLanguage, target: SpokenLanguage, testSet: TestSet, minChrf: number];

const FLORES = { path: 'translation/flores200-devtest.tsv', rowStep: 10 };
const TATOEBA_ENGLISH = { path: 'translation/tatoeba-kk-en.tsv', rowStep: 2 };
const TATOEBA_RUSSIAN = { path: 'translation/tatoeba-kk-ru.tsv', rowStep: 7 };
const MAX_MARKED_PERCENTAGE = 5;

function createChrfSuite(name: string, cases: ChrfCase[]): EvaluationSuite {
  return {
    name,
    engines: ['translation'],
    async run(client, { direction }) {
      const metrics: Metric[] = [];
      const allResults: TranslatedText[] = [];
      for (const [source, target, { path, rowStep }, minChrf] of cases) {
        if (direction && direction !== `${source}-${target}`) continue;
        const rows = (await readTable(path)).filter((_row, index) => index % rowStep === 0);
        const results = await translateRows(
          client,
          rows.map((row) => ({
            source_language: source,
            target_language: target,
            source: row[source],
          })),
        );
        const chrf = computeChrf(
          results.map(({ text }) => text),
          rows.map((row) => row[target]),
        );
        metrics.push({ name: `${source}-${target} chrF`, value: chrf, min: minChrf });
        allResults.push(...results);
      }
      if (allResults.length === 0) return [];
      const value = computePercentage(allResults, ({ isUnverified }) => isUnverified);
      return [...metrics, { name: 'Marked unverified, %', value, max: MAX_MARKED_PERCENTAGE }];
    },
  };
}

/** The minimum is the base model's direct greedy score, plus 2 with Chinese, otherwise less 0.5. */
export const floresSuite = createChrfSuite('flores', [
  ['zh', 'kk', FLORES, 41.92 + 2],
  ['kk', 'zh', FLORES, 21.14 + 2],
  ['en', 'kk', FLORES, 52.13 - 0.5],
  ['kk', 'en', FLORES, 52.42 - 0.5],
  ['ru', 'kk', FLORES, 48.37 - 0.5],
  ['kk', 'ru', FLORES, 44.54 - 0.5],
]);

/** The minimum is the score with `--untuned`, less 0.5. */
export const tatoebaSuite = createChrfSuite('tatoeba', [
  ['en', 'kk', TATOEBA_ENGLISH, 53.78 - 0.5],
  ['kk', 'en', TATOEBA_ENGLISH, 60.34 - 0.5],
  ['ru', 'kk', TATOEBA_RUSSIAN, 52.41 - 0.5],
  ['kk', 'ru', TATOEBA_RUSSIAN, 53.07 - 0.5],
]);
