import { convertScript } from '@tildes/domain/script/convertScript';
import { HAMZA } from '@tildes/domain/script/skeleton';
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

function splitWords(text: string): string[] {
  return text.toLowerCase().match(/\p{Script=Cyrillic}+/gu) ?? [];
}

/**
 * The percentage of words that survive conversion to Arabic script, `editArabic` and conversion
 * back. Whole sentences are converted, because adjacent words select between homographs.
 */
function measureRoundTrip(sentences: string[], editArabic = (text: string) => text): number {
  const matches = sentences.flatMap((sentence) => {
    const arabic = editArabic(convertScript(sentence, 'kk-Arab'));
    const actualWords = splitWords(convertScript(arabic, 'kk-Cyrl'));
    // Normalization joins a word that has a Latin look-alike letter or a soft hyphen.
    const expectedWords = splitWords(convertScript(sentence, 'kk-Cyrl'));
    return expectedWords.map((word, index) => word === actualWords[index]);
  });
  return (100 * matches.filter(Boolean).length) / matches.length;
}

/** The app converts scripts without the server, so this suite calls the converter directly. */
export const scriptSuite: EvaluationSuite = {
  name: 'script',
  engines: [],
  run: async () => {
    const newsPairs = await readTable<WordPair>('script/news-word-pairs.tsv');
    const floresRows = await readTable<{ kk: string }>('translation/flores200-devtest.tsv');
    const floresSentences = floresRows.map((row) => row.kk);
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
        value: measureRoundTrip(floresSentences),
        min: 99.3,
      },
      {
        name: 'FLORES words, round trip without hamzas, %',
        value: measureRoundTrip(floresSentences, (text) => text.replaceAll(HAMZA, '')),
        min: 98.5,
      },
    ];
  },
};
