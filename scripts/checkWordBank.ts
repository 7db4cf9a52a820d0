/**
 * Compares content/words with reference lexicons and the hunspell-kk dictionary.
 *
 * Usage: npm run check:words -- <lexicon directory>
 *
 * A lexicon is a TSV file with a `kk` column and any of `zh`, `en` and `ru`. The output lists every
 * entry whose gloss no lexicon confirms, then the totals. The exit code is 1 when the attested share
 * of single-word headwords is below MIN_ATTESTED_RATIO.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseTable, readTables } from './content/files';
import type { ParallelText } from './content/sourceTables';

type WordRow = ParallelText & { id: string };
type LexiconRow = Partial<ParallelText> & { kk: string };
type LexiconIndex = Map<string, LexiconRow[]>;
type Status = (typeof STATUSES)[number];
type CheckedWord = WordRow & { status: Status };

const STATUSES = ['gloss-confirmed', 'gloss-differs', 'spelling-only', 'unattested'] as const;
const MIN_ATTESTED_RATIO = 0.9;
const GLOSS_STOP_WORDS = new Set('a an the to be of in on for в на с по не'.split(' '));
/** Comparing prefixes lets "apple" match "apples" and "красивый" match "красиво". */
const GLOSS_PREFIX_LENGTH = 5;

/** Some lexicons list a verb by its stem: бару as бар, оқу as оқы, жабу as жап, қою as қой. */
const VERB_STEM_RULES: [infinitiveEnding: RegExp, stemEnding: string][] = [
  [/[ую]$/, ''],
  [/у$/, 'ы'],
  [/у$/, 'і'],
  [/ю$/, 'й'],
  [/бу$/, 'п'],
  [/ғу$/, 'қ'],
  [/гу$/, 'к'],
];

function readLexicons(directory: string): LexiconIndex {
  const index: LexiconIndex = new Map();
  const rows = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .flatMap((fileName) =>
      parseTable<LexiconRow>(readFileSync(join(directory, fileName), 'utf8'), fileName),
    );
  for (const row of rows) {
    const headword = row.kk.toLowerCase();
    index.set(headword, [...(index.get(headword) ?? []), row]);
  }
  return index;
}

function findLexiconRows(word: WordRow, index: LexiconIndex): LexiconRow[] {
  const headword = word.kk.toLowerCase();
  const stems = word.en.startsWith('to ')
    ? VERB_STEM_RULES.map(([ending, replacement]) => headword.replace(ending, replacement))
    : [];
  return [...new Set([headword, ...stems])].flatMap((form) => index.get(form) ?? []);
}

function getGlossTokens({ zh = '', en = '', ru = '' }: LexiconRow): string[] {
  const tokens = `${zh} ${en} ${ru}`
    .toLowerCase()
    .replaceAll('ё', 'е')
    .split(/\P{L}+/u);
  return tokens
    .filter((token) => token && !GLOSS_STOP_WORDS.has(token))
    .map((token) => token.slice(0, GLOSS_PREFIX_LENGTH));
}

function findMisspelledHeadwords(words: WordRow[]): Set<string> {
  // -L prints whole input lines, so hyphenated and multi-word headwords come back intact.
  const output = execFileSync('hunspell', ['-i', 'utf-8', '-d', 'kk_KZ', '-L'], {
    input: words.map((word) => `${word.kk}\n`).join(''),
    encoding: 'utf8',
  });
  return new Set(output.split('\n'));
}

function getStatus(word: WordRow, lexiconRows: LexiconRow[], isMisspelled: boolean): Status {
  if (lexiconRows.length === 0) return isMisspelled ? 'unattested' : 'spelling-only';
  const referenceTokens = new Set(lexiconRows.flatMap(getGlossTokens));
  const hasSharedToken = getGlossTokens(word).some((token) => referenceTokens.has(token));
  return hasSharedToken ? 'gloss-confirmed' : 'gloss-differs';
}

function checkWords(words: WordRow[], index: LexiconIndex): CheckedWord[] {
  const misspelledHeadwords = findMisspelledHeadwords(words);
  return words.map((word) => ({
    ...word,
    status: getStatus(word, findLexiconRows(word, index), misspelledHeadwords.has(word.kk)),
  }));
}

function printStatuses(words: CheckedWord[]): void {
  for (const { status, id, kk, zh, en, ru } of words) {
    if (status !== 'gloss-confirmed') console.log([status, id, kk, zh, en, ru].join('\t'));
  }
  console.log(`\nEntries: ${words.length}`);
  for (const status of STATUSES) {
    console.log(`  ${status}: ${words.filter((word) => word.status === status).length}`);
  }
}

function runCheck(lexiconDirectory: string | undefined): number {
  if (!lexiconDirectory) {
    console.error('Usage: npm run check:words -- <lexicon directory>');
    return 1;
  }
  const words = checkWords(readTables<WordRow>('words'), readLexicons(lexiconDirectory));
  printStatuses(words);
  const singleWords = words.filter((word) => !word.kk.includes(' '));
  const attestedCount = singleWords.filter((word) => word.status !== 'unattested').length;
  const attestedRatio = attestedCount / singleWords.length;
  const percentage = (attestedRatio * 100).toFixed(1);
  console.log(`Single words attested: ${attestedCount} of ${singleWords.length} (${percentage}%)`);
  return attestedRatio >= MIN_ATTESTED_RATIO ? 0 : 1;
}

process.exitCode = runCheck(process.argv[2]);
