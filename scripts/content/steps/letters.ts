import { convertWordToArabic } from '@tildes/domain/script/wordToArabic';
import { LETTER_FORMS, shapeLetter, type LetterForm } from '@tildes/domain/study/letterForms';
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

const VOWELS = 'аәеёиоөұүыіэюя';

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

function selectExamples(letter: string, candidates: Candidate[]): KidsLetter['formExamples'] {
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

function createLetter(row: LetterRow, script: Letter['script'], words: Word[]): Letter {
  const { letter } = row;
  const glyph = script === 'arab' ? convertWordToArabic(letter) : letter.toUpperCase() + letter;
  const formEntries = LETTER_FORMS.map((form) => [
    form,
    script === 'arab' ? shapeLetter(glyph, form) : glyph,
  ]);
  return {
    id: letter,
    script,
    glyph,
    forms: Object.fromEntries(formEntries),
    pinyinHint: row.pinyin,
    audio: row.spoken,
    examples: row.examples.split('|').map((spelling) => getWord(words, spelling).id),
    ipa: row.ipa,
    isVowel: VOWELS.includes(letter),
  };
}

function createKidsLetter(letter: Letter, row: KidsRow, candidates: Candidate[]): KidsLetter {
  const formExamples = selectExamples(letter.id, candidates);
  const defaultForm = FORM_PRIORITY.find((form) => formExamples[form] !== null);
  if (!defaultForm) throw new Error(`letters-pictures.tsv has no word with "${letter.id}".`);
  return { ...letter, hue: Number(row.hue), decoration: row.decoration, defaultForm, formExamples };
}

export function buildLetters(): void {
  const words = createWords();
  const candidates = listCandidates(words);
  const rows = readLetterRows();
  // The kids alphabet lists exactly the letters that the Arabic script has.
  const kidsRows = Object.fromEntries(
    readTable<KidsRow>('letters-kids.tsv').map((row) => [row.letter, row]),
  );
  const arabicLetters = rows
    .filter((row) => row.letter in kidsRows)
    .map((row) => createLetter(row, 'arab', words));
  const letters = [...arabicLetters, ...rows.map((row) => createLetter(row, 'cyrl', words))];
  const kidsLetters = arabicLetters.map((letter) =>
    createKidsLetter(letter, kidsRows[letter.id], candidates),
  );
  const pictureNames = kidsLetters.flatMap(({ decoration, formExamples }) => [
    decoration,
    ...Object.values(formExamples).flatMap((example) => example?.picture ?? []),
  ]);
  writeJsonArray('src/content/generated/letters.json', letters);
  writeJsonArray('src/content/generated/kidsLetters.json', kidsLetters);
  writeIllustrationSet('kids', pictureNames);
}
