import { convertScript } from '@tildes/domain/script/convertScript';
import { readTable } from '../dev/readTable';
import type { EvaluationSuite } from './suite';

type WordPair = Record<'cyrillic' | 'arabic' | 'count', string>;

function convertsToArabic({ cyrillic, arabic }: WordPair): boolean {
  return convertScript(cyrillic, 'kk-Arab') === arabic;
}

/** Arabic script has no capital letters, so the comparison ignores case. */
function convertsToCyrillic({ cyrillic, arabic }: WordPair): boolean {
  return convertScript(arabic, 'kk-Cyrl').toLowerCase() === cyrillic.toLowerCase();
}

/** The percentage of `pairs`, weighted by count, for which `isCorrect` holds. */
function computeAccuracy(pairs: WordPair[], isCorrect: (pair: WordPair) => boolean): number {
  const sumCounts = (rows: WordPair[]): number =>
    rows.reduce((sum, row) => sum + Number(row.count), 0);
  return (100 * sumCounts(pairs.filter(isCorrect))) / sumCounts(pairs);
}

async function measureRoundTrip(path: string): Promise<number> {
  const sentences = await readTable<{ kk: string }>(path);
  const pairs = sentences
    .flatMap((row) => row.kk.match(/\p{Script=Cyrillic}+/gu) ?? [])
    .map((cyrillic) => ({ cyrillic, arabic: convertScript(cyrillic, 'kk-Arab'), count: '1' }));
  return computeAccuracy(pairs, convertsToCyrillic);
}

/** The app converts scripts without the server, so this suite calls the converter directly. */
export const scriptSuite: EvaluationSuite = {
  name: 'script',
  engines: [],
  run: async () => {
    const newsPairs = await readTable<WordPair>('script/news-word-pairs.tsv');
    return [
      {
        name: 'News words to Arabic script, %',
        value: computeAccuracy(newsPairs, convertsToArabic),
        min: 99.5,
      },
      {
        name: 'News words to Cyrillic, %',
        value: computeAccuracy(newsPairs, convertsToCyrillic),
        min: 97.5,
      },
      {
        name: 'FLORES words, round trip, %',
        value: await measureRoundTrip('translation/flores200-devtest.tsv'),
        min: 99.3,
      },
    ];
  },
};
