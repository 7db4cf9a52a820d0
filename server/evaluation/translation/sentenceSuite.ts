import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { computePercentage } from '../../dev/metrics';
import { readTable } from '../../dev/readTable';
import type { TranslatedText } from '../../src/translation/translationService';
import type { EvaluationSuite } from '../suite';
import { judgeSentence, type AnnotatedSentence, type Failure } from './judgeSentence';
import { translateRows } from './translateRows';

type JudgedSentence = AnnotatedSentence & TranslatedText & { failures: Failure[] };

const SENTENCES_PATH = join(import.meta.dirname, '../sentences.tsv');
const OUTPUT_COLUMNS = [
  'source_language',
  'target_language',
  'source',
  'reference',
  'text',
  'isUnverified',
  'failures',
] as const;

async function writeResults(results: JudgedSentence[], outputDirectory: string): Promise<void> {
  const rows = results.map((result) => OUTPUT_COLUMNS.map((column) => result[column]));
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(
    join(outputDirectory, 'sentences.tsv'),
    [OUTPUT_COLUMNS, ...rows].map((cells) => `${cells.join('\t')}\n`),
  );
}

/** Hospital, market and travel sentences, judged by their annotations. */
export const sentenceSuite: EvaluationSuite = {
  name: 'sentences',
  engines: ['translation'],
  async run(client, { direction, outputDirectory }) {
    const sentences = (await readTable<AnnotatedSentence>(SENTENCES_PATH)).filter(
      (row) => !direction || direction === `${row.source_language}-${row.target_language}`,
    );
    const results = (await translateRows(client, sentences)).map((result) => ({
      ...result,
      failures: judgeSentence(result, result.text),
    }));
    if (outputDirectory) await writeResults(results, outputDirectory);

    const errorMetrics = (['number', 'currency', 'negation'] as const).flatMap((failure) => {
      const failed = results.filter(({ failures }) => failures.includes(failure));
      const unmarkedCount = failed.filter(({ isUnverified }) => !isUnverified).length;
      return [
        { name: `Wrong ${failure}, sentences`, value: failed.length },
        { name: `Wrong ${failure} and not marked, sentences`, value: unmarkedCount, max: 0 },
      ];
    });
    return [
      {
        name: 'All terms kept, %',
        value: computePercentage(results, ({ failures }) => !failures.includes('term')),
        min: 92,
      },
      ...errorMetrics,
      {
        name: 'Marked unverified, %',
        value: computePercentage(results, ({ isUnverified }) => isUnverified),
        max: 3,
      },
    ];
  },
};
