import { convertWordToArabic } from '@tildes/domain/script/wordToArabic';
import type { LetterForm } from '@tildes/domain/study/letterForms';
import type { Word } from '@tildes/domain/study/word';
import type { FormExample, KidsLetter, Letter } from '../../../src/content/letters';
import { readTable, writeJsonArray } from '../files';
import { findLetterRange } from '../findLetterRange';
import { writeIllustrationSet } from './illustrations';
import { createWords } from './words';

type LetterRow = Record<'letter' | 'spoken' | 'ipa' | 'pinyin' | 'examples', string>;
type KidsRow = Record<'letter' | 'hue' | 'decoration', string>;
type Candidate = Word & { picture: string };

/** The isolated form comes last, so that it takes a word that no other form shows. */
const FORM_PRIORITY: LetterForm[] = ['initial', 'medial', 'final', 'isolated'];

export function readLetterRows(): LetterRow[] {
  return readTable('letters.tsv');
}

function getWord(words: Word[], spelling: string): Word {
  const word = words.find(({ kkCyrl }) => kkCyrl === spelling);
  if (!word) throw new Error(`The example "${spelling}" is not in the word bank.`);
  return word;
}

function listCandidates(words: Word[]): Candidate[] {
  const pictureRows = readTable<Record<'word' | 'picture', string>>('letters-pictures.tsv');
  return pictureRows.map(({ word, picture }) => ({ ...getWord(words, word), picture }));
}

function selectExamples(letter: string, candidates: Candidate[]): KidsLetter['examples'] {
  const usedIds = new Set<string>();
  const entries = FORM_PRIORITY.map((form) => {
    const matches = candidates.flatMap((word): FormExample[] => {
      const range = findLetterRange(word, letter, form);
      return range ? [{ wordId: word.id, range, picture: word.picture }] : [];
    });
    const example = matches.find(({ wordId }) => !usedIds.has(wordId)) ?? matches.at(0);
    if (example) usedIds.add(example.wordId);
    return [form, example ?? null];
  });
  return Object.fromEntries(entries);
}

function createKidsLetter(row: KidsRow & LetterRow, candidates: Candidate[]): KidsLetter {
  const examples = selectExamples(row.letter, candidates);
  const defaultForm = FORM_PRIORITY.find((form) => examples[form] !== null);
  if (!defaultForm) throw new Error(`letters-pictures.tsv has no word with "${row.letter}".`);
  return {
    cyrillic: row.letter,
    arabic: convertWordToArabic(row.letter),
    spokenText: row.spoken,
    hue: Number(row.hue),
    decoration: row.decoration,
    defaultForm,
    examples,
  };
}

export function buildLetters(): void {
  const words = createWords();
  const candidates = listCandidates(words);
  const kidsRows = readTable<KidsRow>('letters-kids.tsv');
  const kidsLetters = readLetterRows().flatMap((row) => {
    const kidsRow = kidsRows.find(({ letter }) => letter === row.letter);
    return kidsRow ? [createKidsLetter({ ...row, ...kidsRow }, candidates)] : [];
  });
  const letters = readLetterRows().map((row): Letter => ({
    cyrillic: row.letter,
    arabic: kidsLetters.find(({ cyrillic }) => cyrillic === row.letter)?.arabic ?? null,
    spokenText: row.spoken,
    ipa: row.ipa,
    pinyinHint: row.pinyin,
    exampleIds: row.examples.split('|').map((spelling) => getWord(words, spelling).id),
  }));
  const pictureNames = kidsLetters.flatMap(({ decoration, examples }) => [
    decoration,
    ...Object.values(examples).flatMap((example) => example?.picture ?? []),
  ]);
  writeJsonArray('src/content/generated/letters.json', letters);
  writeJsonArray('src/content/generated/kidsLetters.json', kidsLetters);
  writeIllustrationSet('kids', pictureNames);
}
